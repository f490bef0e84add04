import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { ROOT } from './suites.js';

const NO_CALLING_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', DO_NOT_TRACK: '1' };

function succeeds([command, ...args], extraEnv) {
  const env = { ...process.env, ...NO_CALLING_HOME, ...extraEnv };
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
