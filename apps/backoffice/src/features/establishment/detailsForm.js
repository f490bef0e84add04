import { isInOrder, readPosition } from '@battigia/rules';
import { z } from 'zod';

const typedPosition = z.string().transform((typed, context) => {
  const { problem, ...position } = readPosition(typed);
  if (problem)
    context.addIssue({ code: 'custom', params: { text: `establishment.position.${problem}` } });
  return position;
});

/** The server's rules for an establishment, with one typed `position` for `lat` and `lng`. */
export function withTypedPosition({ shape: { lat, lng, ...fields } }) {
  return z
    .object({
      name: fields.name,
      address: fields.address,
      town: fields.town,
      position: typedPosition,
      ...fields,
    })
    .refine(...isInOrder('seasonStart', 'seasonEnd'))
    .transform(({ position, ...details }) => ({ ...details, ...position }));
}
