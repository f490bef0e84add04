import { dateField, earningRange } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../connection';
import { useToday } from '../../session';
import {
  BackHeader,
  Button,
  Card,
  QueryView,
  Screen,
  Text,
  useIsNarrow,
  useLowToasts,
  useToast,
} from '../../ui';
import { CreditStrip } from '../credit/CreditStrip';
import { useSubscription } from '../subscriptions/useSubscriptions';
import { CalendarNotices } from './CalendarNotices';
import { DayLegend } from './DayLegend';
import { NoCalendar } from './NoCalendar';
import { PeriodSheet } from './PeriodSheet';
import { SeasonMonth } from './SeasonMonth';
import { UnansweredDialog } from './UnansweredDialog';
import { useCalendar } from './useCalendar';
import { useChangeDays } from './useChangeDays';
import { useDayWords } from './useDayWords';

export function SubscriptionCalendarScreen({ route }) {
  const { t } = useTranslation();
  const query = useSubscription(route.params.subscriptionId);
  const startOn = dateField.safeParse(route.params.date).data;
  const title = query.data
    ? t('calendar.title', { label: query.data.spotLabel, name: query.data.establishment.name })
    : t('calendar.screen');

  return (
    <Screen scroll header={<BackHeader title={title} />}>
      <QueryView query={query}>
        {(subscription) =>
          subscription.status === 'confirmed' ? (
            <Season key={subscription.id} subscription={subscription} startOn={startOn} />
          ) : (
            <NoCalendar subscription={subscription} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Season({ subscription, startOn }) {
  const { t } = useTranslation();
  const toast = useToast();
  const words = useDayWords();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const today = useToday(subscription.establishment.timeZone);
  const calendar = useCalendar(subscription);
  const [failures, setFailures] = useState([]);
  const change = useChangeDays(subscription.id, (last) => setFailures((all) => [...all, last]));
  const [month, setMonth] = useState(startOn ?? today);
  const [isPickingPeriod, setPickingPeriod] = useState(false);
  useLowToasts();

  const days = calendar.data;
  if (!days) return <QueryView query={calendar} />;
  const earning = earningRange(days);

  function toggle(day) {
    if (day.lockReason) toast(words.lock(day));
    else if (!isOnline) toast(t('calendar.offline.tap'));
    else change({ dates: [day.date], released: day.state === 'own' });
  }

  return (
    <>
      <CalendarNotices subscription={subscription} earning={earning} />
      <Card style={[styles.month, isNarrow && styles.edgeToEdge]}>
        <SeasonMonth days={days} today={today} month={month} onMonth={setMonth} onPress={toggle} />
        <DayLegend />
      </Card>
      {earning && (
        <Button
          kind="outline"
          icon="calendar-range-outline"
          disabled={!isOnline}
          onPress={() => setPickingPeriod(true)}
        >
          {t('calendar.period.title')}
        </Button>
      )}
      <Card>
        <CreditStrip subscription={subscription} />
      </Card>
      <Text variant="note" color="mute" align="center">
        {t('calendar.cutOff')}
      </Text>
      {failures.length > 0 && !isPickingPeriod && (
        <UnansweredDialog failures={failures} onChange={change} onClose={() => setFailures([])} />
      )}
      {isPickingPeriod && (
        <PeriodSheet
          days={days}
          today={today}
          month={month}
          onChange={change}
          onClose={() => setPickingPeriod(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.xs, paddingBottom: space.md },
  edgeToEdge: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, borderRadius: 0 },
});
