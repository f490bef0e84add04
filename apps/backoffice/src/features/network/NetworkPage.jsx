import { queryKeys } from '@battigia/api';
import { SegmentedControl } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session';
import { Card, EmptyState, PageHeader, PagedTable, SearchField, usePagedQuery } from '../../ui';
import { ApproveDialog, SuspendDialog } from './ApprovalDialogs';
import { Actions, Contacts, Member, Standing } from './MemberCells';
import { NETWORK_STATUSES } from './NetworkStatusTag';

export function NetworkPage() {
  const { t } = useTranslation();
  const api = useApi();
  const [status, setStatus] = useState('all');
  const [q, setQ] = useState('');
  const [approving, setApproving] = useState(null);
  const [suspending, setSuspending] = useState(null);

  const filter = { q: q || undefined, status: status === 'all' ? undefined : status };
  const query = usePagedQuery(queryKeys.networkList(filter), (cursor) =>
    api.network.list({ ...filter, cursor }),
  );

  const columns = [
    { title: t('nav.establishment'), cell: (member) => <Member {...member} /> },
    { title: t('network.owners'), cell: (member) => <Contacts {...member} /> },
    { title: t('network.standing'), cell: (member) => <Standing {...member} /> },
    {
      title: t('common.actions'),
      hideTitle: true,
      align: 'right',
      cell: (member) => (
        <Actions
          member={member}
          onApprove={() => setApproving(member)}
          onSuspend={() => setSuspending(member)}
        />
      ),
    },
  ];

  return (
    <>
      <PageHeader above={t('frame.operator')} title={t('nav.network')}>
        <SearchField flex="auto" placeholder={t('network.search')} onSearch={setQ} />
        <SegmentedControl
          aria-label={t('network.standing')}
          data={['all', ...NETWORK_STATUSES].map((value) => ({
            value,
            label: t(`network.filter.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </PageHeader>
      <Card flush>
        <PagedTable
          query={query}
          label={t('nav.network')}
          columns={columns}
          empty={
            <EmptyState
              title={t('network.empty.title')}
              body={t(`network.empty.${q ? 'search' : status}`)}
            />
          }
        />
      </Card>
      {approving && <ApproveDialog member={approving} onClose={() => setApproving(null)} />}
      {suspending && <SuspendDialog member={suspending} onClose={() => setSuspending(null)} />}
    </>
  );
}
