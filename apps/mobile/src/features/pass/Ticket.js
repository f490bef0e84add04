import { capitalise, fullAddress, hasLiveCode, passState } from '@battigia/rules';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { useFormats } from '../../locales';
import { Card, Icon, ScanCode, Text, WRAPPING_ROW, Words, useIsNarrow } from '../../ui';
import { StateTag } from '../bookings/StateTag';
import { WorksOffline } from './WorksOffline';

const NO_CODE_ICONS = {
  held: 'timer-sand',
  over: 'weather-sunset',
  cancelled: 'umbrella-closed-outline',
  expired: 'timer-sand-complete',
};

// The figure is one spot's for one day, so of a longer stay it is not what was paid.
function priceLabel({ bookings }, state) {
  if (bookings.length > 1) return 'pass.dayPrice';
  return state === 'held' || state === 'expired' ? 'pass.price' : 'pass.paid';
}

export function Ticket({ order, booking, today, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const state = passState(booking, today);
  const { establishment } = order;

  return (
    <Card>
      <View style={styles.stub}>
        <View style={styles.spread}>
          <Words>
            <Text variant="heading">{establishment.name}</Text>
            <Text variant="note" color="mute">
              {fullAddress(establishment)}
            </Text>
          </Words>
          <StateTag state={state} />
        </View>
        <View style={styles.spread}>
          <Fact label={t('pass.spot')}>{booking.spotLabel}</Fact>
          <Fact label={t('pass.date')}>{capitalise(formats.date(booking.date, 'short'))}</Fact>
          <Fact label={t(priceLabel(order, state))}>{formats.money(booking.amountCents)}</Fact>
        </View>
      </View>
      <Svg aria-hidden width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.line} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
      {hasLiveCode(booking, today) ? <Code booking={booking} /> : <NoCode state={state} />}
      {children}
    </Card>
  );
}

function Fact({ label, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View accessible>
      <Text variant="note" color="mute">
        {label}
      </Text>
      <Text variant={isNarrow ? 'heading' : 'large'}>{children}</Text>
    </View>
  );
}

function Code({ booking }) {
  const { t } = useTranslation();
  const date = useFormats().date(booking.date, 'long');
  return (
    <View style={styles.code}>
      <ScanCode code={booking} label={t('pass.qr', { label: booking.spotLabel, date })} />
      <Text variant="note" color="mute" align="center">
        {t('booking.row', { row: booking.row })} ·{' '}
        {t('booking.included', { count: booking.loungers })}
      </Text>
      <WorksOffline orderId={booking.orderId} />
    </View>
  );
}

function NoCode({ state }) {
  const { t } = useTranslation();
  return (
    <View style={styles.code}>
      <View style={styles.mark}>
        <Icon name={NO_CODE_ICONS[state]} size={36} color="mute" />
      </View>
      <Text color="mute" align="center">
        {t(`pass.noCode.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: { gap: space.md, padding: space.lg },
  spread: { ...WRAPPING_ROW, justifyContent: 'space-between', gap: space.sm },
  code: { alignItems: 'center', padding: space.lg, paddingTop: space.xl },
  mark: {
    marginBottom: space.md,
    padding: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.muteSoft,
  },
});
