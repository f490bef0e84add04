import { colors, radii, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon, Text, useToast } from '../../ui';
import { EstablishmentCard } from '../explore/EstablishmentCard';
import { useSetFavourite } from './useFavourites';

const SWIPE_TO_REMOVE = 112;

/** A swipe to the left removes it, and so does its heart. */
export function FavouriteCard({ establishment, today }) {
  const { t } = useTranslation();
  const toast = useToast();
  const setFavourite = useSetFavourite();
  const [isSwiping, setSwiping] = useState(false);

  function remove() {
    const undo = { label: t('favourites.undo'), onPress: () => setFavourite(establishment, true) };
    toast(t('favourites.removed', { name: establishment.name }), undo);
    setFavourite(establishment, false);
  }

  // Should the removal fail before the card has gone, it must not be left lying open.
  function finishSwipe(_, swipeable) {
    remove();
    swipeable.close();
  }

  return (
    <Swipeable
      touchAction="pan-y"
      rightThreshold={SWIPE_TO_REMOVE}
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={styles.frame}
      renderRightActions={() => <Beneath isShown={isSwiping} />}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={finishSwipe}
    >
      {/* A browser would take the end of a swipe for a click. */}
      <EstablishmentCard
        establishment={establishment}
        today={today}
        disabled={isSwiping}
        onRemove={remove}
      />
    </Swipeable>
  );
}

function Beneath({ isShown }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.beneath, !isShown && styles.unseen]}>
      <View style={styles.action}>
        <Icon name="heart-off-outline" size={28} color="white" />
        <Text variant="label" color="white">
          {t('favourites.remove')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'visible' },
  beneath: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  unseen: { opacity: 0 },
  action: { width: SWIPE_TO_REMOVE, alignItems: 'center', gap: space.xs },
});
