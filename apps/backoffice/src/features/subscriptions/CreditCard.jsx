import { queryKeys } from '@battigia/api';
import { Box, Button, Divider, Group, Text } from '@mantine/core';
import { mdiArrowBottomLeft, mdiArrowTopRight, mdiArrowULeftTop } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useApi, useWorkplace } from '../../session';
import { Badge, Card, Icon, Notice, QueryView, ShowMore, usePagedQuery } from '../../ui';
import { RedeemDialog } from './RedeemDialog';

const ENTRIES_AT_A_TIME = 8;
const LOOKS = {
  earned: { icon: mdiArrowBottomLeft, sign: '+', ink: 'ok' },
  spent: { icon: mdiArrowTopRight, sign: '−', ink: 'ink' },
  reversed: { icon: mdiArrowULeftTop, sign: '−', ink: 'sunInk' },
};

export function CreditCard({ subscription }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const api = useApi();
  const [isRedeeming, setRedeeming] = useState(false);
  const { balanceCents, owedCents, customerName } = subscription;
  const ledger = usePagedQuery(queryKeys.subscriber(subscription, 'ledger'), async (cursor) => {
    const { entries, nextCursor } = await api.subscribers.ledger(subscription, {
      cursor,
      limit: ENTRIES_AT_A_TIME,
    });
    return { items: entries, nextCursor };
  });

  return (
    <Card flush role="group" aria-label={t('subscriptions.credit.title')}>
      <Box p="lg" c="white" bg="linear-gradient(120deg, var(--color-deep), var(--color-sea))">
        <Text size="sm">{t(`subscriptions.credit.${customerName ? 'toSpend' : 'forfeited'}`)}</Text>
        <Text style={{ font: 'var(--font-figure)' }}>{money(balanceCents)}</Text>
        {balanceCents > 0 && customerName && (
          <Button variant="main" fullWidth mt="md" onClick={() => setRedeeming(true)}>
            {t('subscriptions.redeem.title')}
          </Button>
        )}
      </Box>
      {owedCents > 0 && (
        <Notice
          tone="sun"
          radius={0}
          title={t('subscriptions.credit.owed', { amount: money(owedCents) })}
        >
          {t('subscriptions.credit.owedNote')}
        </Notice>
      )}
      <QueryView
        query={ledger}
        empty={
          <Text c="mute" p="lg">
            {t('subscriptions.credit.none', subscription)}
          </Text>
        }
      >
        {(entries) => entries.map((entry) => <Entry key={entry.id} {...entry} />)}
      </QueryView>
      {ledger.hasNextPage && <ShowMore query={ledger} />}
      {isRedeeming && (
        <RedeemDialog subscription={subscription} onClose={() => setRedeeming(false)} />
      )}
    </Card>
  );
}

function Entry({ kind, amountCents, date: resoldDate, createdAt }) {
  const { t } = useTranslation();
  const { money, date, moment } = useFormats();
  const { timeZone } = useWorkplace();
  const event = amountCents < 0 ? 'reversed' : kind;
  const { icon, sign, ink } = LOOKS[event];
  return (
    <>
      <Group px="lg" py="md" wrap="nowrap">
        <Badge>
          <Icon path={icon} />
        </Badge>
        <Box flex={1}>
          <Text fw={600}>
            {t(`subscriptions.credit.entries.${event}`, {
              date: resoldDate && date(resoldDate, 'dayMonth'),
            })}
          </Text>
          <Text size="sm" c="mute">
            {moment(createdAt, timeZone)}
          </Text>
        </Box>
        <Text fw={700} c={ink} flex="none">
          {sign + money(Math.abs(amountCents))}
        </Text>
      </Group>
      <Divider color="line" mb={-1} />
    </>
  );
}
