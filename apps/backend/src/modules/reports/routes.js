import { LIMITS, dateField, isInOrder } from '@battigia/rules';
import { csvLanguageOf, csvQuery, sendCsv } from '../../http/csv.js';
import { idParams, rangeQuery } from '../../http/shapes.js';
import { translator } from '../../locales/index.js';
import { EXPORTS } from './exports.js';
import { readCreditStanding } from './read-credit.js';
import { readOpenRefunds } from './read-open-refunds.js';
import { readTakings } from './read-takings.js';
import { balances, takings } from './shapes.js';

const exportQuery = csvQuery
  .extend({ from: dateField, to: dateField })
  .refine(...isInOrder('from', 'to'));

export async function reportRoutes(app, { services }) {
  const config = { audience: 'manager' };
  const params = idParams('establishmentId');

  app.get('/establishments/:establishmentId/takings', {
    config,
    schema: {
      summary: 'Read the takings, credit and occupancy of each day in a range',
      params,
      querystring: rangeQuery(LIMITS.calendarDays),
      response: { 200: takings },
    },
    handler: ({ staff, query }) => readTakings(services, staff, query),
  });

  app.get('/establishments/:establishmentId/balances', {
    config,
    schema: {
      summary: 'Read the credit and the refunds that are outstanding now',
      params,
      response: { 200: balances },
    },
    handler: async ({ staff }) => ({
      credit: await readCreditStanding(services, staff.establishmentId),
      refunds: await readOpenRefunds(services, staff.establishmentId),
    }),
  });

  for (const [name, { summary, columns, readBatches }] of Object.entries(EXPORTS)) {
    app.get(`/establishments/:establishmentId/${name}.csv`, {
      config,
      schema: { summary, params, querystring: exportQuery },
      handler(request, reply) {
        const range = { from: request.query.from, to: request.query.to };
        const language = csvLanguageOf(request);
        const words = translator(language)('sheets', { returnObjects: true });
        const batches = readBatches(services, request.staff.establishmentId, range, words);
        return sendCsv(reply, { language, name, range, columns, batches });
      },
    });
  }
}
