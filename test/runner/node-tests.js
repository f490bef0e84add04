import { mkdtempSync, writeFileSync } from 'node:fs';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { fileURLToPath } from 'node:url';
import { WORKERS } from './workers.js';

const LANE = fileURLToPath(new URL('node-lane.js', import.meta.url));

const reportPath = process.argv[2];
process.env.CLAIMS_FOLDER = mkdtempSync(reportPath);

const counts = { passed: 0, failed: 0 };
const events = run({ files: Array(WORKERS).fill(LANE), concurrency: WORKERS })
  .on('test:pass', ({ details, skip }) => {
    if (details.type !== 'suite' && !skip) counts.passed += 1;
  })
  .on('test:fail', ({ details }) => {
    process.exitCode = 1;
    if (details.error.failureType !== 'subtestsFailed') counts.failed += 1;
  });

for await (const text of events.compose(new spec())) process.stdout.write(text);
writeFileSync(reportPath, JSON.stringify(counts));
