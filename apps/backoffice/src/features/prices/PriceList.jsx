import { ActionIcon, Group, Table, Text } from '@mantine/core';
import {
  mdiCalendarRangeOutline,
  mdiCalendarWeekendOutline,
  mdiPencilOutline,
  mdiTagOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Badge, Card, Icon } from '../../ui';
import { useRowPrices } from '../layout/useRowPrices';
import classes from './PriceList.module.css';

export function PriceList({ rows, periods, onEdit }) {
  const { t } = useTranslation();
  const { priceRange } = useRowPrices();
  const title = t('prices.list.title');
  return (
    <Card
      flush
      title={title}
      note={t(periods.length > 0 ? 'prices.list.order' : 'prices.list.noPeriods')}
    >
      <Table.ScrollContainer type="native" minWidth={0}>
        <Table aria-label={title} className={classes.table} verticalSpacing="sm">
          <Table.Thead>
            <Table.Tr>
              <Table.Th>{t('prices.list.when')}</Table.Th>
              {rows.map(({ row, name }) => (
                <Table.Th key={row}>{t('prices.row', { name })}</Table.Th>
              ))}
              <Table.Td />
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            <Line
              tone="mute"
              icon={mdiTagOutline}
              name={t('prices.base.title')}
              when={t(periods.length > 0 ? 'prices.base.otherDays' : 'prices.everyDay')}
              onEdit={() => onEdit({ kind: 'base' })}
            >
              {rows.map((row) => (
                <Table.Td key={row.row} data-row={t('prices.row', row)}>
                  {priceRange(row)}
                </Table.Td>
              ))}
            </Line>
            {periods.map((period) => (
              <PeriodLine key={period.id} period={period} rows={rows} onEdit={onEdit} />
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}

function PeriodLine({ period, rows, onEdit }) {
  const { t } = useTranslation();
  const { price, dateRange } = useFormats();
  const { name, tone, from, to, weekendsOnly, rowPricesCents } = period;
  const dates = dateRange(from, to);
  return (
    <Line
      tone={tone}
      icon={weekendsOnly ? mdiCalendarWeekendOutline : mdiCalendarRangeOutline}
      name={name}
      when={weekendsOnly ? t('prices.list.weekends', { dates }) : dates}
      onEdit={() => onEdit({ kind: 'period', period })}
    >
      {rows.map(({ row, name: rowName }) => (
        <Table.Td key={row} data-row={t('prices.row', { name: rowName })}>
          {rowPricesCents[row - 1] ? (
            price(rowPricesCents[row - 1])
          ) : (
            <Text size="sm" c="mute">
              {t('prices.list.asBase')}
            </Text>
          )}
        </Table.Td>
      ))}
    </Line>
  );
}

function Line({ tone, icon, name, when, onEdit, children }) {
  const { t } = useTranslation();
  return (
    <Table.Tr className={classes.line} onClick={onEdit}>
      <Table.Th scope="row">
        <Group wrap="nowrap">
          <Badge tone={tone}>
            <Icon path={icon} />
          </Badge>
          <div className={classes.name}>
            <Text fw={700}>{name}</Text>
            <Text size="sm" c="mute">
              {when}
            </Text>
          </div>
        </Group>
      </Table.Th>
      {children}
      <Table.Td>
        <ActionIcon variant="light" aria-label={t('prices.list.edit', { name })}>
          <Icon path={mdiPencilOutline} />
        </ActionIcon>
      </Table.Td>
    </Table.Tr>
  );
}
