import { SECOND } from '@battigia/rules';
import { links } from './links';

const LONGEST_HANDOVER = 3 * SECOND;

const ignore = () => null;

/** A new build downloads during one visit and takes over as the next begins, interrupting nothing. */
async function switchToNewBuild(workers) {
  // A page must not outlive its build, whose files go when the next one takes over.
  workers.addEventListener('controllerchange', () => window.location.reload());

  const { waiting } = await workers.getRegistration();
  if (!waiting) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  // The old worker steps down only when idle, so the app's own requests have to wait.
  await new Promise((resolve) => setTimeout(resolve, LONGEST_HANDOVER));
}

/** Has the browser keep the app's own files. Where it will not, the app still works online. */
export async function withOfflineShell(startApp) {
  const workers = navigator.serviceWorker;
  if (workers?.controller) await switchToNewBuild(workers).catch(ignore);
  startApp();
  workers?.register(`${links.basePath}/sw.js`).catch(ignore);
}
