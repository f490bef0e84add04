import { Button } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { Icon } from '../../ui';

export function BackToList() {
  const { t } = useTranslation();
  const to = { pathname: '..', search: useLocation().state?.listSearch };
  return (
    <Button
      component={Link}
      to={to}
      relative="path"
      variant="default"
      leftSection={<Icon path={mdiArrowLeft} />}
    >
      {t('subscriptions.backToList')}
    </Button>
  );
}
