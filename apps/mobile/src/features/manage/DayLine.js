import { useDay, useDeskWords } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveStatus } from '../../connection';
import { useApi } from '../../session';
import { Tag, Text } from '../../ui';

/** On a weak signal the feed can stay up while the day itself fails to arrive. */
function useDayIsLive(date) {
  const api = useApi();
  const feed = useLiveStatus();
  const { isRefetchError, dataUpdatedAt } = useDay(date);
  if (!feed.isLive || !isRefetchError) return feed;
  return { isLive: false, since: dataUpdatedAt + api.clockOffset.get() };
}

/** The day shown and the Live mark. It keeps to one line, so a weak signal never moves the list. */
export function DayLine({ date }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { isLive, since } = useDayIsLive(date);
  const down = since ? t('manage.live.since', { time: words.moment(since) }) : t('manage.live.off');
  return (
    <View style={styles.line}>
      <Text variant="note" color="mute" style={styles.day}>
        {words.day(date)}
      </Text>
      <View role="status">
        <Tag tone={isLive ? 'ok' : 'sun'} style={styles.mark}>
          {isLive ? t('manage.live.on') : down}
        </Tag>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  day: { flexShrink: 1 },
  mark: { paddingHorizontal: space.sm, paddingVertical: space.xs / 2 },
});
