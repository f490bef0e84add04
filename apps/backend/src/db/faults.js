// A lock time-out, a deadlock, a server that is full, starting or stopping, or a broken socket.
const CODES = /^(55P03|40P01|53300|57P0\d|08\d{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

// pg's own errors about its connections have no code.
const MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export function isPassingDatabaseFault({ code, message }) {
  return CODES.test(code) || MESSAGES.test(message);
}

/** A row was to refer to an account that has just been deleted. */
export const missesAccount = ({ code, detail }) => code === '23503' && /\bprofiles\b/.test(detail);

/** Another transaction got in the way, and has finished or soon will. */
export const lostRace = (error) => error.code === '40P01' || missesAccount(error);
