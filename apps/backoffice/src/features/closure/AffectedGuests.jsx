import { paidCents, refundState, stayOf } from '@battigia/rules';
import { Button, Center, Table, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, Tag } from '../../ui';
import { Guest } from '../desk/Guest';
import { PhoneLink } from '../desk/PhoneLink';
import { REFUND_TONES } from '../desk/refundTones';
import { StatusTag } from '../desk/StatusTag';

const ROWS_AT_A_TIME = 100;

const hasFailed = ([first]) => first.refundStatus === 'failed';

export function DeskGuests({ parties }) {
  const { t } = useTranslation();
  const columns = [
    {
      title: t('desk.phone'),
      cell: ({ customerPhone }) =>
        customerPhone ? (
          <PhoneLink phone={customerPhone} />
        ) : (
          <Text c="mute" textWrap="nowrap">
            {t('closure.noPhone')}
          </Text>
        ),
    },
    {
      title: t('desk.payment'),
      cell: ({ paidWith }) =>
        t(paidWith === 'later' ? 'closure.notPaid' : `manage.remarks.${paidWith}`),
    },
  ];
  return <Parties subject="desk" parties={parties} columns={columns} />;
}

export function OnlineGuests({ parties }) {
  const { t } = useTranslation();
  function status(booking) {
    const state = refundState(booking);
    if (!state) return <StatusTag status={booking.status} />;
    return <Tag tone={REFUND_TONES[state]}>{t(`closure.refunds.${state}`)}</Tag>;
  }
  const failedFirst = parties.toSorted((one, other) => hasFailed(other) - hasFailed(one));
  return (
    <Parties
      subject="online"
      parties={failedFirst}
      columns={[{ title: t('bookings.status'), cell: status }]}
    />
  );
}

/** A party is one sale's bookings on the day. `columns` stand between its name and its money. */
function Parties({ subject, parties, columns }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const title = t(`closure.${subject}.title`);

  return (
    <Card flush title={title} note={t(`closure.${subject}.note`)}>
      <Table aria-label={title} verticalSpacing="sm">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="38%">{t('desk.guest')}</Table.Th>
            {columns.map((column) => (
              <Table.Th key={column.title}>{column.title}</Table.Th>
            ))}
            <Table.Th ta="right">{t('closure.refund')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {parties.slice(0, rows).map((party) => (
            <Table.Tr key={party[0].orderId}>
              <Table.Td>
                <Guest
                  label={party[0].spotLabel}
                  name={party[0].customerName}
                  note={party.length > 1 && stayOf(party).spotLabels.join(', ')}
                />
              </Table.Td>
              {columns.map((column) => (
                <Table.Td key={column.title}>{column.cell(party[0])}</Table.Td>
              ))}
              <Table.Td ta="right" fw={700}>
                {money(paidCents(party))}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {parties.length > rows && (
        <Center p="lg">
          <Button variant="outline" onClick={() => setRows(rows + ROWS_AT_A_TIME)}>
            {t('common.showMore')}
          </Button>
        </Center>
      )}
    </Card>
  );
}
