import { queryKeys } from '@battigia/api';
import { dateAt, formatTime } from '@battigia/rules';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useApi, useWorkplace } from '../../session';
import { Card, EmptyState, PagedTable, usePagedQuery } from '../../ui';

export function ChangeLog() {
  const { t } = useTranslation();
  const api = useApi();
  const { date } = useFormats();
  const { id, timeZone } = useWorkplace();
  const query = usePagedQuery(queryKeys.changes(id), (cursor) => api.staff.changes(id, cursor));

  const columns = [
    {
      title: t('changes.when'),
      width: 185,
      cell: ({ createdAt }) => (
        <Text c="mute">
          {date(dateAt(createdAt, timeZone), 'dayMonthYear')}, {formatTime(createdAt, timeZone)}
        </Text>
      ),
    },
    {
      title: t('changes.who'),
      width: '22%',
      cell: ({ actorName }) => <Text fw={600}>{actorName ?? t('desk.deletedAccount')}</Text>,
    },
    { title: t('changes.what'), cell: (change) => <Sentence {...change} /> },
  ];

  return (
    <Card flush title={t('changes.title')} note={t('changes.note')}>
      <PagedTable
        query={query}
        label={t('changes.title')}
        columns={columns}
        empty={
          <EmptyState
            illustration="inbox"
            title={t('changes.empty')}
            body={t('changes.emptyBody')}
          />
        }
      />
    </Card>
  );
}

function Sentence({ action, subjectEmail, details }) {
  const { t } = useTranslation();
  const { money, dates, dateRange } = useFormats();

  const sentence = t([`changes.actions.${action}`, 'changes.other'], {
    ...details,
    context: details.paidWith,
    count: details.count ?? details.spots,
    labels: details.spotLabels?.join(', '),
    dates: details.dates && dates(details.dates.toSorted()),
    amount: money(details.amountCents ?? 0),
    range: details.from && dateRange(details.from, details.to),
    email: subjectEmail ?? t('changes.deletedAccount'),
    role: details.role && t(`common.roles.${details.role}`),
  });

  return (
    <>
      {sentence}
      {details.removed > 0 && (
        <Text size="sm" c="mute">
          {t('changes.removed', { count: details.removed })}
        </Text>
      )}
      {details.reason && (
        <Text size="sm" c="mute">
          {t('changes.reason', { reason: details.reason })}
        </Text>
      )}
    </>
  );
}
