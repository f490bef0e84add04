import { queryKeys } from '@battigia/api';
import { Button, Grid, Group, Stack, Text } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useFormats } from '../../locales';
import { useApi } from '../../session';
import { Card, ConfirmDialog, EmptyState, Icon, PageHeader, QueryView } from '../../ui';
import { BackToList } from './BackToList';
import { CalendarCard } from './CalendarCard';
import { CreditCard } from './CreditCard';
import { CorrectDialog } from './HolderDialogs';
import { StatusTag } from './StatusTag';
import { useThenRefresh } from './useSubscribers';

export function SubscriberPage() {
  const api = useApi();
  const { establishmentId, subscriptionId: id } = useParams();
  const query = useQuery({
    queryKey: queryKeys.subscriber({ establishmentId, id }, 'details'),
    queryFn: () => api.subscribers.get({ establishmentId, id }),
  });
  return (
    <QueryView query={query}>{(subscription) => <Details subscription={subscription} />}</QueryView>
  );
}

function Details({ subscription }) {
  const { t } = useTranslation();
  const api = useApi();
  const thenRefresh = useThenRefresh();
  const [dialog, setDialog] = useState(null);
  const { status, customerName, holderName, rejectionReason } = subscription;
  const close = () => setDialog(null);

  return (
    <>
      <PageHeader title={customerName ?? t('desk.deletedAccount')}>
        <BackToList />
        {holderName && (
          <Button
            variant="default"
            leftSection={<Icon path={mdiPencilOutline} />}
            onClick={() => setDialog('correct')}
          >
            {t('subscriptions.correct.title')}
          </Button>
        )}
        {status === 'confirmed' && (
          <Button variant="default" c="danger" onClick={() => setDialog('end')}>
            {t('subscriptions.end.action')}
          </Button>
        )}
      </PageHeader>
      <Stack gap="lg">
        <Facts subscription={subscription} />
        {status === 'confirmed' || status === 'ended' ? (
          <Grid gap="lg">
            <Grid.Col span={{ base: 12, md: 7, lg: 8 }}>
              <CalendarCard subscription={subscription} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 5, lg: 4 }}>
              <CreditCard subscription={subscription} />
            </Grid.Col>
          </Grid>
        ) : (
          <Card>
            <EmptyState
              illustration="subscriptions"
              title={t(`subscriptions.unconfirmed.${status}`)}
              body={
                rejectionReason
                  ? t('subscriptions.unconfirmed.reason', subscription)
                  : t('subscriptions.unconfirmed.body')
              }
            />
          </Card>
        )}
      </Stack>
      {dialog === 'correct' && <CorrectDialog subscription={subscription} onClose={close} />}
      {dialog === 'end' && (
        <ConfirmDialog
          danger
          title={t('subscriptions.end.title')}
          confirmLabel={t('subscriptions.end.action')}
          onConfirm={() => thenRefresh(api.subscribers.end(subscription))}
          onClose={close}
        >
          {t('subscriptions.end.body', subscription)}
        </ConfirmDialog>
      )}
    </>
  );
}

function Facts({ subscription }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { spotLabel, status, number, holderName, holderEmail, holderPhone, customerName } =
    subscription;
  const facts = [
    ['fields.spot', spotLabel],
    ['dates', formats.season(subscription)],
    ['fields.number', number],
    ['fields.email', holderEmail],
    ['fields.phone', holderPhone],
    [
      'app.title',
      customerName && !holderEmail && t(`subscriptions.app.${holderName ? 'without' : 'with'}`),
    ],
    ['statusTitle', <StatusTag key={status} status={status} />],
  ];
  return (
    <Card>
      <Group component="dl" m={0} gap="12px 40px" align="start">
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <Text component="dt" size="sm" c="mute">
                {t(`subscriptions.${name}`)}
              </Text>
              <Text component="dd" fw={700} lh="26px" style={{ overflowWrap: 'anywhere' }}>
                {value}
              </Text>
            </div>
          ))}
      </Group>
    </Card>
  );
}
