import { usePaymentDue, useRefundOwed } from '@battigia/app-kit';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, ButtonRow, ConfirmDialog, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';

export const PaymentDue = ({ sale, onPaid }) => <TillEntry {...usePaymentDue(sale, onPaid)} />;

export const RefundOwed = ({ sale }) => <TillEntry {...useRefundOwed(sale)} />;

function TillEntry({ kind, cents, ...entry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const amount = formats.money(cents);

  return (
    <View style={styles.due}>
      <Text variant="heading" color="sunInk">
        {t(`desk.${kind}.title`, { amount })}
      </Text>
      <DeskProblem error={entry.error} />
      <ButtonRow>
        {['cash', 'card'].map((way) => (
          <Button key={way} kind="outline" disabled={!isOnline} onPress={() => entry.ask(way)}>
            {t(`desk.${kind}.${way}`)}
          </Button>
        ))}
      </ButtonRow>
      {entry.way && (
        <ConfirmDialog
          visible
          title={t(`desk.${kind}.ask.${entry.way}`, { amount })}
          body={t(`desk.${kind}.final`)}
          confirmLabel={t(`desk.${kind}.confirm`)}
          loading={entry.isPending}
          onConfirm={entry.confirm}
          onClose={entry.stopAsking}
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
