import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Turns an ApiError into the sentence `errors.<code>_<reason>`, or else `errors.<code>`. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback(
    ({ code, details = {} }, values) =>
      t([`errors.${code}`, 'errors.server_error'], {
        context: details.reason,
        count: Math.ceil((details.retryAfterSeconds || 1) / 60),
        ...values,
      }),
    [t],
  );
}
