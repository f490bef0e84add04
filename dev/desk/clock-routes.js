import { DEFAULT_TIME_ZONE } from '@battigia/rules';
import { DateTime } from 'luxon';
import { z } from 'zod';

// A time without an offset is read by the clocks of the demo's beaches.
const instantField = z.iso
  .datetime({ offset: true, local: true, error: 'must be an instant such as 2027-07-13T08:00:00Z' })
  .transform((text) => DateTime.fromISO(text, { zone: DEFAULT_TIME_ZONE }))
  .refine(({ year }) => year >= 2000 && year < 2200, 'must be between the years 2000 and 2199');

export async function clockRoutes(desk, { clock }) {
  const readClock = () => ({ now: clock.now(), timeZone: DEFAULT_TIME_ZONE });

  desk.get('/clock', readClock);

  desk.post('/clock', { schema: { body: z.object({ now: instantField }) } }, ({ body }) => {
    clock.set(body.now.toJSDate());
    return readClock();
  });
}
