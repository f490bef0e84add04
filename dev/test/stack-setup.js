import { after } from 'node:test';
import { createScratchDatabase } from '../databases.js';
import { startStack } from '../stack.js';

/** A stack on a database of its own. `restart` starts it afresh on the same data. */
export async function startTestStack(options) {
  const database = await createScratchDatabase();
  const start = () => startStack({ databaseUrl: database.url, sweep: false, ...options });

  // No hook runs when a test file fails while it loads.
  const stack = await start().catch(async (error) => {
    await database.drop();
    throw error;
  });
  after(async () => {
    await stack.stop();
    await database.drop();
  });

  stack.restart = async () => {
    await stack.stop();
    Object.assign(stack, await start());
  };
  return stack;
}
