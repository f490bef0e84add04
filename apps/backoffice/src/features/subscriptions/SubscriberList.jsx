import { lineField } from '@battigia/rules';
import { Group, SegmentedControl, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { useFormats } from '../../locales';
import { Card, EmptyState, PagedTable, SearchField } from '../../ui';
import { useAddress } from '../desk/useAddress';
import { RequestDialog } from './RequestDialog';
import { STATUSES, StatusTag } from './StatusTag';
import { Subscriber } from './Subscriber';
import { useSubscriberCounts, useSubscribers } from './useSubscribers';

const FILTER_FIELDS = { status: z.enum(STATUSES), q: lineField() };

function Credit({ balanceCents, owedCents, customerName }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  if (owedCents > 0)
    return (
      <Text c="sunInk" fw={600}>
        {t('subscriptions.credit.owed', { amount: money(owedCents) })}
      </Text>
    );
  return balanceCents > 0 && customerName ? (
    <Text fw={700}>{money(balanceCents)}</Text>
  ) : (
    <Text c="mute">–</Text>
  );
}

export function SubscriberList() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const formats = useFormats();
  const [filter, changeFilter] = useAddress(FILTER_FIELDS);
  const query = useSubscribers(filter);
  const counts = useSubscriberCounts().data;
  const [request, setRequest] = useState(null);

  const noteOf = ({ number, holderEmail, holderPhone }) =>
    [number && t('subscriptions.numbered', { number }), holderEmail ?? holderPhone]
      .filter(Boolean)
      .join(' · ');
  const columns = [
    {
      title: t('subscriptions.subscriber'),
      cell: (each) => <Subscriber subscription={each} note={noteOf(each)} />,
    },
    { title: t('subscriptions.dates'), cell: formats.season },
    { title: t('subscriptions.statusTitle'), cell: ({ status }) => <StatusTag status={status} /> },
    {
      title: t('subscriptions.credit.title'),
      align: 'right',
      cell: (each) => <Credit {...each} />,
    },
  ];
  const emptiness = `subscriptions.empty.${filter.q ? 'search' : (filter.status ?? 'all')}`;

  return (
    <Card flush>
      <Group justify="space-between" p="lg" pb="xs">
        <SegmentedControl
          aria-label={t('subscriptions.statusTitle')}
          data={['all', ...STATUSES].map((value) => ({
            value,
            label: `${t(`subscriptions.filter.${value}`)} ${counts?.[value] || ''}`,
          }))}
          value={filter.status ?? 'all'}
          onChange={(status) => changeFilter({ status })}
        />
        <SearchField
          flex="1 1 260px"
          maw={{ md: 320 }}
          placeholder={t('subscriptions.search')}
          defaultValue={filter.q}
          onSearch={(q) => changeFilter({ q })}
        />
      </Group>
      <PagedTable
        query={query}
        label={t('nav.subscriptions')}
        columns={columns}
        onOpen={(each) =>
          each.status === 'pending'
            ? setRequest(each)
            : navigate(each.id, { state: { listSearch: location.search } })
        }
        empty={
          <EmptyState
            illustration={filter.q ? 'search' : 'subscriptions'}
            title={t(`${emptiness}.title`)}
            body={t(`${emptiness}.body`)}
          />
        }
      />
      {request && <RequestDialog request={request} onClose={() => setRequest(null)} />}
    </Card>
  );
}
