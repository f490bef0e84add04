import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

/** The production entry in a process of its own, until test `t` ends. Rejects with its complaint. */
export async function startProcess(t, settings, cwd = ROOT) {
  const env = { ...process.env, ...settings, PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, ['apps/backend/src/main.js'], { env, cwd });
  const exited = once(child, 'exit').then(([code]) => code);
  const stop = () => {
    child.kill();
    return exited;
  };
  t.after(stop);

  const apiUrl = await new Promise((resolve, reject) => {
    text(child.stderr).then((complaint) => reject(new Error(complaint)));
    createInterface(child.stdout).on('line', (line) => {
      const [, url] = line.match(/listening at (http:[^"]+)/) ?? [];
      if (url) resolve(url);
    });
  });
  return { apiUrl, stop };
}
