import { links } from './links';

const ignore = () => null;

/** Has the browser keep the app's own files. Where it will not, the app still works online. */
export function keepAppOffline() {
  navigator.serviceWorker?.register(`${links.basePath}/sw.js`).catch(ignore);
}
