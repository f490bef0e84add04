import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { Button, ButtonRow, Text } from '../../ui';

/** Saying how the guest pays is what makes the sale. `sending` is the way that was just chosen. */
export function PayButtons({ isReady, isForToday, sending, onPay }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const paying = (paidWith) => ({
    children: t(`deskSale.pay.${paidWith}`),
    disabled: !isOnline || !isReady || Boolean(sending),
    loading: sending === paidWith,
    onPress: () => onPay(paidWith),
  });

  return (
    <>
      <OfflineHint />
      {isOnline && isForToday && (
        <Text variant="note" color="mute" align="center">
          {t('deskSale.checksIn')}
        </Text>
      )}
      <ButtonRow>
        <Button kind="main" icon="cash" {...paying('cash')} />
        <Button icon="credit-card-outline" {...paying('card')} />
      </ButtonRow>
      <Button kind="text" {...paying('later')} />
    </>
  );
}
