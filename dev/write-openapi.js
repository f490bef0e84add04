import { writeFile } from 'node:fs/promises';
import { createScratchDatabase } from './databases.js';
import { startStack } from './stack.js';

const TARGET = new URL('../docs/openapi.json', import.meta.url);

const database = await createScratchDatabase();
try {
  const stack = await startStack({ databaseUrl: database.url });
  await writeFile(TARGET, `${JSON.stringify(stack.app.swagger(), null, 2)}\n`);
  await stack.stop();
} finally {
  await database.drop();
}
