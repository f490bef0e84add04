import { useDeskWords, useSaleChange } from '@battigia/app-kit';
import { stayOf } from '@battigia/rules';
import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, Icon, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';

/** Checks a guest in without a code, then the rest of their party, and undoes it. */
export function Arrival({ booking, actions: { canCheckIn, companions } }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const isOnline = useIsOnline();
  const arrivals = useSaleChange(booking.orderId, 'markArrivals');

  const marking = (bookings, arrived) => ({
    disabled: !isOnline || arrivals.isPending,
    loading: arrivals.isPending && arrivals.variables.arrived === arrived,
    onPress: () => arrivals.mutate({ bookingIds: bookings.map(({ id }) => id), arrived }),
  });

  return (
    <>
      <DeskProblem error={arrivals.error} />
      {companions.length > 0 && (
        <Button kind="main" icon="account-multiple-check" {...marking(companions, true)}>
          {t('desk.arrival.companions', { spots: stayOf(companions).spotLabels.join(', ') })}
        </Button>
      )}
      {canCheckIn ? (
        <Button kind="main" icon="check" {...marking([booking], true)}>
          {t('desk.arrival.checkIn', { spot: booking.spotLabel })}
        </Button>
      ) : (
        <View style={styles.arrived}>
          <Icon name="check-circle" color="ok" />
          <Text role="status" variant="strong" color="ok" style={styles.words}>
            {t('desk.arrival.done', { time: words.time(booking.checkedInAt) })}
          </Text>
          <Button
            kind="text"
            aria-label={t('desk.arrival.undoLabel')}
            {...marking([booking], false)}
          >
            {t('desk.arrival.undo')}
          </Button>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  arrived: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.okSoft,
  },
  words: { flex: 1 },
});
