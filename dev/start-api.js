import { startDevApi } from './launch/api.js';
import { announceReady, runUntilStopped } from './launch/run.js';
import { readDevOptions } from './launch/settings.js';

await runUntilStopped(async (onStop) => {
  const { appPort, officePort, ...options } = readDevOptions();
  const { apiUrl, deskUrl, stop } = await startDevApi(options);
  onStop(stop);
  announceReady({ 'Dev desk': deskUrl, API: apiUrl });
});
