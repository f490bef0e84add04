import { links } from './links';

const ignore = () => null;

async function register(workers) {
  // A page must not outlive its build, whose files go when the next one takes over.
  if (workers.controller) {
    workers.addEventListener('controllerchange', () => window.location.reload());
  }

  // A new build downloads during one visit and takes over as the next begins, interrupting nothing.
  const { waiting } = await workers.register(`${links.basePath}/sw.js`);
  waiting?.postMessage({ type: 'SKIP_WAITING' });
}

/** Has the browser keep the app's own files. Where it will not, the app still works online. */
export function keepAppOffline() {
  if (navigator.serviceWorker) register(navigator.serviceWorker).catch(ignore);
}
