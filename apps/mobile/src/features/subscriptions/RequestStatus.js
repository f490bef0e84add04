import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { useErrorText } from '../../locales';
import { Button, ConfirmDialog, Notice, useToast } from '../../ui';
import { useWithdrawRequest } from './useSubscriptions';

const LOOKS = {
  pending: { tone: 'sun', icon: 'clock-outline', editKind: 'soft' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline', editKind: 'primary' },
};

/** Where a pending or rejected request stands, and the ways to correct or withdraw it. */
export function RequestStatus({ subscription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, rejectionReason } = subscription;
  const { tone, icon, editKind } = LOOKS[status];

  return (
    <View style={styles.request}>
      <Notice tone={tone} icon={icon} title={t(`subscriptions.${status}.title`)}>
        {rejectionReason || t(`subscriptions.${status}.body`)}
      </Notice>
      <Button
        kind={editKind}
        icon="pencil-outline"
        onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId: id })}
      >
        {t(`subscriptions.${status}.edit`)}
      </Button>
      <WithdrawButton subscription={subscription} />
    </View>
  );
}

function WithdrawButton({ subscription: { id, spotLabel, establishment } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawRequest(id);
  const [isAsking, setAsking] = useState(false);

  async function withdraw() {
    toast(await withdrawal.mutateAsync().then(() => t('subscriptions.withdraw.done'), errorText));
    setAsking(false);
  }

  return (
    <>
      <Button kind="danger" disabled={!isOnline} onPress={() => setAsking(true)}>
        {t('subscriptions.withdraw.action')}
      </Button>
      <OfflineHint />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('subscriptions.withdraw.title')}
        body={t('subscriptions.withdraw.body', { label: spotLabel, name: establishment.name })}
        confirmLabel={t('subscriptions.withdraw.confirm')}
        cancelLabel={t('subscriptions.withdraw.keep')}
        loading={withdrawal.isPending}
        onConfirm={withdraw}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  request: { gap: space.sm, marginTop: space.md, marginBottom: -space.sm },
});
