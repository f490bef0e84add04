import { isBeingPaid } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardPage } from '../../platform/CardPage';
import { Sheet } from '../../ui';
import { HoldCountdown } from './HoldCountdown';
import { PaymentWait } from './PaymentWait';

const CARD_FORM_HEIGHT = 316;
const BANK_PAGE_HEIGHT = 520;

export function PaymentSheet({ payment, hidden, onClose }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { order, step, cardPageUrl } = payment;
  if (!order || !isBeingPaid(order)) return null;

  const isChallenge = step === 'three_d_secure';
  const showsPage = Boolean(cardPageUrl) && (step === 'card' || isChallenge);

  return (
    <Sheet
      visible={isFocused && !hidden}
      title={t('payment.title', { name: order.establishment.name })}
      aside={order.status === 'held' && <HoldCountdown order={order} />}
      onClose={onClose}
    >
      {showsPage ? (
        <View style={[styles.page, isChallenge && styles.bankPage]}>
          <CardPage
            url={cardPageUrl}
            title={t('payment.cardPage')}
            orderId={order.id}
            onLeave={payment.leaveCardPage}
          />
        </View>
      ) : (
        <View style={styles.wait}>
          <PaymentWait payment={payment} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The page brings its own margins.
  page: { height: CARD_FORM_HEIGHT, margin: -space.lg, marginTop: -space.sm },
  bankPage: { height: BANK_PAGE_HEIGHT },
  wait: { minHeight: CARD_FORM_HEIGHT - space.lg - space.sm },
});
