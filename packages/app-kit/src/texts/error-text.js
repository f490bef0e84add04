import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function waitText(t, seconds = 0) {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  if (minutes <= 90) return t('common.minutes', { count: minutes });
  return t('common.hours', { count: Math.ceil(minutes / 60) });
}

/** Turns an ApiError into the sentence `errors.<code>_<reason>`, or else `errors.<code>`. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback(
    ({ code, details = {} }, values) =>
      t([`errors.${code}`, 'errors.server_error'], {
        context: details.reason,
        wait: waitText(t, details.retryAfterSeconds),
        ...values,
      }),
    [t],
  );
}
