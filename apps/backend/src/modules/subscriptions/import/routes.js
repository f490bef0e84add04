import { LIMITS } from '@battigia/rules';
import { csvLanguageOf, csvQuery, sendCsv } from '../../../http/csv.js';
import { languageOf } from '../../../http/request-language.js';
import { idParams } from '../../../http/shapes.js';
import { readUpload } from '../../../http/upload.js';
import { importSubscribers, previewImport } from './import-subscribers.js';
import { readTables } from './read-tables.js';
import { importOutcome, importQuery } from './shapes.js';

const IMPORT = '/establishments/:establishmentId/subscriptions/import';

const TEMPLATE = {
  name: 'subscribers',
  columns: ['name', 'email', 'spot', 'from', 'to', 'number', 'phone'],
  batches: [],
};

export async function importRoutes(app, { services }) {
  const config = { audience: 'manager' };
  const params = idParams('establishmentId');

  app.post(IMPORT, {
    config,
    schema: {
      summary:
        'Import subscribers from a CSV or xlsx in the multipart field `file`; safe to repeat',
      params,
      querystring: importQuery,
      response: { 200: importOutcome },
    },
    async handler(request) {
      const { dryRun, ...choice } = request.query;
      const tables = await readTables(await readUpload(request, LIMITS.sheetBytes));
      const action = dryRun ? previewImport : importSubscribers;
      return action(services, request.staff, tables, { ...choice, language: languageOf(request) });
    },
  });

  app.get(`${IMPORT}/template.csv`, {
    config,
    schema: { summary: 'Fetch an empty sheet of subscribers', params, querystring: csvQuery },
    handler: (request, reply) => sendCsv(reply, { ...TEMPLATE, language: csvLanguageOf(request) }),
  });
}
