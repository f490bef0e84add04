import { useTranslation } from 'react-i18next';
import { useErrorText } from '../locales';
import { EmptyState } from './EmptyState';

const FAILED = { illustration: 'failed', title: 'common.failed', canRetry: true };

const LOOKS = {
  unreachable: { illustration: 'offline', title: 'common.unreachable', canRetry: true },
  timeout: { illustration: 'offline', title: 'common.slow', canRetry: true },
  not_found: { illustration: 'search', title: 'common.missing' },
};

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // When a screen's own request is malformed, the link that opened it was.
  const cause = error.code === 'bad_request' ? { code: 'not_found' } : error;
  const { illustration, title, canRetry } = LOOKS[cause.code] ?? FAILED;
  const retry = { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() };
  return (
    <EmptyState
      illustration={illustration}
      title={t(title)}
      body={errorText(cause)}
      action={canRetry && onRetry ? retry : undefined}
    />
  );
}
