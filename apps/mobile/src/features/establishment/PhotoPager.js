import { colors, radii, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BeachPhoto } from '../../ui';

export function PhotoPager({ establishment, height }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const { photos } = establishment;

  if (photos.length < 2) return <BeachPhoto establishment={establishment} style={{ height }} />;

  return (
    <View>
      <ScrollView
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
      <View style={styles.dots}>
        {photos.map((url, index) => (
          <View key={url} style={[styles.dot, index !== page && styles.otherDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.white },
  otherDot: { opacity: 0.45 },
});
