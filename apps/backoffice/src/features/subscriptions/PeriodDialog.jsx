import { dateField, periodChoices } from '@battigia/rules';
import { SimpleGrid, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { DateField, Dialog, DialogActions, SendButton } from '../../ui';

export function PeriodDialog({ days, onChange, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const limits = { min: days.find((day) => !day.lockReason)?.date, max: days.at(-1).date };
  const [first, setFirst] = useState(limits.min);
  const [last, setLast] = useState('');
  const change = useMutation({ mutationFn: (wanted) => onChange(wanted), onSuccess: onClose });

  const isPeriod =
    [first, last].every((date) => dateField.safeParse(date).success) && first <= last;
  const { toRelease, toTakeBack, lockedCount, creditCents } = periodChoices(isPeriod ? days : [], {
    first,
    last,
  });
  const summary = [
    toRelease.length + toTakeBack.length + lockedCount === 0 && t('subscriptions.period.hint'),
    creditCents > 0 && t('subscriptions.period.earns', { amount: money(creditCents) }),
    lockedCount > 0 && t('subscriptions.period.locked', { count: lockedCount }),
  ];

  return (
    <Dialog title={t('subscriptions.period.title')} onClose={onClose}>
      <Stack>
        <SimpleGrid cols={2}>
          <DateField
            data-autofocus
            label={t('subscriptions.fields.from')}
            {...limits}
            value={first}
            onChange={setFirst}
          />
          <DateField
            label={t('subscriptions.fields.to')}
            {...limits}
            value={last}
            onChange={setLast}
          />
        </SimpleGrid>
        <Text role="status" c="mute">
          {summary.filter(Boolean).join(' ')}
        </Text>
        <DialogActions onCancel={onClose}>
          {toTakeBack.length > 0 && (
            <SendButton
              variant="light"
              disabled={change.isPending}
              onClick={() => change.mutate({ dates: toTakeBack, released: false })}
            >
              {t('subscriptions.period.takeBack', { count: toTakeBack.length })}
            </SendButton>
          )}
          <SendButton
            disabled={toRelease.length === 0}
            loading={change.isPending}
            onClick={() => change.mutate({ dates: toRelease, released: true })}
          >
            {t('subscriptions.period.release', { count: toRelease.length })}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
