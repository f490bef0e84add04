import {
  followRows,
  isInOrder,
  layoutRows,
  numbersFrom,
  periodsUndercut,
  pricePeriodField,
  rowOrigins,
  rowPriceIn,
} from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSendForm, useToast } from '../../ui';
import { priceText, soleCents, typedPriceField } from './typedPrices';
import { usePeriodCalls } from './usePrices';

const { rowPricesCents: _, ...fields } = pricePeriodField.shape;
const schema = z
  .object({
    ...fields,
    prices: z.array(typedPriceField).refine((prices) => prices.some(Boolean), {
      path: [0],
      params: { text: 'prices.period.noPrice' },
    }),
  })
  .refine(...isInOrder('from', 'to'));

const NEW_PERIOD = { name: '', from: '', to: '', weekendsOnly: false };

/** The form has a price for each row with spots; a period, for each row number, walkways too. */
function byRowNumber(rows, prices) {
  const priced = new Map(rows.map(({ row }, index) => [row, prices[index]]));
  return numbersFrom(1, rows.at(-1).row).map((row) => priced.get(row) ?? null);
}

/** The form of a `period`, or without one, of a new period that starts from the base prices. */
export function usePeriodForm({ period, periods, spots, onSaved }) {
  const { t } = useTranslation();
  const toast = useToast();
  const calls = usePeriodCalls();
  // The form keeps the rows that it opened with. If a colleague moves them, the prices follow.
  const [spotsAtOpening] = useState(spots);
  const [rows] = useState(() => layoutRows(spots));
  const initialCents = rows.map(period ? ({ row }) => period.rowPricesCents[row - 1] : soleCents);

  // A save can go through unanswered, and the next try must not clash with it.
  const savedAlready = (next) =>
    periods.find(
      (each) =>
        Object.keys(NEW_PERIOD).every((field) => each[field] === next[field]) &&
        rows.every((row) => rowPriceIn(each, row) === rowPriceIn(next, row)),
    );

  const form = useSendForm({
    schema,
    initialValues: { ...(period ?? NEW_PERIOD), prices: initialCents.map(priceText) },
    send({ prices, ...details }) {
      const origins = rowOrigins(spotsAtOpening, spots);
      const next = { ...details, rowPricesCents: followRows(byRowNumber(rows, prices), origins) };
      const saved = period ?? savedAlready(next);
      return saved ? calls.replace(saved, next) : calls.add(next);
    },
    onSent(saved) {
      toast.done(t('prices.period.saved', { name: saved.name }));
      onSaved(saved);
    },
  });

  const cents = form.values.prices.map((typed) => typedPriceField.safeParse(typed).data);
  const asTyped = { ...form.values, rowPricesCents: byRowNumber(rows, cents) };
  const others = periods.filter(({ id }) => id !== period?.id);
  const undercut = asTyped.weekendsOnly ? periodsUndercut(asTyped, others, rows) : [];

  function matchWeekdays() {
    const dearest = (row) =>
      Math.max(...[asTyped, ...undercut].map((each) => rowPriceIn(each, row)));
    form.setFieldValue('prices', rows.map(dearest).map(priceText));
  }

  return { ...form, rows, undercut, matchWeekdays };
}
