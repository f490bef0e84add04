import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { ROOT } from './suites.js';

const NO_CALLING_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', DO_NOT_TRACK: '1' };

const ENV = {
  // Compilers make much short-lived garbage, which a larger young heap collects far less often.
  NODE_OPTIONS: '--max-semi-space-size=64',
  ...process.env,
  ...NO_CALLING_HOME,
  // Far from Italy and from UTC, so that code which leans on the machine's zone fails everywhere.
  TZ: 'Pacific/Auckland',
};

function succeeds([command, ...args], extraEnv) {
  const env = { ...ENV, ...extraEnv };
  const { status, error } = spawnSync(command, args, { cwd: ROOT, env, stdio: 'inherit' });
  if (error) console.error(error.message);
  return status === 0;
}

function readCounts(suite, reportPath) {
  try {
    return suite.count(readFileSync(reportPath, 'utf8'));
  } catch {
    return { passed: 0, failed: 0 };
  }
}

/** A suite that stops with no failed test to blame, or that ran none, counts as one failure. */
export function runSuite(suite, reportPath) {
  console.log(`\n== ${suite.name}\n`);
  const endedWell = suite
    .commands(reportPath)
    .every((command) => succeeds(command, suite.env?.(reportPath)));
  const { passed, failed } = readCounts(suite, reportPath);
  const crashed = failed === 0 && (!endedWell || passed === 0);
  return { passed, failed: crashed ? 1 : failed, crashed };
}

/** Builds while other suites wait on the database. The next `npm run build` finds it cached. */
export function startBuild() {
  return once(spawn('npm', ['run', 'build'], { cwd: ROOT, env: ENV, stdio: 'ignore' }), 'exit');
}
