import { paidCents, refundState, stayOf } from '@battigia/rules';
import { Button, Center, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, PagedTable, Tag } from '../../ui';
import { BookingDrawer } from '../desk/BookingPanel';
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
      cell: ([{ customerPhone }]) =>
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
      cell: ([{ isPaid, paidWith }]) =>
        t(isPaid ? `manage.remarks.${paidWith}` : 'closure.notPaid'),
    },
  ];
  return <Parties subject="desk" parties={parties} details={columns} />;
}

export function OnlineGuests({ parties }) {
  const failedFirst = parties.toSorted((one, other) => hasFailed(other) - hasFailed(one));
  return <Parties subject="online" parties={failedFirst} />;
}

function Standing({ booking }) {
  const { t } = useTranslation();
  const state = refundState(booking);
  if (!state) return <StatusTag status={booking.status} />;
  return <Tag tone={REFUND_TONES[state]}>{t(`closure.refunds.${state}`)}</Tag>;
}

/** A party is one sale's bookings on the day. The columns of `details` follow its name. */
function Parties({ subject, parties, details = [] }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const [opened, setOpened] = useState(null);
  const title = t(`closure.${subject}.title`);

  const columns = [
    {
      title: t('desk.guest'),
      width: '34%',
      cell: (party) => (
        <Guest
          label={party[0].spotLabel}
          name={party[0].customerName}
          note={party.length > 1 && stayOf(party).spotLabels.join(', ')}
        />
      ),
    },
    ...details,
    { title: t('bookings.status'), cell: ([first]) => <Standing booking={first} /> },
    {
      title: t('closure.refund'),
      align: 'right',
      cell: (party) => <b>{money(paidCents(party))}</b>,
    },
  ];

  return (
    <Card flush title={title} note={t(`closure.${subject}.note`)}>
      <PagedTable
        query={{ data: parties.slice(0, rows) }}
        label={title}
        columns={columns}
        keyOf={([first]) => first.orderId}
        onOpen={([first]) => setOpened(first)}
      />
      {parties.length > rows && (
        <Center p="lg">
          <Button variant="outline" onClick={() => setRows(rows + ROWS_AT_A_TIME)}>
            {t('common.showMore')}
          </Button>
        </Center>
      )}
      <BookingDrawer opened={opened} onClose={() => setOpened(null)} />
    </Card>
  );
}
