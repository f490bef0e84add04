import pg from 'pg';

/** Something that the developer can put right: one line says what, and one says how. */
export class StartProblem extends Error {
  constructor(problem, remedy) {
    super(`${problem}\n${remedy}`);
  }
}

export const NOT_ALLOWED = '42501';

const IS_MAC = process.platform === 'darwin';
const START_POSTGRESQL = IS_MAC
  ? 'brew services start postgresql'
  : 'sudo service postgresql start';
const AS_ADMINISTRATOR = IS_MAC ? '' : 'sudo -u postgres ';
const UNREACHABLE = /ECONNREFUSED|ENOENT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|timeout/;

export function databaseProblem(error, databaseUrl) {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const server = `${host.startsWith('/') ? 'localhost' : host}:${port}`;
  const setUrl = (where) => `DATABASE_URL=postgres://USER:PASSWORD@${where}/${database} in .env`;
  const report = `${error.code} ${error.message}`;

  if (UNREACHABLE.test(report)) {
    return new StartProblem(
      `PostgreSQL does not answer at ${server}.`,
      `Start it (${START_POSTGRESQL}), or put ${setUrl('HOST:PORT')}.`,
    );
  }
  if (/28P01|password/.test(report)) {
    return new StartProblem(
      `PostgreSQL at ${server} wants the right password for "${user}".`,
      `Put ${setUrl(server)}.`,
    );
  }
  // Told by the routine that raised it, because the server words its errors in its own language.
  if (error.routine === 'InitializeSessionUserId') {
    return new StartProblem(
      `PostgreSQL at ${server} has no role "${user}" that may log in.`,
      `Create it (${AS_ADMINISTRATOR}createuser -p ${port} --createdb ${user}), or put ${setUrl(server)}.`,
    );
  }
  if (error.routine === 'createdb' && error.code === NOT_ALLOWED) {
    return new StartProblem(
      `The role "${user}" may not create the database ${database}.`,
      `Allow it: ${AS_ADMINISTRATOR}psql -p ${port} postgres -c 'alter role "${user}" createdb'`,
    );
  }
  if (error.code === NOT_ALLOWED) {
    return new StartProblem(
      `The database ${database} does not belong to the role "${user}".`,
      `Hand it over: ${AS_ADMINISTRATOR}psql -p ${port} postgres -c 'alter database "${database}" owner to "${user}"'`,
    );
  }
  return new StartProblem(
    `PostgreSQL at ${server} refused: ${error.message}.`,
    `Put ${setUrl(server)}.`,
  );
}

export function portProblem(error, setting) {
  if (error.code === 'EADDRINUSE') {
    return new StartProblem(
      `Port ${error.port} is taken, perhaps by a Battigia that is still running.`,
      `Stop that program, or put another port in .env, such as ${setting}=${error.port + 10}.`,
    );
  }
  if (error.code === 'EACCES') {
    return new StartProblem(
      `Port ${error.port} is reserved for the system.`,
      `Set ${setting} to a port above 1023.`,
    );
  }
  return new StartProblem(
    `DEV_HOST is ${error.address ?? error.hostname}, which is not an address of this computer.`,
    "Set it to this computer's address on the phone's network, or remove it.",
  );
}
