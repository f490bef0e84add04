import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../connection';
import { links } from '../platform/links';
import { EmptyState, Screen } from '../ui';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  // The link or a saved answer may be the cause. Offline, the saved passes are worth more.
  function startAgain() {
    links.forget();
    if (isOnline) queryClient.removeQueries();
    resetErrorBoundary();
  }

  return (
    <Screen scroll>
      <EmptyState
        illustration="failed"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.action'), icon: 'refresh', onPress: startAgain }}
      />
    </Screen>
  );
}
