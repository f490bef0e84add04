import { readDebit } from '@battigia/rules';
import { Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useFormats } from '../../locales';
import { DialogActions, MoneyInput, Notice, SendButton } from '../../ui';
import { Fact } from './Fact';
import { Guest } from './Guest';
import { QuickDebits } from './QuickDebits';

export function RedeemAmount({ flow, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const errorText = useErrorText();
  const [tried, setTried] = useState(null);
  const { typed, balanceCents, cancellableCents, spotLabel, customerName } = flow.sale;
  const { error } = flow.attempt;
  const { cents, problem } = readDebit(typed, balanceCents);
  const isWrong = problem && (tried === typed || problem === 'aboveBalance');

  function submit(event) {
    event.preventDefault();
    setTried(typed);
    if (cents && !flow.isWaiting) flow.confirm(cents);
  }

  return (
    <Stack component="form" onSubmit={submit}>
      <Group wrap="nowrap">
        <Guest label={spotLabel} tone="season" name={customerName} />
        <Stack gap={0} ta="right">
          <Text size="sm" c="mute">
            {t('redeem.balance')}
          </Text>
          <Text size="xl" fw={700} lh={1.2}>
            {money(balanceCents)}
          </Text>
        </Stack>
      </Group>
      <MoneyInput
        autoFocus
        label={t('redeem.amount')}
        description={
          cancellableCents > 0 &&
          t('redeem.cancellable', { amount: money(Math.min(cancellableCents, balanceCents)) })
        }
        readOnly={flow.isWaiting}
        value={typed}
        error={isWrong && t(`redeem.problems.${problem}`, { balance: money(balanceCents) })}
        onChange={(event) => flow.type(event.target.value)}
      />
      <QuickDebits balanceCents={balanceCents} disabled={flow.isWaiting} onPick={flow.type} />
      <Fact label={t('redeem.left')}>{cents ? money(balanceCents - cents) : '–'}</Fact>
      {error && error.code !== 'balance_too_low' && (
        <Notice tone="danger" title={t('redeem.notTaken.title')}>
          {error.isRefusal ? errorText(error) : t('redeem.notTaken.body')}
        </Notice>
      )}
      <DialogActions onCancel={onClose}>
        <SendButton type="submit" loading={flow.isWaiting}>
          {cents ? t('redeem.confirmAmount', { amount: money(cents) }) : t('redeem.confirm')}
        </SendButton>
      </DialogActions>
    </Stack>
  );
}
