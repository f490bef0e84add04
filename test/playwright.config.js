import { defineConfig } from '@playwright/test';
import { WORKERS } from './runner/workers.js';
import { launchOptions } from './support/chromium.js';

// A journey is over before optimised code or collecting on many threads has paid for itself.
const SHORT_LIVED = [
  '--js-flags=--no-turbofan --no-maglev --no-flush-bytecode --single-threaded-gc --min-semi-space-size=32',
  '--animation-duration-scale=0',
  '--disable-smooth-scrolling',
];

// `npm test` runs these, and `npm run test:more` the rest.
const CORE = /Acceptance check| (booking|payment|redeem|check-in|manage-live|office-season)\.spec/;

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.spec.js',
  // The tour is by far the longest, so it starts first.
  projects: [
    { name: 'tour', testMatch: 'tour.spec.js' },
    { name: 'core', grep: CORE },
    { name: 'more', grepInvert: CORE, testIgnore: 'tour.spec.js' },
  ],
  fullyParallel: true,
  // Journeys often wait for a sweep or a poll, and one more worker uses that time.
  workers: WORKERS + 1,
  // Plain JavaScript needs no compiling.
  build: { external: ['**/{apps,dev,packages}/**'] },
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...SHORT_LIVED] },
  },
});
