import { StartProblem } from './problems.js';

/** Runs `start(onStop)`, and undoes its steps in reverse on Ctrl-C or when it fails. */
export async function runUntilStopped(start) {
  const stops = [];
  let isStopping = false;

  // Ctrl-C arrives twice, from the terminal and from npm.
  async function stop(error) {
    if (isStopping) return;
    isStopping = true;
    if (error) console.error(error instanceof StartProblem ? error.message : error);
    while (stops.length > 0) await stops.pop()();
    process.exit(error ? 1 : 0);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
  await start((step) => stops.push(step)).catch(stop);
}

export function announceReady(addresses) {
  const lines = Object.entries(addresses).map(([name, url]) => `  ${name.padEnd(10)}${url}`);
  console.log(`
Battigia is ready.

${lines.join('\n')}

The dev desk has the logins, the inbox and the test cards. Ctrl-C stops everything.
`);
}
