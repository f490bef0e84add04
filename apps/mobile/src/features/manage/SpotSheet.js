import { useDeskWords, useWorkplace } from '@battigia/app-kit';
import { canSellSpot } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { Button, Sheet, Text } from '../../ui';
import { Fact } from '../desk/Fact';
import { Umbrella } from '../plan/Umbrella';

/** A spot that had no booking when it was tapped. It follows the plan while it is open. */
export function SpotSheet({ spot, date, dayState, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDeskWords();
  const isOnline = useIsOnline();
  const { id: establishmentId } = useWorkplace();

  function sell() {
    onClose();
    navigation.navigate('DeskSale', { establishmentId, date, spotId: spot.id });
  }

  const canSell = canSellSpot(spot, dayState);
  const footer = canSell && (
    <>
      <Button kind="main" disabled={!isOnline} onPress={sell}>
        {t('manage.spot.sell', { spot: spot.label })}
      </Button>
      <OfflineHint />
    </>
  );

  return (
    <Sheet visible title={t('desk.spot', { spot: spot.label })} footer={footer} onClose={onClose}>
      <View style={styles.state}>
        <Umbrella look={spot.state} size={48} />
        <View style={styles.words}>
          <Text variant="strong">{t(`manage.states.${spot.state}`)}</Text>
          <Text variant="note" color="mute">
            {t(`manage.spot.about.${spot.state}`)}
          </Text>
        </View>
      </View>
      {spot.subscriptionId && (
        <Fact label={t('manage.spot.subscriber')} value={words.name(spot.subscriberName)} />
      )}
      {Boolean(spot.blockReason) && <Fact label={t('desk.reason')} value={spot.blockReason} />}
      <Fact label={words.day(date)} value={words.money(spot.priceCents)} />
      <Fact label={t('manage.spot.loungers')} value={spot.loungers} />
      {canSell && (
        <Fact
          label={t('manage.spot.sold')}
          value={t(spot.soldOnline ? 'manage.spot.anywhere' : 'manage.spot.deskOnly')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
