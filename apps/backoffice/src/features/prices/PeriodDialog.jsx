import { Button, Checkbox, Divider, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { DateField, Dialog, DialogActions, Notice, Problem, SendButton, useToast } from '../../ui';
import { PeriodSuggestions } from './PeriodSuggestions';
import { RowPriceFields } from './RowPriceFields';
import { usePeriodForm } from './usePeriodForm';
import { usePeriodCalls } from './usePrices';

export function PeriodDialog({ period, periods, spots, onSaved, onClose }) {
  const { t } = useTranslation();
  const { dateRange } = useFormats();
  const form = usePeriodForm({ period, periods, spots, onSaved });
  const clash = form.problem?.details?.clash;
  const field = (name, options) => ({
    label: t(`prices.period.${name}`),
    ...form.getInputProps(name, options),
  });

  return (
    <Dialog
      size={620}
      title={period?.name ?? t('prices.addPeriod')}
      closeOnClickOutside={!form.isDirty()}
      onClose={onClose}
    >
      <Stack component="form" gap="lg" {...form.formProps}>
        {!period && <PeriodSuggestions form={form} periods={periods} />}
        <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
          <TextInput data-autofocus autoComplete="off" {...field('name')} />
          <DateField {...field('from')} />
          <DateField min={form.values.from} {...field('to')} />
        </SimpleGrid>
        <Checkbox
          description={t('prices.period.weekendsHint')}
          {...field('weekendsOnly', { type: 'checkbox' })}
        />
        <Divider color="line" />
        <RowPriceFields form={form} rows={form.rows} hint={t('prices.period.blank')} />
        {form.undercut.length > 0 && <Undercut form={form} />}
        <Problem
          error={form.problem}
          values={clash && { context: 'dated', dates: dateRange(clash.from, clash.to) }}
        />
        <Group justify={period ? 'space-between' : 'flex-end'} align="flex-end">
          {period && <RemoveButton period={period} onRemoved={onClose} />}
          <DialogActions onCancel={onClose}>
            <SendButton type="submit" loading={form.isSending}>
              {t('common.save')}
            </SendButton>
          </DialogActions>
        </Group>
      </Stack>
    </Dialog>
  );
}

function Undercut({ form }) {
  const { t } = useTranslation();
  return (
    <Notice tone="sun">
      <Group justify="space-between" wrap="nowrap">
        {t('prices.period.undercut', { names: form.undercut.map((period) => period.name) })}
        <Button variant="default" flex="none" onClick={form.matchWeekdays}>
          {t('prices.period.match')}
        </Button>
      </Group>
    </Notice>
  );
}

function RemoveButton({ period, onRemoved }) {
  const { t } = useTranslation();
  const toast = useToast();
  const calls = usePeriodCalls();
  const onUndo = () => calls.add(period).catch(toast.failed);
  const removal = useMutation({
    mutationFn: () => calls.remove(period),
    onError: (error) => toast.failed(error),
    onSuccess() {
      toast.done(t('prices.period.removed', { name: period.name }), { onUndo });
      onRemoved();
    },
  });
  return (
    <SendButton
      variant="subtle"
      color="danger"
      loading={removal.isPending}
      onClick={() => removal.mutate()}
    >
      {t('prices.period.remove')}
    </SendButton>
  );
}
