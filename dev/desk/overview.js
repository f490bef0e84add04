import { DEFAULT_TIME_ZONE, sumCents } from '@battigia/rules';
import { FAULTS, TEST_CARDS } from '../gateway/index.js';
import { LOGINS } from '../logins.js';

const PAYMENTS_SHOWN = 6;

async function readEstablishmentNames(db) {
  const rows = await db.selectFrom('establishments').select(['payoutAccount', 'name']).execute();
  return new Map(rows.map(({ payoutAccount, name }) => [payoutAccount, name]));
}

function totalsOf(payoutAccount, payments) {
  const own = payments.filter((payment) => payment.payoutAccount === payoutAccount);
  const capturedCents = sumCents(own.map((payment) => payment.capturedCents));
  const refundedCents = sumCents(own.map((payment) => payment.refundedCents));
  return {
    payoutAccount,
    capturedCents,
    refundedCents,
    balanceCents: capturedCents - refundedCents,
  };
}

function payoutsOf(payments, paymentsAtStart) {
  return [...new Set(payments.map((payment) => payment.payoutAccount))].map((account) => {
    const [totals, atStart] = [totalsOf(account, payments), totalsOf(account, paymentsAtStart)];
    return { ...totals, sinceStartCents: totals.balanceCents - atStart.balanceCents };
  });
}

/** All that the desk's page shows, but for the mail. */
export async function readOverview({ config, db, clock, gateway }, paymentsAtStart) {
  const names = await readEstablishmentNames(db);
  const named = (row) => ({ ...row, establishmentName: names.get(row.payoutAccount) });
  const payments = gateway.payments().reverse();

  return {
    appUrl: config.appUrl,
    now: clock.now(),
    timeZone: DEFAULT_TIME_ZONE,
    logins: Object.entries(LOGINS).map(([role, login]) => ({ role, ...login })),
    cards: TEST_CARDS,
    knownFaults: FAULTS,
    armedFaults: gateway.faults(),
    latestPayments: payments.slice(0, PAYMENTS_SHOWN).map(named),
    payouts: payoutsOf(payments, paymentsAtStart).map(named),
  };
}
