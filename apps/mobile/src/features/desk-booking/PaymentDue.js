import { useSaleChange } from '@battigia/app-kit';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, ButtonRow, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';

export function PaymentDue({ sale, onPaid }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const payment = useSaleChange(sale.id, 'takePayment');

  return (
    <View style={styles.due}>
      <Text variant="heading" color="sunInk">
        {t('desk.due.title', { amount: formats.money(sale.dueCents) })}
      </Text>
      <DeskProblem error={payment.error} />
      <ButtonRow>
        {['cash', 'card'].map((paidWith) => (
          <Button
            key={paidWith}
            kind="outline"
            disabled={!isOnline || payment.isPending}
            loading={payment.isPending && payment.variables.paidWith === paidWith}
            onPress={() => payment.mutate({ paidWith }, { onSuccess: onPaid })}
          >
            {t(`desk.due.${paidWith}`)}
          </Button>
        ))}
      </ButtonRow>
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
