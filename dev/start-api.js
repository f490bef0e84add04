import { startDevApi } from './launch/api.js';
import { announceReady, runUntilStopped } from './launch/run.js';
import { readDevSettings } from './launch/settings.js';

await runUntilStopped(async (onStop) => {
  const settings = readDevSettings();
  const { apiUrl, deskUrl, stop } = await startDevApi(settings, settings.serverSettings);
  onStop(stop);
  announceReady({ 'Dev desk': deskUrl, API: apiUrl });
});
