import { SECOND, formatShortCode, readCode } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { useErrorText } from '../../locales';
import { Button } from '../../ui';
import { useScanner } from './useScanner';
import { Verdict } from './Verdict';

const VERDICTS = { code_not_valid: NotValid, too_many_requests: Paused };

/** What can go wrong with a code in either mode. */
export function ScanProblem({ error, onNext }) {
  const Problem = VERDICTS[error.code] ?? Unanswered;
  return <Problem error={error} onNext={onNext} />;
}

function NotValid({ onNext }) {
  const { t } = useTranslation();
  const { mode, lookUp, setTyped } = useScanner();
  const code = readCode(lookUp.variables);
  const typed = code?.kind === 'short' && formatShortCode(code.shortCode);
  return (
    <Verdict
      tone="no"
      icon="close-circle"
      title={t('scanner.notValid.title')}
      subject={typed}
      detail={t(`scanner.notValid.${mode}`, { context: code?.kind })}
      onNext={onNext}
    >
      {typed && (
        <Button kind="onDark" icon="pencil-outline" onPress={() => setTyped(typed)}>
          {t('scanner.typed.correct')}
        </Button>
      )}
    </Verdict>
  );
}

function Paused({ error, onNext }) {
  const { t } = useTranslation();
  const { mode } = useScanner();
  return (
    <Verdict
      tone="wait"
      icon="pause-circle"
      title={t('scanner.paused.title')}
      detail={t('scanner.paused.body', { context: mode })}
      closesAfter={error.details.retryAfterSeconds * SECOND}
      onNext={onNext}
    />
  );
}

function Unanswered({ error, onNext }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { lookUp, codes } = useScanner();
  const isOnline = useIsOnline();
  return (
    <Verdict
      tone="wait"
      icon="cloud-question"
      title={t('scanner.unanswered')}
      detail={errorText(error)}
      onNext={onNext}
    >
      <OfflineHint color="deep" />
      <Button icon="refresh" disabled={!isOnline} onPress={() => codes.read(lookUp.variables)}>
        {t('common.retry')}
      </Button>
    </Verdict>
  );
}
