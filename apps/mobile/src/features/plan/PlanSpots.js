import { rowPrice } from '@battigia/rules';
import { colors, radii } from '@battigia/theme';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { Glow, Text } from '../../ui';
import { Umbrella } from './Umbrella';
import { UMBRELLA_SIZE } from './usePlanLayout';

const QUIET_LOOKS = ['taken', 'not_online', 'blocked'];

export function PlanSpots({ rows, lookOf, legend, showPrices, glowingIds, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();

  // Every spot gets the same handler for life, so only those whose look changes are redrawn.
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  const press = useCallback((spot) => latestOnPress.current(spot), []);

  return rows.flatMap(({ top, height, spots, places }) => {
    const isMixed = Boolean(rowPrice(spots)?.isMixed);
    return places.map(({ spot, left, width }) => {
      const look = lookOf(spot);
      const hasPrice = showPrices && spot.state !== 'not_online';
      return (
        <Spot
          key={spot.id}
          {...{ t, spot, look, left, top, width, height }}
          state={legend[look]}
          price={hasPrice ? formats.price(spot.priceCents) : null}
          showsPrice={hasPrice && isMixed}
          glows={glowingIds?.has(spot.id)}
          onPress={press}
        />
      );
    });
  });
}

const Spot = memo(function Spot({
  t,
  spot,
  look,
  state,
  price,
  showsPrice,
  glows,
  onPress,
  ...frame
}) {
  const ink = QUIET_LOOKS.includes(look) ? 'sandInk' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={t(price ? 'plan.pricedSpot' : 'plan.spot', { label: spot.label, price, state })}
      onPress={() => onPress(spot)}
      style={({ pressed }) => [styles.spot, frame, pressed && styles.pressed]}
    >
      {glows && <Glow key={look} style={styles.glow} />}
      <Umbrella look={look} size={UMBRELLA_SIZE} />
      <Text variant="tag" color={ink} numberOfLines={1}>
        {spot.label}
      </Text>
      {showsPrice && (
        <Text variant="tag" color={look === 'free' ? 'sea' : ink} numberOfLines={1}>
          {price}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  spot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  glow: { zIndex: -1, borderRadius: radii.field, backgroundColor: colors.sunOnDark },
  pressed: { opacity: 0.7, transform: [{ scale: 0.9 }] },
});
