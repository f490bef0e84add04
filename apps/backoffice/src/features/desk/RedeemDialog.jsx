import { useDeskErrorText, useDeskWords, useRedeem } from '@battigia/app-kit';
import { SHORT_CODE_LENGTH, readCode } from '@battigia/rules';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogActions, Notice, SendButton } from '../../ui';
import { Guest } from './Guest';
import { RedeemAmount } from './RedeemAmount';

const TONES = { done: 'ok', void: 'danger' };

export function RedeemDialog({ onClose }) {
  const { t } = useTranslation();
  const flow = useRedeem();
  const step = { flow, onClose: () => flow.isWaiting || onClose() };

  function content() {
    if (!flow.sale) return <CodeStep {...step} />;
    const isOpen = flow.stage === 'open' || flow.stage === 'sending';
    return isOpen ? <RedeemAmount {...step} /> : <Outcome {...step} />;
  }

  return (
    <Dialog title={t('manage.redeem')} onClose={step.onClose}>
      {content()}
    </Dialog>
  );
}

function CodeStep({ flow: { lookUp }, onClose }) {
  const { t } = useTranslation();
  const errorText = useDeskErrorText();
  const [code, setCode] = useState('');
  const length = SHORT_CODE_LENGTH;

  function explain(error) {
    if (error.code !== 'code_not_valid') return errorText(error);
    if (!readCode(code)) return t('scanner.typed.malformed', { length });
    return `${t('scanner.notValid.title')}. ${t('scanner.notValid.redeem')}`;
  }

  function submit(event) {
    event.preventDefault();
    lookUp.mutate(code);
  }

  return (
    <Stack component="form" onSubmit={submit}>
      <TextInput
        data-autofocus
        autoFocus
        size="lg"
        autoComplete="off"
        autoCapitalize="characters"
        spellCheck={false}
        label={t('scanner.typed.label')}
        description={t('scanner.typed.hint', { length })}
        styles={{
          input: { font: 'var(--font-large)', letterSpacing: 3, textTransform: 'uppercase' },
        }}
        value={code}
        error={lookUp.error && lookUp.variables === code && explain(lookUp.error)}
        onChange={(event) => setCode(event.target.value)}
      />
      <DialogActions onCancel={onClose}>
        <SendButton type="submit" loading={lookUp.isPending}>
          {t('scanner.typed.submit.redeem')}
        </SendButton>
      </DialogActions>
    </Stack>
  );
}

function Outcome({ flow, onClose }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const { stage, sale, receipt, cannotFindOut, needsNewCode, isWaiting, next } = flow;
  const [title, detail] = {
    done: ['redeem.done.title', 'redeem.done.detail'],
    checking: ['redeem.checking.title', 'redeem.checking.detail'],
    empty: ['redeem.empty.title', 'redeem.empty.detail'],
    ranOut: ['redeem.ranOut.title', 'redeem.ranOut.body'],
    void: ['scanner.notValid.title', 'redeem.void'],
  }[stage];

  return (
    <Stack>
      <Guest label={sale.spotLabel} tone="season" name={sale.customerName} />
      <Notice tone={TONES[stage] ?? 'sun'} title={t(title)}>
        {stage === 'done' && (
          <Text style={{ font: 'var(--font-figure)' }}>{money(receipt.amountCents)}</Text>
        )}
        {t(detail, { amount: stage === 'done' && money(receipt.balanceCents) })}
        {stage === 'checking' && cannotFindOut && (
          <Text mt="sm">{t('redeem.checking.advice')}</Text>
        )}
      </Notice>
      {!isWaiting && (
        <DialogActions onCancel={onClose} cancelLabel={t('common.done')}>
          <Button autoFocus onClick={next}>
            {t(needsNewCode ? 'desk.typeNewCode' : 'scanner.next.redeem')}
          </Button>
        </DialogActions>
      )}
    </Stack>
  );
}
