import { z } from 'zod';
import { daysBetween } from './dates.js';
import { spotLabelField } from './establishment-fields.js';
import { dateField, lineField } from './fields.js';
import { LIMITS } from './limits.js';

export const subscriptionRequestField = z
  .object({
    spotLabel: spotLabelField,
    number: lineField(LIMITS.subscriptionNumberLength, { minLength: 0 }).nullish(),
    seasonStart: dateField,
    seasonEnd: dateField,
  })
  .refine(({ seasonStart, seasonEnd }) => seasonStart <= seasonEnd, {
    path: ['seasonEnd'],
    error: 'must not be before the first day',
  })
  .refine(
    ({ seasonStart, seasonEnd }) => daysBetween(seasonStart, seasonEnd) < LIMITS.subscriptionDays,
    {
      path: ['seasonEnd'],
      error: `must be within ${LIMITS.subscriptionDays} days of the first day`,
    },
  );
