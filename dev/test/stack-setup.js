import { after } from 'node:test';
import { createScratchDatabase } from '../databases.js';
import { startStack } from '../stack.js';

/** A stack on a database of its own. `restart` starts it afresh on the same data. */
export async function startTestStack(options) {
  const database = await createScratchDatabase();
  const start = () => startStack({ databaseUrl: database.url, sweep: false, ...options });
  const stack = {
    async restart() {
      await stack.stop();
      Object.assign(stack, await start());
    },
  };
  after(async () => {
    await stack.stop?.();
    await database.drop();
  });
  return Object.assign(stack, await start());
}
