import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import pRetry from 'p-retry';
import { StartProblem } from './problems.js';

const EXPO_COMMAND = createRequire(import.meta.url).resolve('expo/bin/cli');

const WITHOUT_INTERNET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless also drops the check for the browser's packages, which needs no internet.
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

function relayLines(input) {
  createInterface({ input }).on('line', (line) => line.trim() && console.log(`app  ${line}`));
}

/** Asks for the page and its bundle as a browser would, so that the first visit is quick. */
async function warmBundle(url) {
  const page = await pRetry(() => fetch(url), { retries: 600, factor: 1, minTimeout: 250 });
  const [, bundlePath] = (await page.text()).match(/<script src="([^"]+\.bundle[^"]*)"/) ?? [];
  const bundle = bundlePath && (await fetch(new URL(bundlePath, url)));
  await bundle?.arrayBuffer();
  if (!bundle?.ok) console.error('The app does not build. Open it to see why, then mend and save.');
}

export function startExpo({ host, port, apiUrl, deskUrl }) {
  const options = ['--web', host ? '--lan' : '--localhost', '--port', port];
  const expo = spawn(process.execPath, [EXPO_COMMAND, 'start', ...options], {
    cwd: new URL('../app', import.meta.url),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...WITHOUT_INTERNET,
      // Or the map, the calendar and the staff's screens would each be built when first opened.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DESK_URL: deskUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  [expo.stdout, expo.stderr].forEach(relayLines);
  process.on('exit', () => expo.kill());
  const exited = once(expo, 'exit');

  return {
    warm: () => warmBundle(`http://127.0.0.1:${port}`),
    async watch() {
      await exited;
      throw new StartProblem('Expo has stopped.', 'Its last lines, above, say why.');
    },
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
