import { LIMITS, dateField, lineField } from '@battigia/rules';
import { z } from 'zod';
import { cents, date, pageOf, pageQuery } from '../../http/shapes.js';
import { establishmentSummary } from '../establishments/shapes.js';
import { cursorField } from './cursor.js';
import { searchEstablishments } from './search-establishments.js';

const listing = establishmentSummary.omit({ address: true, timeZone: true }).extend({
  seasonStart: date,
  seasonEnd: date,
  priceFromCents: cents.nullable(),
  freeSpots: z.int32(),
});

export async function searchRoutes(app, { services }) {
  app.get('/establishments', {
    config: { audience: 'user' },
    schema: {
      summary: 'Find establishments by name and town; with a date, those with a free spot',
      querystring: pageQuery.extend({
        q: lineField(LIMITS.textLength, { minLength: 0 }).default(''),
        date: dateField.optional(),
        cursor: cursorField.optional(),
      }),
      response: { 200: pageOf(listing).extend({ nextFreeDate: date.nullable() }) },
    },
    handler: ({ query }) => searchEstablishments(services, query),
  });
}
