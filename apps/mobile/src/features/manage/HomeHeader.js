import { radii, sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../session';
import { Icon, IconButton, ModestText, Option, Sheet, Text, Touchable } from '../../ui';
import { InboxBell } from '../notifications/InboxBell';

/** The establishment's name, which is a switcher for those who work at several, over `children`. */
export function HomeHeader({ establishmentId, onSwitch, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useProfile().data?.roles ?? [];
  const [isSwitching, setSwitching] = useState(false);
  const beach = posts.find((post) => post.establishmentId === establishmentId)?.establishmentName;

  const title = (
    <ModestText>
      <Text role="heading" variant="large" numberOfLines={2} style={styles.title}>
        {beach ?? t('manage.tab')}
      </Text>
    </ModestText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.words}>
        {posts.length > 1 ? (
          <Touchable
            aria-label={t('manage.switcher.open', { beach })}
            onPress={() => setSwitching(true)}
            style={styles.switcher}
          >
            {title}
            <Icon name="chevron-down" />
          </Touchable>
        ) : (
          title
        )}
      </View>
      <InboxBell />
      <IconButton
        kind="soft"
        icon="account-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
      <View style={styles.below}>
        <ModestText>{children}</ModestText>
      </View>
      <Sheet
        visible={isSwitching}
        title={t('manage.switcher.title')}
        onClose={() => setSwitching(false)}
      >
        {posts.map((post) => (
          <Option
            key={post.establishmentId}
            title={post.establishmentName}
            note={t(`manage.roles.${post.role}`)}
            checked={post.establishmentId === establishmentId}
            onPress={() => {
              setSwitching(false);
              onSwitch(post.establishmentId);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  below: { width: '100%' },
  switcher: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radii.field,
  },
});
