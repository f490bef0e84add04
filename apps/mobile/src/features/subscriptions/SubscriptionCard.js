import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { BeachPhoto, Button, Card, Divider, Tag, Text } from '../../ui';
import { CreditStrip } from '../credit/CreditStrip';
import { RequestStatus } from './RequestStatus';

const TONES = { pending: 'sun', confirmed: 'ok', rejected: 'danger', ended: 'mute' };

export function SubscriptionCard({ subscription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { id, status, establishment, spotLabel, number } = subscription;
  const isRequest = status === 'pending' || status === 'rejected';

  return (
    <Card>
      <BeachPhoto establishment={establishment} style={styles.photo} />
      <View style={styles.facts}>
        <View style={styles.headline}>
          <Text role="heading" aria-level={2} variant="large">
            {t('subscriptions.spot', { label: spotLabel })}
          </Text>
          <Tag tone={TONES[status]}>{t(`subscriptions.status.${status}`)}</Tag>
        </View>
        <Text variant="strong">
          {establishment.name}, {establishment.town}
        </Text>
        <Text color="mute">
          {formats.season(subscription)}
          {number && ` · ${t('subscriptions.number', { number })}`}
        </Text>
        {isRequest && <RequestStatus subscription={subscription} />}
        {status === 'confirmed' && (
          <Button
            kind="main"
            icon="calendar-month-outline"
            onPress={() => navigation.navigate('SubscriptionCalendar', { subscriptionId: id })}
            style={styles.calendar}
          >
            {t('subscriptions.openCalendar')}
          </Button>
        )}
      </View>
      {!isRequest && (
        <>
          <Divider />
          <CreditStrip subscription={subscription} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 104 },
  facts: { gap: space.xs / 2, padding: space.lg },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
  calendar: { marginTop: space.md },
});
