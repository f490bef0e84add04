import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const NODE_TESTS = '{packages,apps/backend,dev,bench}/**/test/**/*.test.js';

const tapTotal = (tap, kind) => Number(tap.match(new RegExp(`^# ${kind} (\\d+)$`, 'm'))[1]);

// Each suite's commands print for people and write a report, from which `count` takes the totals.
export const SUITES = [
  {
    name: 'Rules, server and dev tools',
    commands: (report) => [
      [
        process.execPath,
        '--test',
        '--test-concurrency=2',
        '--test-reporter=spec',
        '--test-reporter-destination=stdout',
        '--test-reporter=tap',
        `--test-reporter-destination=${report}`,
        ...globSync(NODE_TESTS, { cwd: ROOT, ignore: '**/node_modules/**' }),
      ],
    ],
    count: (tap) => ({
      passed: tapTotal(tap, 'pass'),
      failed: tapTotal(tap, 'fail') + tapTotal(tap, 'cancelled'),
    }),
  },
  {
    name: 'Phone app, as iOS and Android',
    commands: (report) => [
      ['npm', 'test', '--workspace=apps/mobile', '--', '--json', `--outputFile=${report}`],
    ],
    count(json) {
      const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(json);
      return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
    },
  },
  {
    name: 'Browser journeys',
    commands: () => [
      ['npm', 'run', 'build'],
      ['npm', 'test', '--workspace=test', '--', '--reporter=list,json'],
    ],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count(json) {
      const { stats, errors } = JSON.parse(json);
      return { passed: stats.expected, failed: stats.unexpected + errors.length };
    },
  },
];
