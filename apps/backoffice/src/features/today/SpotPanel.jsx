import { useDeskWords } from '@battigia/app-kit';
import { canSellSpot, runsBeach } from '@battigia/rules';
import { Button, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useWorkplace } from '../../session';
import { Tag } from '../../ui';
import { Fact } from '../desk/Fact';
import { PanelHeader } from '../desk/Panel';

const TONES = { paying: 'sun', season: 'season', released: 'sun', blocked: 'danger' };

export function SpotTag({ state }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[state] ?? 'mute'}>{t(`plan.looks.${state}`)}</Tag>;
}

/** A spot that nobody has booked for the day. */
export function SpotPanel({ spot, day: { date, dayState }, onSell, onClose }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { id, role } = useWorkplace();
  const canSell = canSellSpot(spot, dayState);

  return (
    <Stack>
      <PanelHeader
        title={t('desk.spot', { spot: spot.label })}
        aside={<SpotTag state={spot.state} />}
        onClose={onClose}
      />
      <Text size="sm" c="mute">
        {t(`manage.spot.about.${spot.state}`)}
      </Text>
      <Stack gap={6}>
        {spot.subscriptionId && (
          <Fact label={t('manage.spot.subscriber')}>{words.name(spot.subscriberName)}</Fact>
        )}
        {spot.blockReason && <Fact label={t('desk.reason')}>{spot.blockReason}</Fact>}
        <Fact label={words.day(date)}>{words.money(spot.priceCents)}</Fact>
        <Fact label={t('manage.spot.loungers')}>{spot.loungers}</Fact>
        {canSell && (
          <Fact label={t('manage.spot.sold')}>
            {t(spot.soldOnline ? 'manage.spot.anywhere' : 'manage.spot.deskOnly')}
          </Fact>
        )}
      </Stack>
      {canSell && (
        <Button
          variant="main"
          size="lg"
          onClick={() => onSell({ from: date, to: date, spotIds: [spot.id] })}
        >
          {t('manage.spot.sell', { spot: spot.label })}
        </Button>
      )}
      {spot.subscriptionId && runsBeach(role) && (
        <Button
          variant="outline"
          component={Link}
          to={`/${id}/subscriptions/${spot.subscriptionId}`}
        >
          {t('today.openSubscription')}
        </Button>
      )}
    </Stack>
  );
}
