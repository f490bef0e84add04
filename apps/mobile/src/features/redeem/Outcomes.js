import { useDeskWords } from '@battigia/app-kit';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { Verdict } from '../scanner/Verdict';

function Outcome({ flow, ...verdict }) {
  const words = useDeskWords();
  return <Verdict subject={words.name(flow.sale.customerName)} onNext={flow.next} {...verdict} />;
}

export function Redeemed({ flow }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const { amountCents, balanceCents } = flow.receipt;
  return (
    <Outcome
      flow={flow}
      tone="yes"
      icon="check-circle"
      title={t('redeem.done.title')}
      figure={money(amountCents)}
      detail={t('redeem.done.detail', { amount: money(balanceCents) })}
    />
  );
}

export function Checking({ flow }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  return (
    <Outcome
      flow={flow}
      tone="wait"
      title={t('redeem.checking.title')}
      figure={money(flow.attempt.variables.amountCents)}
      detail={t('redeem.checking.detail')}
      onNext={flow.cannotFindOut && flow.next}
    >
      {flow.cannotFindOut && (
        <Notice tone="sun" icon="cloud-off-outline" title={t('redeem.checking.stuck')}>
          {t('redeem.checking.advice')}
        </Notice>
      )}
    </Outcome>
  );
}

export function CodeVoid({ flow }) {
  const { t } = useTranslation();
  return (
    <Outcome
      flow={flow}
      tone="no"
      icon="close-circle"
      title={t('scanner.notValid.title')}
      detail={t('redeem.void')}
      nextLabel={t('redeem.scanNew')}
    />
  );
}

export function NoCredit({ flow }) {
  const { t } = useTranslation();
  return (
    <Outcome
      flow={flow}
      tone="wait"
      icon="wallet-outline"
      title={t('redeem.empty.title')}
      detail={t('redeem.empty.detail')}
    />
  );
}
