import { queryKeys } from '@battigia/api';
import { SECOND } from '@battigia/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../session/context.js';
import { useProfile } from '../session/profile.js';
import { useSendOnce } from '../session/send-once.js';
import { useDeskMutation } from './mutations.js';
import { debitStage } from './redeem-stages.js';
import { useWorkplace } from './workplace.js';

const ASK_EVERY = 2 * SECOND;

// The server forgets a code only when a new one replaces it unused.
function noteIfGone(error) {
  if (error.code === 'not_found') return { isGone: true };
  throw error;
}

/** Sends a code's debit when told to, and never by itself: after a lost answer it only reads. */
export function useDebit(tokenId) {
  const api = useApi();
  const { id } = useWorkplace();
  const userId = useProfile().data?.id;
  const [doubtedTokenId, setDoubtedTokenId] = useState(null);

  const attempt = useDeskMutation(
    useSendOnce((debit, key) => api.credit.redeem(id, debit, key)),
    { onError: (error) => error.isRefusal || setDoubtedTokenId(tokenId) },
  );

  const isInDoubt = attempt.isError && doubtedTokenId === tokenId;
  const inquiry = useQuery({
    queryKey: queryKeys.redemption(tokenId, attempt.submittedAt),
    queryFn: () => api.credit.redemption(id, tokenId).catch(noteIfGone),
    enabled: isInDoubt,
    // "Not used" is not final, since the debit may still be on its way.
    refetchInterval: ({ state: { data } }) => !(data?.used || data?.isGone) && ASK_EVERY,
    gcTime: 0,
  });

  return {
    attempt,
    stage: debitStage({ attempt, isInDoubt, found: inquiry.data, userId }),
    receipt: attempt.data ?? inquiry.data,
    cannotFindOut: inquiry.errorUpdateCount > 0,
  };
}
