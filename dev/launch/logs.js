import pretty from 'pino-pretty';

// Browser preflights and pictures would bury the calls that matter.
const QUIET_ROUTES = ['*', '/photos/:id'];

function describe({ msg, req, status, milliseconds }) {
  if (msg !== 'request') return msg;
  return `${status} ${req.method} ${req.route ?? '(no such route)'} ${milliseconds} ms`;
}

const format = pretty.prettyFactory({
  singleLine: true,
  translateTime: 'SYS:HH:MM:ss',
  ignore: 'pid,hostname,reqId,req,status,milliseconds',
  messageFormat: describe,
});

/** Takes the server's JSON log and prints it as short lines. */
export const terminalLog = {
  write(line) {
    const entry = JSON.parse(line);
    const isRoutine = entry.status < 400 && QUIET_ROUTES.includes(entry.req?.route);
    if (!isRoutine) process.stdout.write(format(entry));
  },
};
