import { queryKeys } from '@battigia/api';
import { subscriptionRequestField } from '@battigia/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useToast } from '../../ui';
import { useSendRequest } from './useSubscriptions';

const resolver = zodResolver(subscriptionRequestField);

const DATES = ['seasonStart', 'seasonEnd'];

const valuesOf = ({ spotLabel = '', number, seasonStart, seasonEnd } = {}) => ({
  spotLabel,
  number: number ?? '',
  seasonStart,
  seasonEnd,
});

function fieldsAtFault({ code, details }, request) {
  if (code === 'unknown_spot') return ['spotLabel'];
  if (code === 'dates_passed') return ['seasonEnd'];
  if (code !== 'outside_season') return [];
  const isOutside = (date) => date < details.seasonStart || date > details.seasonEnd;
  return DATES.filter((field) => isOutside(request[field]));
}

/** The form of a new request, or of one that corrects `original`. */
export function useRequestForm(original) {
  const { t } = useTranslation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const formats = useFormats();
  const sending = useSendRequest(original?.id);
  const [establishmentId, setEstablishmentId] = useState(original?.establishmentId);
  const form = useForm({ resolver, defaultValues: valuesOf(original) });

  function pickBeach({ id, seasonStart, seasonEnd }) {
    if (id === establishmentId) return;
    const { spotLabel, number } = form.getValues();
    setEstablishmentId(id);
    form.reset(valuesOf({ seasonStart, seasonEnd }));
    form.setValue('spotLabel', spotLabel, { shouldDirty: true });
    form.setValue('number', number, { shouldDirty: true });
  }

  function explain(error, request) {
    const { code, details } = error;
    const words = {
      label: details.spotLabel,
      season: details.seasonStart && formats.season(details),
    };
    for (const field of fieldsAtFault(error, request)) {
      const message = t(`subscriptions.form.refused.${code}`, words);
      form.setError(field, { type: 'server', message }, { shouldFocus: true });
    }
    // The pickers offer only the season, so the beach must have changed it meanwhile.
    if (code === 'outside_season') {
      queryClient.invalidateQueries({ queryKey: queryKeys.establishment(establishmentId) });
    }
  }

  const send = (values) =>
    sending.mutate(
      { ...values, establishmentId },
      { onSuccess: () => toast(t('subscriptions.form.sent')), onError: explain },
    );

  const { error, variables } = sending;
  return {
    establishmentId,
    control: form.control,
    pickBeach,
    pickSpot: ({ label }) =>
      form.setValue('spotLabel', label, { shouldDirty: true, shouldValidate: true }),
    submit: form.handleSubmit(send),
    isDirty: form.formState.isDirty,
    hasDateError: DATES.some((field) => field in form.formState.errors),
    isSending: sending.isPending,
    isSent: sending.isSuccess,
    problem: error && fieldsAtFault(error, variables).length === 0 ? error : null,
  };
}
