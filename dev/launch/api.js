import { ensureDatabase } from '../databases.js';
import { seedDemo } from '../demo/index.js';
import { reservePort } from '../ports.js';
import { restoreGateway } from '../restore-gateway.js';
import { startStack } from '../stack.js';
import { terminalLog } from './logs.js';
import { NOT_ALLOWED, databaseProblem, portProblem } from './problems.js';

/** Takes them all at once, so that two settings with the same port are found too. */
async function checkPorts({ host, port, deskPort, appPort, officePort }) {
  const wanted = [
    ['PORT', port, host],
    ['DESK_PORT', deskPort],
    ['APP_PORT', appPort, host],
    ['OFFICE_PORT', officePort, host],
  ];
  const reservations = [];
  for (const [setting, number, address = '127.0.0.1'] of wanted) {
    try {
      if (number) reservations.push(await reservePort(number, address));
    } catch (error) {
      throw portProblem(error, setting);
    }
  }
  await Promise.all(reservations.map((reservation) => reservation.release()));
}

export async function prepareDemo(parts) {
  await seedDemo(parts);
  await restoreGateway(parts);
}

/** The API, the stand-ins and the desk, on a database that holds the demo data. */
export async function startDevApi(options) {
  await checkPorts(options);
  await ensureDatabase(options.databaseUrl).catch((error) => {
    throw databaseProblem(error, options.databaseUrl);
  });
  return startStack({ ...options, logStream: terminalLog, prepare: prepareDemo }).catch((error) => {
    throw error.code === NOT_ALLOWED ? databaseProblem(error, options.databaseUrl) : error;
  });
}
