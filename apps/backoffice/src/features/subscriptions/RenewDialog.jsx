import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../locales';
import { useApi, useWorkplace } from '../../session';
import {
  Dialog,
  DialogActions,
  EmptyState,
  Problem,
  QueryView,
  SendButton,
  useToast,
} from '../../ui';
import { useRenewable, useThenRefresh } from './useSubscribers';

export function RenewDialog({ onClose }) {
  const { t } = useTranslation();
  const { id, role } = useWorkplace();
  const toSeason = role === 'owner' && (
    <Button component={Link} to={`/${id}/establishment`}>
      {t('subscriptions.renew.setSeason')}
    </Button>
  );
  const empty = (
    <EmptyState
      order={3}
      illustration="subscriptions"
      title={t('subscriptions.renew.none.title')}
      body={t('subscriptions.renew.none.body')}
      action={toSeason}
    />
  );

  return (
    <Dialog title={t('subscriptions.renew.title')} size={560} onClose={onClose}>
      <QueryView query={useRenewable()} empty={empty}>
        {({ items }) => <Renewal items={items} onClose={onClose} />}
      </QueryView>
    </Dialog>
  );
}

function Renewal({ items, onClose }) {
  const { t } = useTranslation();
  const establishment = useWorkplace();
  const api = useApi();
  const thenRefresh = useThenRefresh();
  const toast = useToast();
  const formats = useFormats();
  const leftOut = useSet();
  const ids = items.map(({ id }) => id);
  const chosen = ids.filter((id) => !leftOut.has(id));
  const choose = (some) => (event) =>
    some.forEach((id) => (event.target.checked ? leftOut.delete(id) : leftOut.add(id)));

  async function renewChosen() {
    const { renewed } = await api.subscribers.renew(establishment.id, chosen);
    toast.done(t('subscriptions.renew.done', { count: renewed }));
    onClose();
  }
  const renew = useMutation({ mutationFn: () => thenRefresh(renewChosen()) });

  return (
    <Stack>
      <Text>{t('subscriptions.renew.body')}</Text>
      <Checkbox
        px="lg"
        fw={600}
        label={t('subscriptions.renew.everyone')}
        checked={leftOut.size === 0}
        indeterminate={leftOut.size > 0 && chosen.length > 0}
        onChange={choose(ids)}
      />
      <Stack p="lg" bg="bg" bdrs="md" mah="40vh" style={{ overflowY: 'auto' }}>
        {items.map((item) => (
          <Checkbox
            key={item.id}
            label={`${item.spotLabel} · ${item.customerName}`}
            description={formats.season(item)}
            checked={!leftOut.has(item.id)}
            onChange={choose([item.id])}
          />
        ))}
      </Stack>
      <Problem error={renew.error} />
      <DialogActions onCancel={onClose}>
        <SendButton
          disabled={chosen.length === 0}
          loading={renew.isPending}
          onClick={() => renew.mutate()}
        >
          {t('subscriptions.renew.action', { count: chosen.length })}
        </SendButton>
      </DialogActions>
    </Stack>
  );
}
