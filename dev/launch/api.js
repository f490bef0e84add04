import { ensureDatabase } from '../databases.js';
import { seedDemo } from '../demo/index.js';
import { reservePort } from '../ports.js';
import { restoreGateway } from '../restore-gateway.js';
import { startStack } from '../stack.js';
import { createLogStream } from './logs.js';
import { databaseProblem, portProblem } from './problems.js';

export async function checkPort(setting, port, host = '127.0.0.1') {
  const reservation = await reservePort(port, host).catch((error) => {
    throw portProblem(error, setting);
  });
  await reservation.release();
}

export async function prepareDemo(parts) {
  await seedDemo(parts);
  await restoreGateway(parts);
}

/** The API, the stand-ins and the desk, on a database that holds the demo data. */
export async function startDevApi({ databaseUrl, host, port, deskPort }, settings) {
  await checkPort('PORT', port, host);
  await checkPort('DESK_PORT', deskPort);
  await ensureDatabase(databaseUrl).catch((error) => {
    throw databaseProblem(error, databaseUrl);
  });
  const logStream = createLogStream();
  return startStack({
    databaseUrl,
    host,
    port,
    deskPort,
    settings,
    logStream,
    prepare: prepareDemo,
  });
}
