import '@mantine/charts/styles.layer.css';
import { capitalise, occupancyOf } from '@battigia/rules';
import { BarChart, ChartTooltip } from '@mantine/charts';
import { Box, ColorSwatch, Group, SegmentedControl, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Card, EmptyState, PagedTable } from '../../ui';

const MOST_BARS_WITH_GAPS = 62;
const VIEWS = ['charts', 'table'];
const MONEY_COLUMNS = {
  online: 'onlineCents',
  desk: 'deskCents',
  refunds: 'refundsCents',
  takings: 'takingsCents',
};

export function DailyCharts({ days }) {
  const { t } = useTranslation();
  const [view, setView] = useState('charts');
  const data = days.map((day) => ({
    ...day,
    ...occupancyOf([day]),
    deskCents: day.cashCents + day.cardCents,
  }));

  if (data.every((day) => day.takingsCents + day.refundsCents + day.booked + day.season === 0)) {
    return (
      <Card>
        <EmptyState
          illustration="bookings"
          title={t('takings.empty.title')}
          body={t('takings.empty.body')}
        />
      </Card>
    );
  }

  const views = VIEWS.map((value) => ({ value, label: t(`takings.daily.${value}`) }));
  return (
    <Card
      flush
      title={t('takings.daily.title')}
      note={t('takings.daily.note')}
      aside={
        <SegmentedControl
          flex="none"
          aria-label={t('takings.daily.title')}
          data={views}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'charts' ? <Charts data={data} /> : <DailyTable data={data} />}
    </Card>
  );
}

function Charts({ data }) {
  const { t } = useTranslation();
  const { price, percent } = useFormats();
  const series = (name, text, color) => ({ name, color, label: t(`takings.daily.${text}`) });
  return (
    <>
      <DayBars
        data={data}
        h={210}
        title={t('takings.daily.takings')}
        series={[series('onlineCents', 'online', 'sea'), series('deskCents', 'desk', 'sun')]}
        format={price}
      />
      <DayBars
        data={data}
        h={140}
        title={t('takings.daily.occupied')}
        series={[series('season', 'season', 'season'), series('booked', 'booked', 'shallows')]}
        format={percent}
        axis={{ domain: [0, 1], ticks: [0, 0.5, 1] }}
      />
    </>
  );
}

function DayBars({ title, series, format, axis, ...props }) {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const { date } = useFormats();
  const barCategoryGap = props.data.length > MOST_BARS_WITH_GAPS ? 0 : '16%';
  const tooltip = ({ label, payload }) =>
    label && (
      <ChartTooltip
        label={capitalise(date(label))}
        payload={payload}
        series={series}
        valueFormatter={format}
      />
    );
  return (
    <Box component="figure" aria-label={title} m="lg" mt={0}>
      <Group gap="lg" mb="xs">
        <Title order={3}>{title}</Title>
        {series.map(({ label, color }) => (
          <Group key={label} gap={6}>
            <ColorSwatch size={12} radius={4} withShadow={false} color={`var(--color-${color})`} />
            <Text size="sm" c="mute">
              {label}
            </Text>
          </Group>
        ))}
      </Group>
      <BarChart
        type="stacked"
        dataKey="date"
        series={series}
        valueFormatter={format}
        tickLine="none"
        strokeDasharray="0"
        gridColor="line"
        textColor="mute"
        maxBarWidth={40}
        referenceLines={[
          {
            x: today,
            label: t('common.today'),
            labelPosition: 'top',
            color: 'mute',
            strokeDasharray: '3 3',
          },
        ]}
        barChartProps={{ margin: { top: 18, right: 16 }, barCategoryGap, title }}
        xAxisProps={{
          tickFormatter: (day) => date(day, 'dayMonth'),
          minTickGap: 28,
          interval: 'equidistantPreserveStart',
        }}
        yAxisProps={{ width: 72, ...axis }}
        tooltipProps={{ content: tooltip }}
        {...props}
      />
    </Box>
  );
}

function DailyTable({ data }) {
  const { t } = useTranslation();
  const { date, money, percent } = useFormats();
  const figures = (name, cell) => ({ title: t(`takings.daily.${name}`), align: 'right', cell });
  const columns = [
    { title: t('takings.daily.day'), cell: (day) => capitalise(date(day.date, 'short')) },
    figures('occupied', (day) =>
      day.isOpen ? percent(day.booked + day.season) : t('takings.daily.closed'),
    ),
    ...Object.entries(MONEY_COLUMNS).map(([name, field]) =>
      figures(name, (day) => (
        <Text fw={name === 'takings' ? 700 : 400} c={day[field] ? 'ink' : 'mute'}>
          {day[field] ? money(day[field]) : '–'}
        </Text>
      )),
    ),
  ];
  return (
    <PagedTable
      keepsColumns
      query={{ data }}
      label={t('takings.daily.title')}
      columns={columns}
      keyOf={(day) => day.date}
    />
  );
}
