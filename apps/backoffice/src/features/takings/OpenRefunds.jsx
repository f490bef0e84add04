import { Anchor, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Card, Notice, PagedTable, Tag } from '../../ui';

const ANCHOR = 'refunds';

export function FailedRefundsNotice({ failedCount: count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Notice tone="danger">
      {t('takings.refunds.failedNotice', { count })}{' '}
      <Anchor href={`#${ANCHOR}`} c="danger" fw={600} underline="always">
        {t('takings.refunds.see')}
      </Anchor>
    </Notice>
  );
}

function nextStepOf({ status, deferred, nextTryAt }) {
  if (deferred) return 'deferred';
  if (status === 'pending') return 'pending';
  return nextTryAt ? 'retry' : 'operator';
}

export function OpenRefunds({ refunds }) {
  const { t } = useTranslation();
  const { moment, money } = useFormats();
  const { timeZone } = useWorkplace();
  const when = (instant) => instant && moment(instant, timeZone);
  const { count, items, totalCents } = refunds;

  const columns = [
    {
      title: t('takings.refunds.customer'),
      cell: ({ customerName }) => (
        <Text fw={700}>{customerName ?? t('subscriptions.deletedAccount')}</Text>
      ),
    },
    { title: t('takings.refunds.since'), cell: ({ createdAt }) => when(createdAt) },
    {
      title: t('subscriptions.statusTitle'),
      cell: (refund) => (
        <>
          <Tag tone={refund.status === 'failed' ? 'danger' : 'sun'}>
            {t(`takings.refunds.status.${refund.status}`)}
          </Tag>
          <Text size="sm" c="mute" mt={2}>
            {t(`takings.refunds.next.${nextStepOf(refund)}`, { when: when(refund.nextTryAt) })}
          </Text>
        </>
      ),
    },
    {
      title: t('takings.refunds.amount'),
      align: 'right',
      cell: ({ amountCents }) => <Text fw={700}>{money(amountCents)}</Text>,
    },
  ];
  const note = t(`takings.refunds.${count > items.length ? 'someOf' : 'total'}`, {
    amount: money(totalCents),
    shown: items.length,
    total: count,
  });

  return (
    <Card flush id={ANCHOR} title={t('takings.refunds.title')} note={note}>
      <PagedTable query={{ data: items }} label={t('takings.refunds.title')} columns={columns} />
    </Card>
  );
}
