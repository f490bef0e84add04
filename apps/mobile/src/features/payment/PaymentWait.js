import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../locales';
import { EmptyState, Icon, Loading, Text } from '../../ui';

/** A payment under way, whenever the card page is not on screen. */
export function PaymentWait({ payment }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { step, isOffline, checkoutError, retry } = payment;

  if (step === 'unreachable') {
    return (
      <EmptyState
        illustration="offline"
        title={t('payment.steps.unreachable.title')}
        body={errorText(checkoutError)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }

  return (
    <View role="status" aria-live="polite" style={styles.wait}>
      <View style={styles.mark}>
        {step === 'three_d_secure' ? (
          <Icon name="shield-lock-outline" size={40} color="sea" />
        ) : (
          <Loading />
        )}
      </View>
      <Text variant="heading" align="center">
        {t(`payment.steps.${step}.title`)}
      </Text>
      <Text color="mute" align="center" style={styles.body}>
        {t(isOffline ? 'payment.offline' : `payment.steps.${step}.body`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  mark: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.seaSoft,
  },
  body: { width: '100%', maxWidth: 300 },
});
