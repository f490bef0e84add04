import { DEFAULT_TIME_ZONE, sumCents } from '@battigia/rules';
import { FAULTS, TEST_CARDS } from '../gateway/index.js';
import { LOGINS } from '../logins.js';

const PAYMENTS_SHOWN = 6;

async function readEstablishmentNames(db) {
  const rows = await db.selectFrom('establishments').select(['payoutAccount', 'name']).execute();
  return new Map(rows.map(({ payoutAccount, name }) => [payoutAccount, name]));
}

function totalOf(payoutAccount, payments) {
  const own = payments.filter((payment) => payment.payoutAccount === payoutAccount);
  return {
    payoutAccount,
    capturedCents: sumCents(own.map((payment) => payment.capturedCents)),
    refundedCents: sumCents(own.map((payment) => payment.refundedCents)),
  };
}

/** All that the desk's page shows, but for the mail. */
export async function readOverview({ config, db, clock, gateway }) {
  const names = await readEstablishmentNames(db);
  const named = (row) => ({ ...row, establishmentName: names.get(row.payoutAccount) });
  const payments = gateway.payments().reverse();
  const payoutAccounts = new Set(payments.map((payment) => payment.payoutAccount));

  return {
    appUrl: config.appUrl,
    now: clock.now(),
    timeZone: DEFAULT_TIME_ZONE,
    logins: Object.entries(LOGINS).map(([role, login]) => ({ role, ...login })),
    cards: TEST_CARDS,
    knownFaults: FAULTS,
    armedFaults: gateway.faults(),
    latestPayments: payments.slice(0, PAYMENTS_SHOWN).map(named),
    payouts: [...payoutAccounts].map((account) => named(totalOf(account, payments))),
  };
}
