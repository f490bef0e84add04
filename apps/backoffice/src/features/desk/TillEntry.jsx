import { useDeskWords, usePaymentDue, useRefundOwed } from '@battigia/app-kit';
import { Group, Paper, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogActions, SendButton } from '../../ui';
import { DeskProblem } from './DeskProblem';

export const PaymentDue = ({ sale }) => <TillEntry {...usePaymentDue(sale)} />;

export const RefundOwed = ({ sale }) => <TillEntry {...useRefundOwed(sale)} />;

function TillEntry({ kind, cents, ...entry }) {
  const { t } = useTranslation();
  const amount = useDeskWords().money(cents);
  return (
    <Paper component={Stack} bg="sunSoft" p="md" gap="sm" display="flex">
      <Text size="lg" fw={700} c="sunInk">
        {t(`desk.${kind}.title`, { amount })}
      </Text>
      <DeskProblem error={entry.error} />
      <Group grow gap="sm">
        {['cash', 'card'].map((way) => (
          <SendButton key={way} variant="outline" px="sm" onClick={() => entry.ask(way)}>
            {t(`desk.${kind}.${way}`)}
          </SendButton>
        ))}
      </Group>
      {entry.way && (
        <Dialog title={t(`desk.${kind}.ask.${entry.way}`, { amount })} onClose={entry.stopAsking}>
          <Text mb="lg">{t(`desk.${kind}.final`)}</Text>
          <DialogActions onCancel={entry.stopAsking}>
            <SendButton loading={entry.isPending} onClick={entry.confirm}>
              {t(`desk.${kind}.confirm`)}
            </SendButton>
          </DialogActions>
        </Dialog>
      )}
    </Paper>
  );
}
