import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outsideLink } from '../../platform/outsideLink';
import { Text, Touchable } from '../../ui';
import { useOperatorPages } from '../profile/useOperatorPages';

export function SmallPrint() {
  const { t } = useTranslation();
  const pages = useOperatorPages();
  if (pages.length === 0) return null;

  return (
    <View style={styles.row}>
      {pages.map(({ name, url }) => (
        <Touchable key={name} {...outsideLink(url)} style={styles.link}>
          <Text variant="label" color="mute">
            {t(`signIn.pages.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  link: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
  },
});
