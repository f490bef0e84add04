import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, Text } from '../../ui';
import { useNewCode } from './useCreditCode';

/** A subscription's balance, one tap away from its QR code. */
export function CreditStrip({ subscription: { id, balanceCents, owedCents } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const fetchCode = useNewCode(id);
  const canPay = useIsOnline() && balanceCents > 0;

  function open() {
    if (canPay) fetchCode();
    navigation.navigate('Credit', { subscriptionId: id });
  }

  return (
    <View style={styles.strip}>
      <View accessible>
        <Text variant="note" color="mute">
          {t('credit.here')}
        </Text>
        <Text variant="title">{formats.money(balanceCents)}</Text>
        {owedCents > 0 && (
          <Text variant="label" color="sunInk">
            {t('credit.owed.title', { amount: formats.money(owedCents) })}
          </Text>
        )}
      </View>
      <Button kind={canPay ? 'primary' : 'soft'} icon={canPay && 'qrcode'} onPress={open}>
        {t(canPay ? 'credit.showQr' : 'credit.see')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
