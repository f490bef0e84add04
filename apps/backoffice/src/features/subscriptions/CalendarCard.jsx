import { queryKeys } from '@battigia/api';
import { applyDayChanges } from '@battigia/rules';
import { Button } from '@mantine/core';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useApi } from '../../session';
import { Card, Notice, QueryView, useToast } from '../../ui';
import { PeriodDialog } from './PeriodDialog';
import { SeasonMonths } from './SeasonMonths';
import { useThenRefresh } from './useSubscribers';

export function CalendarCard({ subscription }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const api = useApi();
  const toast = useToast();
  const thenRefresh = useThenRefresh();
  const [isChoosingPeriod, setChoosingPeriod] = useState(false);
  const key = queryKeys.subscriber(subscription, 'days');
  const query = useQuery({ queryKey: key, queryFn: () => api.subscribers.days(subscription) });

  // Changes show at once, and are sent one after the other in the order of the clicks.
  const change = useMutation({
    mutationKey: key,
    scope: { id: subscription.id },
    mutationFn: (wanted) => thenRefresh(api.subscribers.release(subscription, wanted)),
    onSuccess(_, { dates, released }) {
      const text = t(`subscriptions.calendar.${released ? 'released' : 'takenBack'}`, {
        dates: formats.dates(dates),
      });
      toast.done(text, { onUndo: () => change.mutate({ dates, released: !released }) });
    },
    onError: (error) => toast.failed(error, { context: 'subscriber' }),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: key, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const days = applyDayChanges(query.data?.days ?? [], unsaved);
  const canChange = days.some((day) => !day.lockReason);

  const periodButton = (
    <Button variant="light" flex="none" onClick={() => setChoosingPeriod(true)}>
      {t('subscriptions.period.title')}
    </Button>
  );

  return (
    <Card
      title={t('subscriptions.calendar.title')}
      note={canChange && t('subscriptions.calendar.hint')}
      aside={canChange && periodButton}
    >
      <QueryView query={query}>
        {() => <SeasonMonths subscription={subscription} days={days} onChange={change.mutate} />}
      </QueryView>
      {canChange && !subscription.soldOnline && (
        <Notice tone="sun" mt="lg">
          {t('subscriptions.calendar.deskOnly', subscription)}
        </Notice>
      )}
      {isChoosingPeriod && (
        <PeriodDialog
          days={query.data.days}
          onChange={change.mutateAsync}
          onClose={() => setChoosingPeriod(false)}
        />
      )}
    </Card>
  );
}
