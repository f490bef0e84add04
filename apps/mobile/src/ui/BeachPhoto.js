import { beachSceneSvg, colors } from '@battigia/theme';
import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** A drawn beach, cropped to cover its parent. */
export const BeachScene = memo(function BeachScene({ seed }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml
        xml={beachSceneSvg(seed)}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
      />
    </View>
  );
});

/** `style` gives the size. A missing or broken photo gives way to the establishment's scene. */
export function BeachPhoto({ establishment, index = 0, style }) {
  const [brokenUrl, setBrokenUrl] = useState(null);
  const url = establishment.photos[index];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && url !== brokenUrl ? (
        <Image
          source={url}
          accessibilityLabel=""
          draggable={false}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
          onError={() => setBrokenUrl(url)}
        />
      ) : (
        <BeachScene seed={establishment.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.seaSoft },
});
