import { queryKeys } from '@battigia/api';
import { useDeskWords } from '@battigia/app-kit';
import { formatShortCode, remarkOn } from '@battigia/rules';
import { Button, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useWorkplace } from '../../session';
import { Card, EmptyState, PagedTable, usePagedQuery } from '../../ui';
import { BookingDrawer } from '../desk/BookingPanel';
import { Guest } from '../desk/Guest';
import { StatusTag } from '../desk/StatusTag';
import { useAddress } from '../desk/useAddress';
import { BookingFilters, FILTER_FIELDS } from './BookingFilters';

const NO_FILTER = Object.fromEntries(Object.keys(FILTER_FIELDS).map((name) => [name, '']));

function Payment({ booking }) {
  const { t } = useTranslation();
  const { remark, alert } = remarkOn(booking);
  return (
    <Text c={alert} fw={alert && 600}>
      {t(`manage.remarks.${alert ? remark : booking.paidWith}`)}
    </Text>
  );
}

function useColumns() {
  const { t } = useTranslation();
  const words = useDeskWords();
  const noteOf = ({ shortCode, source }) =>
    formatShortCode(shortCode) + (source === 'resale' ? ` · ${t('manage.remarks.resale')}` : '');
  return [
    {
      title: t('desk.guest'),
      width: '38%',
      cell: (each) => <Guest label={each.spotLabel} name={each.customerName} note={noteOf(each)} />,
    },
    {
      title: t('desk.day'),
      cell: ({ date }) => <Text textWrap="nowrap">{words.shortDay(date)}</Text>,
    },
    { title: t('desk.payment'), cell: (each) => <Payment booking={each} /> },
    { title: t('bookings.status'), cell: ({ status }) => <StatusTag status={status} /> },
    {
      title: t('desk.amount'),
      align: 'right',
      cell: ({ amountCents }) => <b>{words.money(amountCents)}</b>,
    },
  ];
}

export function BookingTable() {
  const { t } = useTranslation();
  const api = useApi();
  const { id } = useWorkplace();
  const columns = useColumns();
  const [filter, changeFilter] = useAddress(FILTER_FIELDS);
  const [clearings, setClearings] = useState(0);
  const [opened, setOpened] = useState(null);
  const query = usePagedQuery(queryKeys.deskBookings(id, filter), (cursor) =>
    api.desk.bookings(id, { ...filter, cursor }),
  );

  function clear() {
    changeFilter(NO_FILTER);
    setClearings(clearings + 1);
  }

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      title={t('manage.search.none.title')}
      body={t('bookings.noMatch')}
      action={
        <Button variant="light" onClick={clear}>
          {t('bookings.clear')}
        </Button>
      }
    />
  ) : (
    <EmptyState
      illustration="bookings"
      title={t('manage.empty.open.title')}
      body={t('manage.empty.open.body')}
    />
  );

  return (
    <Card flush>
      <BookingFilters
        key={clearings}
        filter={filter}
        typed={clearings === 0 ? filter : {}}
        onChange={changeFilter}
      />
      <PagedTable
        query={query}
        label={t('nav.bookings')}
        columns={columns}
        empty={empty}
        onOpen={setOpened}
      />
      <BookingDrawer opened={opened} onClose={() => setOpened(null)} />
    </Card>
  );
}
