import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { Badge, Button, Loading, ScanCode, Text } from '../../ui';
import { CodeCountdown } from './CodeCountdown';
import { TillReceipt } from './TillReceipt';
import { useCreditCode, useNewCode } from './useCreditCode';

/** From Show QR to the receipt. */
export function CodePanel({ subscription }) {
  const { t } = useTranslation();
  const { id, establishment, balanceCents } = subscription;
  const { stage, code, timeLeft, redemption, putAway } = useCreditCode(id);

  if (stage === 'fetching') return <Loading style={styles.waiting} />;
  if (stage === 'used') {
    return <TillReceipt redemption={redemption} establishment={establishment} onDone={putAway} />;
  }
  if (balanceCents === 0) return <NoCredit subscription={subscription} />;
  if (stage === 'valid') {
    return (
      <View style={[styles.panel, styles.withCode]}>
        <ScanCode code={code} label={t('credit.qr')} variant="figure" />
        <CodeCountdown timeLeft={timeLeft} />
        <NewCodeButton subscriptionId={id} kind="text" icon="refresh">
          {t('credit.newCode')}
        </NewCodeButton>
      </View>
    );
  }

  const isExpired = stage === 'expired';
  return (
    <Message
      icon={isExpired ? 'timer-sand-complete' : 'storefront-outline'}
      title={t(`credit.${stage}.title`)}
      body={t(`credit.${stage}.body`)}
    >
      <NewCodeButton subscriptionId={id} kind="main" icon={isExpired ? 'refresh' : 'qrcode'}>
        {t(isExpired ? 'credit.newCode' : 'credit.showQr')}
      </NewCodeButton>
    </Message>
  );
}

function NewCodeButton({ subscriptionId, ...button }) {
  const fetchCode = useNewCode(subscriptionId);
  const isOnline = useIsOnline();
  return (
    <>
      <Button {...button} disabled={!isOnline} onPress={fetchCode} />
      <OfflineHint />
    </>
  );
}

function NoCredit({ subscription: { id, status } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCalendar = () => navigation.popTo('SubscriptionCalendar', { subscriptionId: id });
  return (
    <Message
      icon="wallet-outline"
      title={t('credit.none.title')}
      body={t('credit.none.body', { context: status })}
    >
      {status === 'confirmed' && (
        <Button icon="calendar-month-outline" onPress={openCalendar}>
          {t('subscriptions.openCalendar')}
        </Button>
      )}
    </Message>
  );
}

function Message({ icon, title, body, children }) {
  return (
    <View style={styles.panel}>
      <Badge icon={icon} style={styles.mark} />
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading" align="center">
        {title}
      </Text>
      <Text color="mute" align="center" style={styles.body}>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.lg, paddingTop: space.xl },
  withCode: { paddingBottom: space.sm },
  waiting: { height: 420 },
  mark: { alignSelf: 'center' },
  body: { marginBottom: space.sm },
});
