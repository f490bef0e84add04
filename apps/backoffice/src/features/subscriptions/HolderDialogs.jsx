import { subscriptionHolderField, subscriptionRequestField } from '@battigia/rules';
import { SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useApi, useWorkplace } from '../../session';
import {
  DateField,
  Dialog,
  DialogActions,
  Problem,
  SendButton,
  useSendForm,
  useToast,
} from '../../ui';
import { useThenRefresh } from './useSubscribers';

const holderValues = (subscription = {}) =>
  Object.fromEntries(
    Object.keys(subscriptionHolderField.shape).map((field) => [field, subscription[field] ?? '']),
  );

function entrySchema({ seasonStart, seasonEnd }, period) {
  const params = { text: 'subscriptions.add.outsideSeason', period };
  return subscriptionHolderField
    .and(subscriptionRequestField)
    .refine((entry) => entry.seasonStart >= seasonStart, { path: ['seasonStart'], params })
    .refine((entry) => entry.seasonEnd <= seasonEnd, { path: ['seasonEnd'], params });
}

function HolderDialog({ form, title, action, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} size={580} closeOnClickOutside={!form.isDirty()} onClose={onClose}>
      <Stack component="form" {...form.formProps}>
        <TextInput
          data-autofocus
          autoComplete="off"
          label={t('subscriptions.fields.name')}
          {...form.getInputProps('holderName')}
        />
        {children}
        <TextInput
          type="email"
          autoComplete="off"
          label={t('subscriptions.optional.email')}
          description={t('subscriptions.emailNote')}
          {...form.getInputProps('holderEmail')}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="tel"
            autoComplete="off"
            label={t('subscriptions.optional.phone')}
            {...form.getInputProps('holderPhone')}
          />
          <TextInput
            autoComplete="off"
            label={t('subscriptions.optional.number')}
            {...form.getInputProps('number')}
          />
        </SimpleGrid>
        {!children && (
          <Text size="sm" c="mute">
            {t('subscriptions.correct.note')}
          </Text>
        )}
        <Problem error={form.problem} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {action}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}

export function AddDialog({ onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const thenRefresh = useThenRefresh();
  const formats = useFormats();
  const { id, seasonStart, seasonEnd } = useWorkplace();
  const season = { seasonStart, seasonEnd };
  const form = useSendForm({
    schema: entrySchema(season, formats.season(season)),
    initialValues: { ...holderValues(), ...season, spotLabel: '' },
    refusals: {
      unknown_spot: 'spotLabel',
      spot_subscribed: 'spotLabel',
      dates_passed: 'seasonEnd',
    },
    send: (entry) => thenRefresh(api.subscribers.add(id, entry)),
    onSent(added) {
      toast.done(t('subscriptions.add.done', added));
      onClose();
    },
  });
  const limits = { min: seasonStart, max: seasonEnd };

  return (
    <HolderDialog
      form={form}
      title={t('subscriptions.add.title')}
      action={t('subscriptions.add.action')}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <TextInput
          autoComplete="off"
          autoCapitalize="characters"
          label={t('subscriptions.fields.spot')}
          {...form.getInputProps('spotLabel')}
        />
        <DateField
          label={t('subscriptions.fields.from')}
          {...limits}
          {...form.getInputProps('seasonStart')}
        />
        <DateField
          label={t('subscriptions.fields.to')}
          {...limits}
          {...form.getInputProps('seasonEnd')}
        />
      </SimpleGrid>
    </HolderDialog>
  );
}

export function CorrectDialog({ subscription, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const thenRefresh = useThenRefresh();
  const form = useSendForm({
    schema: subscriptionHolderField,
    initialValues: holderValues(subscription),
    send: (holder) => thenRefresh(api.subscribers.correct(subscription, holder)),
    onSent: onClose,
  });
  return (
    <HolderDialog
      form={form}
      title={t('subscriptions.correct.title')}
      action={t('common.save')}
      onClose={onClose}
    />
  );
}
