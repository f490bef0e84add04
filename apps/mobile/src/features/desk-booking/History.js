import { useDeskWords } from '@battigia/app-kit';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../ui';

const ICONS = {
  booked_online: 'cellphone',
  desk_sale: 'storefront-outline',
  payment_taken: 'cash-check',
  refund_handed_back: 'cash-refund',
  checked_in: 'check-circle-outline',
  check_in_undone: 'undo',
  bookings_moved: 'swap-horizontal',
  bookings_cancelled: 'close-circle-outline',
};

export function History({ entries }) {
  const { t } = useTranslation();
  return (
    <View style={styles.history}>
      <Text role="heading" aria-level={2} variant="label" color="mute">
        {t('desk.history.title')}
      </Text>
      <View role="list" style={styles.entries}>
        {entries.map((entry, index) => (
          <Entry key={index} {...entry} />
        ))}
      </View>
    </View>
  );
}

function Entry({ action, actorName, at, details }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { reason } = details;
  return (
    <View role="listitem" style={styles.entry}>
      <Icon name={ICONS[action]} size={18} color="mute" />
      <View style={styles.words}>
        <Text variant="label">{words.historyEntry(action, details)}</Text>
        {reason && <Text variant="note">{t('desk.history.reason', { reason })}</Text>}
        <Text variant="note" color="mute">
          {words.name(actorName)} · {words.moment(at)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  history: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.bg,
  },
  entries: { gap: space.md },
  entry: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
