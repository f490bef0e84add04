import { startDevApi } from './launch/api.js';
import { startExpo } from './launch/expo.js';
import { startOffice } from './launch/office.js';
import { announceReady, runUntilStopped } from './launch/run.js';
import { readDevOptions } from './launch/settings.js';

const onLoopback = (port) => [`http://localhost:${port}`, `http://127.0.0.1:${port}`];

await runUntilStopped(async (onStop) => {
  const options = readDevOptions();
  const { host, appPort, officePort } = options;
  const appUrl = `http://${host ?? 'localhost'}:${appPort}`;
  const officeUrl = `http://${host ?? 'localhost'}:${officePort}/office`;

  const settings = {
    ...options.settings,
    APP_URL: appUrl,
    OFFICE_URL: officeUrl,
    CORS_ORIGINS: [appPort, officePort].flatMap(onLoopback).join(),
  };
  const { apiUrl, deskUrl, stop } = await startDevApi({ ...options, settings });
  onStop(stop);

  const office = await startOffice({ host, port: officePort, apiUrl, deskUrl });
  onStop(office.stop);

  console.log('Building the app. The first time takes a minute or so.');
  const expo = startExpo({ host, port: appPort, apiUrl, deskUrl });
  onStop(expo.stop);

  const onPhone = host && { 'Expo Go': `exp://${host}:${appPort}` };
  const addresses = {
    App: appUrl,
    ...onPhone,
    Office: `${officeUrl}/`,
    'Dev desk': deskUrl,
    API: apiUrl,
  };
  await Promise.all([expo.warm().then(() => announceReady(addresses)), expo.watch()]);
});
