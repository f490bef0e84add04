import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui';

/** Back first leaves a step, and then asks before losing what was typed. A sent form just closes. */
export function LeaveGuard({ isDirty, isSent, onStepBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, holdBack] = useState(null);

  usePreventRemove(!isSent && (isDirty || Boolean(onStepBack)), ({ data }) => {
    if (onStepBack) onStepBack();
    else holdBack(data.action);
  });

  useEffect(() => {
    if (isSent) navigation.popTo('Tabs', { screen: 'Subscriptions' });
  }, [isSent, navigation]);

  function leave() {
    holdBack(null);
    navigation.dispatch(heldBack);
  }

  return (
    <ConfirmDialog
      destructive
      visible={heldBack}
      title={t('subscriptions.leave.title')}
      body={t('subscriptions.leave.body')}
      confirmLabel={t('subscriptions.leave.confirm')}
      cancelLabel={t('subscriptions.leave.stay')}
      onConfirm={leave}
      onClose={() => holdBack(null)}
    />
  );
}
