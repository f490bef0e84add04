import { startDevApi } from './launch/api.js';
import { startExpo } from './launch/expo.js';
import { announceReady, runUntilStopped } from './launch/run.js';
import { readDevOptions } from './launch/settings.js';

await runUntilStopped(async (onStop) => {
  const options = readDevOptions();
  const { host, appPort } = options;
  const appUrl = `http://${host ?? 'localhost'}:${appPort}`;

  const settings = {
    ...options.settings,
    APP_URL: appUrl,
    CORS_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
  };
  const { apiUrl, deskUrl, stop } = await startDevApi({ ...options, settings });
  onStop(stop);

  console.log('Building the app. The first time takes a minute or so.');
  const expo = startExpo({ host, port: appPort, apiUrl, deskUrl });
  onStop(expo.stop);

  const onPhone = host && { 'Expo Go': `exp://${host}:${appPort}` };
  const addresses = { App: appUrl, ...onPhone, 'Dev desk': deskUrl, API: apiUrl };
  await Promise.all([expo.warm().then(() => announceReady(addresses)), expo.watch()]);
});
