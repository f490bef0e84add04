import {
  LIMITS,
  dayPriceField,
  establishmentDetailsField,
  firstLayout,
  layoutSpotField,
} from '@battigia/rules';
import { useState } from 'react';
import { z } from 'zod';
import { typedAmount, useSendForm } from '../../ui';
import { withTypedPosition } from '../establishment/detailsForm';
import { useJoin } from './useJoin';

const detailsSchema = withTypedPosition(establishmentDetailsField);

const { row, col, loungers } = layoutSpotField.shape;

export const gridSchema = z
  .object({
    rows: row,
    columns: col.max(LIMITS.planColumns - 1),
    loungers,
    hasWalkway: z.boolean(),
  })
  .refine(({ rows, columns }) => rows * columns <= LIMITS.spotsPerEstablishment, {
    path: ['columns'],
    params: { text: 'join.grid.tooMany', limit: LIMITS.spotsPerEstablishment },
  });

export const rowPriceField = typedAmount(dayPriceField);
const blankOrPrice = z.preprocess((typed) => typed.trim() || null, rowPriceField.nullable());

const pricesSchema = (rows) =>
  z.object({
    prices: z.preprocess((all) => all.slice(0, rows), z.tuple([rowPriceField], blankOrPrice)),
  });

/** A row that was left blank costs what the row in front of it does. */
export const priceOfRow = (prices, number) => prices.slice(0, number).findLast(Boolean);

/** The forms of the three steps. Sending one moves on, and sending the last one joins. */
export function useJoinForms() {
  const join = useJoin();
  const [step, setStep] = useState(0);
  const [joinedId, setJoinedId] = useState(null);

  const details = useSendForm({
    schema: detailsSchema,
    initialValues: {
      name: '',
      address: '',
      town: '',
      position: '',
      seasonStart: '',
      seasonEnd: '',
    },
    send: () => setStep(1),
  });

  const grid = useSendForm({
    schema: gridSchema,
    initialValues: { rows: 6, columns: 12, loungers: 2, hasWalkway: true },
    send: () => setStep(2),
  });

  function pricedSpots(rowPrices) {
    return firstLayout(grid.values).map((spot) => ({
      ...spot,
      loungers: grid.values.loungers,
      dayPriceCents: priceOfRow(rowPrices, spot.row),
      soldOnline: true,
    }));
  }

  const pricing = useSendForm({
    schema: pricesSchema(grid.values.rows),
    initialValues: { prices: Array(LIMITS.planRows).fill('') },
    send: ({ prices }) => join(detailsSchema.parse(details.values), pricedSpots(prices)),
    onSent: (id) => setJoinedId(id),
  });

  return { step, goBack: () => setStep(step - 1), joinedId, details, grid, pricing };
}
