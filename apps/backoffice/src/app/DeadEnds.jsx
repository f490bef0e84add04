import { Button, Center } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useIsOnline } from '../session';
import { EmptyState, usePageTitle } from '../ui';

function DeadEnd({ action, ...state }) {
  const { t } = useTranslation();
  usePageTitle(state.title);
  const goHome = (
    <Button component={Link} to="/">
      {t('frame.goHome')}
    </Button>
  );
  return (
    <Center mih="80dvh">
      <EmptyState {...state} order={1} action={action ?? goHome} />
    </Center>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return <DeadEnd illustration="search" title={t('common.missing')} body={t('errors.not_found')} />;
}

export function NotAllowed({ who }) {
  const { t } = useTranslation();
  return (
    <DeadEnd illustration="closed" title={t('frame.notAllowed')} body={t(`frame.onlyFor.${who}`)} />
  );
}

/** The page's code did not arrive. A browser asks for it again only after a reload. */
export function NotLoaded() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useDidUpdate(() => {
    if (isOnline) location.reload();
  }, [isOnline]);

  if (isOnline) return <Crashed />;
  return (
    <DeadEnd illustration="offline" title={t('frame.crashed')} body={t('frame.opensOnline')} />
  );
}

export function Crashed() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      illustration="failed"
      title={t('frame.crashed')}
      body={t('frame.crashedBody')}
      action={<Button onClick={() => location.reload()}>{t('frame.reload')}</Button>}
    />
  );
}
