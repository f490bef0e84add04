import { useFreeSpots, useSell } from '@battigia/app-kit';
import {
  LIMITS,
  dateField,
  datesFrom,
  daysBetween,
  deskCustomerField,
  isInOrder,
  saleTerms,
} from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWorkplace } from '../../session';
import { useSendForm } from '../../ui';

const customerField = deskCustomerField.omit({ paidWith: true });

function stayField({ today, seasonStart, seasonEnd }) {
  const day = dateField
    .refine((date) => date >= today, { params: { text: 'errors.dates_passed' } })
    .refine((date) => date >= seasonStart && date <= seasonEnd, {
      params: { text: 'errors.outside_season' },
    });
  return z
    .object({ from: day, to: day })
    .refine(...isInOrder('from', 'to'))
    .refine(({ from, to }) => daysBetween(from, to) < LIMITS.datesPerOrder, {
      path: ['to'],
      params: { text: 'desk.sale.tooLong', limit: LIMITS.datesPerOrder },
      when: ({ issues }) => issues.length === 0,
    });
}

/** A sale being put together, starting from the `wanted` dates and spots. */
export function useDeskSale(wanted, onSold) {
  const { t } = useTranslation();
  const establishment = useWorkplace();
  const selling = useSell(onSold);
  const [spotIds, setSpotIds] = useState(wanted.spotIds ?? []);
  const stay = stayField(establishment);
  const form = useSendForm({
    schema: stay.and(customerField),
    initialValues: {
      from: wanted.from,
      to: wanted.to,
      customerName: '',
      customerPhone: '',
      note: '',
    },
    messages: { customerName: t('deskSale.nameMissing') },
    validateInputOnBlur: ['from', 'to'],
  });

  const range = stay.safeParse(form.values).data;
  const dates = datesFrom((range ?? wanted).from, (range ?? wanted).to);
  const plan = useFreeSpots(dates);
  const spots = plan.data?.spots.filter(({ id }) => spotIds.includes(id)) ?? [];
  const isPriced = Boolean(range && plan.data) && !plan.isPlaceholderData;
  const { isSent } = selling;
  const gone = isPriced && !isSent ? spots.filter(({ state }) => state !== 'free') : [];

  function toggleSpot({ id }) {
    if (isSent) return;
    selling.forgetRefusal();
    const others = spots
      .filter((spot) => spot.id !== id && !gone.includes(spot))
      .map((spot) => spot.id);
    setSpotIds(spotIds.includes(id) ? others : [...others, id].slice(0, LIMITS.spotsPerOrder));
  }

  const pay = (paidWith) =>
    form.onValid((values) =>
      selling.sell({
        ...customerField.parse(values),
        ...saleTerms({ spots, dates, paidWith }, establishment.today),
      }),
    )();

  const isReady = isPriced && spots.length > 0 && gone.length === 0;
  return { form, plan, dates, spots, gone, selling, isSent, isReady, toggleSpot, pay };
}
