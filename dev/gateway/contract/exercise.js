import assert from 'node:assert/strict';
import { PAYMENT_STATUSES } from '../statuses.js';
import { TEST_CARDS } from '../test-cards.js';

const PAYOUT_ACCOUNT = 'pro_contract_check';
const PRICE = 2500;

/** Takes the adapter through all eight calls and their main outcomes. */
export async function exercise(processor, gateway) {
  const open = (changes) =>
    processor.openCharge({
      id: processor.newPaymentId(),
      orderId: crypto.randomUUID(),
      payoutAccount: PAYOUT_ACCOUNT,
      amountCents: PRICE,
      secondsToPay: 600,
      returnUrl: 'https://battigia.test/gateway/return',
      sellerName: 'Bagno Ponentino',
      description: 'C4',
      language: 'it',
      ...changes,
    });

  async function pay({ number } = TEST_CARDS[0]) {
    const { id, cardPageUrl: url } = await open();
    await gateway.enterCard({ url, number });
    await gateway.finishChallenge({ url, passed: true });
    await processor.findCharge(id);
    return { id, url };
  }

  async function withEachOutcome(operation, call) {
    await call();
    for (const fault of ['refused', 'settles_later']) {
      gateway.addFault({ operation, fault });
      await call();
    }
  }

  assert.equal(await processor.findPayoutFlaw(PAYOUT_ACCOUNT), null);
  await assert.rejects(open({ payoutAccount: 'unknown' }), { isFinal: true });

  for (const card of TEST_CARDS) await pay(card);
  await withEachOutcome('capture', async () => processor.capture((await pay()).id, PRICE));
  await withEachOutcome('cancel', async () => processor.void((await pay()).id));

  const paid = await pay();
  await processor.capture(paid.id, PRICE);
  await withEachOutcome('refund', async () => {
    const id = processor.newRefundId();
    await processor.refund({ id, paymentId: paid.id, amountCents: 500 });
    await processor.findRefund(id);
  });
  await processor.findCharge(paid.id);
  gateway.openDispute(paid);

  for (const status of Object.keys(PAYMENT_STATUSES)) {
    const { id, cardPageUrl: url } = await open();
    gateway.setStatus({ url, status });
    await processor.findCharge(id);
  }
  await gateway.idle();
}
