import { z } from 'zod';
import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { spotLabelField } from './establishment-fields.js';
import {
  dateField,
  displayNameField,
  emailField,
  isInOrder,
  lineField,
  optional,
  phoneField,
} from './fields.js';

const numberField = optional(lineField(LIMITS.subscriptionNumberLength));

/** What staff enter about a subscriber. */
export const subscriptionHolderField = z.object({
  holderName: displayNameField,
  holderEmail: optional(emailField),
  holderPhone: optional(phoneField),
  number: numberField,
});

export const subscriptionRequestField = z
  .object({
    spotLabel: spotLabelField,
    number: numberField,
    seasonStart: dateField,
    seasonEnd: dateField,
  })
  .refine(...isInOrder('seasonStart', 'seasonEnd'))
  .refine(
    ({ seasonStart, seasonEnd }) => daysBetween(seasonStart, seasonEnd) < LIMITS.subscriptionDays,
    {
      path: ['seasonEnd'],
      error: `must be within ${LIMITS.subscriptionDays} days of the first day`,
    },
  );
