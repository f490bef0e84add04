import {
  DEFAULT_TIME_ZONE,
  addDays,
  capitalise,
  dateAt,
  formatTime,
  yearOf,
} from '@battigia/rules';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Badge, Card, Text, WRAPPING_ROW, Words } from '../../ui';
import { kindOf } from './kinds';

export function NotificationCard({ notification, isFresh, today, onOpen }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { title, body, createdAt } = notification;
  const { icon, tone } = kindOf(notification);

  function dayWords(date) {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('notifications.yesterday');
    return formats.date(date, yearOf(date) === yearOf(today) ? 'short' : 'dayMonthYear');
  }

  return (
    <Card onPress={() => onOpen(notification)} style={styles.card}>
      <Badge icon={icon} tone={tone} />
      <Words style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text color={isFresh ? 'ink' : 'mute'}>{body}</Text>
        <View style={styles.foot}>
          <Text variant="note" color="mute" style={styles.when}>
            {capitalise(dayWords(dateAt(createdAt, DEFAULT_TIME_ZONE)))},{' '}
            {formatTime(createdAt, DEFAULT_TIME_ZONE)}
          </Text>
          {isFresh && (
            <>
              <View style={styles.dot} />
              <Text variant="tag" color="sea">
                {t('notifications.fresh')}
              </Text>
            </>
          )}
        </View>
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...WRAPPING_ROW,
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
  },
  words: { gap: space.xs / 2 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  when: { flex: 1 },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.pill, backgroundColor: colors.sea },
});
