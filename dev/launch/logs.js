import pretty from 'pino-pretty';

function describe({ msg, req, status, milliseconds }) {
  if (msg !== 'request') return msg;
  return `${status} ${req.method} ${req.route ?? '(no such route)'} ${milliseconds} ms`;
}

/** The server's JSON log as short lines for a terminal. */
export function createLogStream() {
  return pretty({
    sync: true,
    singleLine: true,
    translateTime: 'SYS:HH:MM:ss',
    ignore: 'pid,hostname,reqId,req,status,milliseconds',
    messageFormat: describe,
  });
}
