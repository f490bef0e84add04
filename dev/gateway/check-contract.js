import { existsSync, readFileSync } from 'node:fs';
import { createHyperswitch } from '@battigia/backend/src/adapters/hyperswitch/index.js';
import { systemClock } from '@battigia/backend/src/adapters/system-clock.js';
import { CALLS } from './calls.js';
import { exercise } from './contract/exercise.js';
import { readContract } from './contract/open-api.js';
import { startRecorder } from './contract/recorder.js';
import { startGateway } from './index.js';

const [openApiPath] = process.argv.slice(2);
if (!existsSync(openApiPath)) {
  console.error("Usage: npm run check:gateway -- <path to Hyperswitch's v1 OpenAPI file>");
  process.exit(2);
}

const contract = readContract(readFileSync(openApiPath, 'utf8'));
const gateway = await startGateway({ clock: systemClock });
const recorder = await startRecorder(gateway);
const processor = createHyperswitch({
  gatewayUrl: recorder.url,
  gatewayApiKey: gateway.settings.GATEWAY_API_KEY,
  gatewayMerchantId: gateway.settings.GATEWAY_MERCHANT_ID,
  gatewayWebhookKey: gateway.settings.GATEWAY_WEBHOOK_KEY,
});

const problems = new Set();
await exercise(processor, gateway).catch((error) => problems.add(`Stopped: ${error.message}`));
await Promise.all([gateway.stop(), recorder.stop()]);

for (const call of recorder.calls) {
  const name = `${call.method} ${call.url.pathname.replace(/(pay|ref)_\w+/, ':id')}`;
  for (const problem of contract.checkCall(call)) problems.add(`${name}: ${problem}`);
}
for (const { body, headers } of recorder.webhooks) {
  const event = JSON.parse(body);
  const name = `Webhook ${event.event_type}`;
  for (const problem of contract.checkEvent(event)) problems.add(`${name}: ${problem}`);
  if (!processor.readEvent(body, headers)?.paymentId) problems.add(`${name}: not understood`);
}
for (const { operation } of CALLS) {
  if (!gateway.calls().includes(operation)) problems.add(`Never called: ${operation}`);
}

for (const problem of problems) console.error(problem);
const checked = `${recorder.calls.length} calls and ${recorder.webhooks.length} webhooks`;
console.log(`Checked ${checked}. Problems: ${problems.size}.`);
process.exitCode = problems.size === 0 ? 0 : 1;
