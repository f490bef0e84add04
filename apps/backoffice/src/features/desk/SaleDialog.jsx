import { useDeskWords } from '@battigia/app-kit';
import {
  LIMITS,
  addDays,
  bookableRange,
  clampDate,
  dateField,
  stayOf,
  sumCents,
} from '@battigia/rules';
import { Button, Fieldset, Group, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { DateField, Notice, SendButton, useToast } from '../../ui';
import { DeskProblem } from './DeskProblem';
import { PlanDialog } from './PlanDialog';
import { useDeskSale } from './useDeskSale';

const named = (spots) => ({
  count: spots.length,
  spots: spots.map(({ label }) => label).join(', '),
});

/** `wanted` is `{ from, to, spotIds? }`, and `onSold` gets the new bookings. */
export function SaleDialog({ wanted, onSold, onClose }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const toast = useToast();
  const sale = useDeskSale(wanted, ({ bookings, customerName: name, paidWith, totalCents }) => {
    const spots = stayOf(bookings).spotLabels.join(', ');
    toast.done(t(`deskSale.sold.${paidWith}`, { spots, name, amount: money(totalCents) }));
    onClose();
    onSold?.(bookings);
  });

  function close() {
    if (sale.isSent) toast.warn(t('deskSale.unanswered.left'));
    onClose();
  }

  return (
    <PlanDialog
      title={t('desk.sale.title')}
      plan={sale.plan}
      chosenIds={sale.spots.map(({ id }) => id)}
      onPick={sale.toggleSpot}
      onClose={close}
    >
      <Stack>
        <Fields form={sale.form} disabled={sale.isSent} />
        <Total {...sale} />
        {sale.selling.isUnanswered ? <Unanswered {...sale.selling} /> : <Payment {...sale} />}
      </Stack>
    </PlanDialog>
  );
}

function Fields({ form, disabled }) {
  const { t } = useTranslation();
  const { first, last } = bookableRange(useWorkplace()) ?? {};
  const lastAfter = (date) => clampDate(addDays(date, LIMITS.datesPerOrder - 1), first, last);
  const from = dateField.safeParse(form.values.from).data;

  // A stay of one day stays one day long when its first day changes.
  form.watch('from', ({ previousValue, value }) => {
    if (form.getValues().to === previousValue) form.setFieldValue('to', value);
    else if (dateField.safeParse(value).success) form.validateField('to');
  });

  const text = (name, label, maxLength) => ({
    label: t(`deskSale.${label}`),
    autoComplete: 'off',
    maxLength,
    ...form.getInputProps(name),
  });
  return (
    <Fieldset variant="unstyled" disabled={disabled} mb="auto">
      <SimpleGrid type="container" cols={{ base: 1, '600px': 2 }} spacing="md">
        <Group grow gap="sm" align="flex-start">
          <DateField
            label={t('desk.sale.from')}
            min={first}
            max={last}
            {...form.getInputProps('from')}
          />
          <DateField
            label={t('desk.sale.to')}
            min={from}
            max={from && lastAfter(from)}
            {...form.getInputProps('to')}
          />
        </Group>
        <TextInput data-autofocus {...text('customerName', 'name', LIMITS.textLength)} />
        <TextInput type="tel" {...text('customerPhone', 'phone', LIMITS.phoneLength)} />
        <TextInput {...text('note', 'note', LIMITS.noteLength)} />
      </SimpleGrid>
    </Fieldset>
  );
}

function Total({ spots, dates, isReady }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const limit = LIMITS.spotsPerOrder;
  return (
    <Group role="status" justify="space-between" wrap="nowrap" bg="bg" bdrs="md" p="md">
      <div>
        <Text fw={700}>
          {spots.length > 0 ? t('deskSale.spots', named(spots)) : t('desk.pickSpot')}
        </Text>
        <Text size="sm" c="mute">
          {isReady && `${t('desk.days', { count: dates.length })} · `}
          {t('desk.sale.spotLimit', { limit })}
        </Text>
      </div>
      <Text size="xl" fw={700}>
        {isReady ? money(sumCents(spots.map((spot) => spot.priceCents))) : '–'}
      </Text>
    </Group>
  );
}

function Payment({ dates, gone, selling, isReady, pay }) {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const paying = (way) => ({
    disabled: !isReady || selling.isPending,
    loading: selling.isPending && selling.paidWith === way,
    onClick: () => pay(way),
    children: t(`deskSale.pay.${way}`),
  });
  return (
    <Stack gap="sm">
      {gone.length > 0 ? (
        <Notice tone="danger" title={t('desk.sale.taken', named(gone))}>
          {t('desk.sale.takenAdvice')}
        </Notice>
      ) : (
        <DeskProblem error={selling.refusal} />
      )}
      <Group grow gap="sm">
        <SendButton variant="main" size="lg" {...paying('cash')} />
        <SendButton variant="main" size="lg" {...paying('card')} />
      </Group>
      <SendButton variant="outline" {...paying('later')} />
      {dates.includes(today) && (
        <Text size="sm" c="mute" ta="center">
          {t('deskSale.checksIn')}
        </Text>
      )}
    </Stack>
  );
}

function Unanswered({ askAgain }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="sun" title={t('deskSale.unanswered.title')}>
        {t('deskSale.unanswered.body')}
      </Notice>
      <Button variant="main" size="lg" autoFocus onClick={askAgain}>
        {t('deskSale.unanswered.action')}
      </Button>
    </>
  );
}
