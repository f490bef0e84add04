import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runSuite, startBuild } from './runner/run-suite.js';
import { SUITES } from './runner/suites.js';

const reports = mkdtempSync(join(tmpdir(), 'battigia-tests-'));
const build = startBuild();
const results = [];
for (const [index, suite] of SUITES.entries()) {
  if (suite.needsBuild) await build;
  results.push({ name: suite.name, ...runSuite(suite, join(reports, `${index}.report`)) });
}
rmSync(reports, { recursive: true });

const total = (count) => results.reduce((sum, result) => sum + result[count], 0);

console.log();
for (const { name, failed, crashed } of results.filter((result) => result.failed > 0)) {
  console.log(crashed ? `${name}: did not run to the end` : `${name}: ${failed} to mend`);
}
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
