import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, Icon, Text, Touchable } from '../../ui';
import { useNewCode } from './useCreditCode';

/** A subscription's balance, one tap away from its QR code. */
export function CreditStrip({ subscription: { id, balanceCents, owedCents } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const fetchCode = useNewCode(id);
  const canPay = useIsOnline() && balanceCents > 0;

  const open = () => navigation.navigate('Credit', { subscriptionId: id });

  function openWithCode() {
    fetchCode();
    open();
  }

  return (
    <View style={styles.strip}>
      <Touchable onPress={open}>
        <View style={styles.label}>
          <Text variant="note" color="mute">
            {t('credit.here')}
          </Text>
          <Icon name="chevron-right" size={18} color="mute" />
        </View>
        <Text variant="title">{formats.money(balanceCents)}</Text>
        {owedCents > 0 && (
          <Text variant="label" color="sunInk">
            {t('credit.owed.title', { amount: formats.money(owedCents) })}
          </Text>
        )}
      </Touchable>
      {canPay ? (
        <Button icon="qrcode" onPress={openWithCode}>
          {t('credit.showQr')}
        </Button>
      ) : (
        <Button kind="soft" onPress={open}>
          {t('credit.see')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center' },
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
