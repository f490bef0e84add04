import { colors, radii, space } from '@battigia/theme';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../platform/useReducedMotion';
import { BeachPhoto, IconButton } from '../../ui';

export function PhotoPager({ establishment, height }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const { photos } = establishment;

  if (photos.length < 2) return <BeachPhoto establishment={establishment} style={{ height }} />;

  function turn(step) {
    const next = (page + step + photos.length) % photos.length;
    scroller.current.scrollTo({ x: next * width, animated });
  }

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        role="group"
        tabIndex={0}
        aria-label={t('establishment.photo', { number: page + 1, total: photos.length })}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={64}
      >
        {photos.map((url, index) => (
          <BeachPhoto
            key={url}
            establishment={establishment}
            index={index}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      <Dots photos={photos} page={page} onTurn={turn} />
    </View>
  );
}

/** Its arrows are for a mouse, and for anyone else who cannot swipe. */
function Dots({ photos, page, onTurn }) {
  const { t } = useTranslation();
  return (
    <View style={styles.dots}>
      <View style={styles.pill} />
      <IconButton
        kind="onDark"
        icon="chevron-left"
        label={t('establishment.previousPhoto')}
        onPress={() => onTurn(-1)}
        style={styles.previous}
      />
      {photos.map((url, index) => (
        <View key={url} style={[styles.dot, index !== page && styles.otherDot]} />
      ))}
      <IconButton
        kind="onDark"
        icon="chevron-right"
        label={t('establishment.nextPhoto')}
        onPress={() => onTurn(1)}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  // It is slimmer than its arrows' touch targets, to leave the photo clear.
  pill: {
    position: 'absolute',
    inset: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  previous: { marginRight: -space.md },
  next: { marginLeft: -space.md },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  otherDot: { opacity: 0.45 },
});
