import { useSaleChange } from '@battigia/app-kit';
import { colors, radii, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, ButtonRow, ConfirmDialog, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';

export function PaymentDue({ sale, onPaid }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const payment = useSaleChange(sale.id, 'takePayment');
  const [paidWith, setPaidWith] = useState(null);
  const amount = formats.money(sale.dueCents);
  const stopAsking = () => setPaidWith(null);

  return (
    <View style={styles.due}>
      <Text variant="heading" color="sunInk">
        {t('desk.due.title', { amount })}
      </Text>
      <DeskProblem error={payment.error} />
      <ButtonRow>
        {['cash', 'card'].map((way) => (
          <Button key={way} kind="outline" disabled={!isOnline} onPress={() => setPaidWith(way)}>
            {t(`desk.due.${way}`)}
          </Button>
        ))}
      </ButtonRow>
      {paidWith && (
        <ConfirmDialog
          visible
          title={t(`desk.due.ask.${paidWith}`, { amount })}
          body={t('desk.due.final')}
          confirmLabel={t('desk.due.confirm')}
          loading={payment.isPending}
          onConfirm={() =>
            payment.mutate({ paidWith }, { onSuccess: onPaid, onSettled: stopAsking })
          }
          onClose={stopAsking}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  due: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.sunSoft,
  },
});
