import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// Each suite's commands print for people and write a report, from which `count` takes the totals.
export const SUITES = [
  {
    name: 'Rules, server and dev tools',
    commands: (report) => [[process.execPath, 'test/runner/node-tests.js', report]],
    count: JSON.parse,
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
    needsBuild: true,
    commands: () => [
      ['npm', 'run', 'build'],
      ['npm', 'test', '--workspace=test', '--', '--project=core', '--reporter=list,json'],
    ],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count(json) {
      const { stats, errors } = JSON.parse(json);
      return { passed: stats.expected, failed: stats.unexpected + errors.length };
    },
  },
];
