import { Button, Stack } from '@mantine/core';
import { mdiAutorenew, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon, Notice, PageHeader } from '../../ui';
import { AddDialog } from './HolderDialogs';
import { RenewDialog } from './RenewDialog';
import { Requests } from './Requests';
import { SubscriberList } from './SubscriberList';
import { useRenewable } from './useSubscribers';

export function SubscriptionsPage() {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const renewableCount = useRenewable().data?.items.length;
  const close = () => setDialog(null);

  return (
    <>
      <PageHeader title={t('nav.subscriptions')}>
        <Button
          variant="default"
          leftSection={<Icon path={mdiAutorenew} />}
          onClick={() => setDialog('renew')}
        >
          {t('subscriptions.renew.open')}
        </Button>
        <Button
          component={Link}
          to="import"
          variant="default"
          leftSection={<Icon path={mdiTrayArrowUp} />}
        >
          {t('subscriptions.import')}
        </Button>
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDialog('add')}>
          {t('subscriptions.add.title')}
        </Button>
      </PageHeader>
      <Stack gap="lg">
        {renewableCount > 0 && (
          <Notice icon={mdiAutorenew}>
            {t('subscriptions.renew.waiting', { count: renewableCount })}
          </Notice>
        )}
        <Requests />
        <SubscriberList />
      </Stack>
      {dialog === 'add' && <AddDialog onClose={close} />}
      {dialog === 'renew' && <RenewDialog onClose={close} />}
    </>
  );
}
