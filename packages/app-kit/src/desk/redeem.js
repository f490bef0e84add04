import { hasPassed } from '@battigia/rules';
import { useState } from 'react';
import { useClockReading } from '../session/clock.js';
import { useApi } from '../session/context.js';
import { useDebit } from './debit.js';
import { useLookUp } from './look-up.js';
import { saleStage } from './redeem-stages.js';
import { useWorkplace } from './workplace.js';

const isSameCustomer = (one, other) =>
  one?.spotLabel === other.spotLabel && one.customerName === other.customerName;

/**
 * The till. `sale` is the customer whose code was read, with the amount as `typed`. When its code
 * gives out first, the sale is `kept` until that customer shows a new one.
 */
export function useRedeem() {
  const api = useApi();
  const { id } = useWorkplace();
  const [{ sale, kept }, setTill] = useState({});
  const debit = useDebit(sale?.tokenId);
  const hasRunOut = useClockReading((now) => Boolean(sale) && hasPassed(sale.expiresAt, now));
  const stage = sale && saleStage(debit.stage, { ...sale, hasRunOut });
  const needsNewCode = stage === 'ranOut' || stage === 'void';
  const update = (facts) => setTill((till) => ({ ...till, sale: { ...till.sale, ...facts } }));

  function closeSale() {
    setTill({ kept: needsNewCode && sale.typed ? sale : kept });
    debit.attempt.reset();
  }

  const lookUp = useLookUp((code) => api.credit.preview(id, code), {
    onMutate: closeSale,
    onSuccess: (customer, code) =>
      setTill((till) =>
        isSameCustomer(till.kept, customer)
          ? { sale: { ...customer, code, typed: till.kept.typed } }
          : { ...till, sale: { ...customer, code, typed: '' } },
      ),
  });

  function noteBalance({ code, details }) {
    if (code === 'balance_too_low') update({ balanceCents: details.balanceCents });
  }

  return {
    ...debit,
    lookUp,
    sale,
    kept,
    stage,
    needsNewCode,
    // Leaving now would hide whether the money was taken.
    isWaiting: stage === 'sending' || (stage === 'checking' && !debit.cannotFindOut),
    // Another code in view must not swap the customer under the thumb.
    isBusy: lookUp.isPending || ['open', 'sending', 'checking'].includes(stage),
    isIdle: lookUp.isIdle,
    type: (typed) => update({ typed }),
    confirm: (amountCents) =>
      debit.attempt.mutate({ code: sale.code, amountCents }, { onError: noteBalance }),
    dropKept: () => setTill({ sale }),
    next() {
      closeSale();
      lookUp.reset();
    },
  };
}
