import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveStatus } from '../../connection';
import { Tag, Text } from '../../ui';
import { useDeskWords } from '../desk/useDeskWords';

/** The day shown and the Live mark. It keeps to one line, so a weak signal never moves the list. */
export function DayLine({ date }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { isLive, since } = useLiveStatus();
  const down = since ? t('manage.live.since', { time: words.moment(since) }) : t('manage.live.off');
  return (
    <View style={styles.line}>
      <Text variant="note" color="mute" numberOfLines={1} style={styles.day}>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  day: { flexShrink: 1 },
  mark: { paddingHorizontal: space.sm, paddingVertical: space.xs / 2 },
});
