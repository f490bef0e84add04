import { Anchor, Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Card, Notice, PagedTable, Tag } from '../../ui';
import { PhoneLink } from '../desk/PhoneLink';
import { REFUND_TONES } from '../desk/refundTones';

const ANCHOR = 'refunds';

export function RefundsNotice({ status, count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Notice tone={REFUND_TONES[status]}>
      {t(`takings.refunds.${status}Notice`, { count })}{' '}
      <Anchor href={`#${ANCHOR}`} c="inherit" fw={600} underline="always">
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

export function OpenRefunds({ refunds, onOpen }) {
  const { t } = useTranslation();
  const { moment, money } = useFormats();
  const { timeZone } = useWorkplace();
  const when = (instant) => instant && moment(instant, timeZone);
  const { count, items, totalCents } = refunds;

  const columns = [
    {
      title: t('takings.refunds.customer'),
      cell: ({ customerName, customerPhone }) => (
        <>
          <Text fw={700}>{customerName ?? t('desk.deletedAccount')}</Text>
          {customerPhone && <PhoneLink phone={customerPhone} />}
        </>
      ),
    },
    { title: t('takings.refunds.since'), cell: ({ createdAt }) => when(createdAt) },
    {
      title: t('subscriptions.statusTitle'),
      cell: (refund) =>
        refund.status === 'owed' ? (
          <Button variant="outline" onClick={() => onOpen(refund)}>
            {t('takings.refunds.handBack')}
          </Button>
        ) : (
          <>
            <Tag tone={REFUND_TONES[refund.status]}>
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
