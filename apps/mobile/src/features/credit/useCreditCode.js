import { queryKeys } from '@battigia/api';
import { REDEEM_TOKEN_DURATION, SECOND, hasPassed } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorText } from '../../locales';
import { useApi, useServerNow } from '../../session';
import { useToast } from '../../ui';

const ASK_EVERY = 3 * SECOND;

/** Gives a function that fetches a new code, which `useCreditCode` then holds on any screen. */
export function useNewCode(subscriptionId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const errorText = useErrorText();
  const key = queryKeys.lastCreditCode(subscriptionId);
  const { mutate } = useMutation({
    mutationKey: key,
    mutationFn: () => api.credit.newToken(subscriptionId),
    onSuccess: (code) => queryClient.setQueryData(key, code),
    onError: (error) => toast(errorText(error)),
  });
  // Each code ends the one before it, so a double tap must not fetch two.
  return () => queryClient.isMutating({ mutationKey: key }) || mutate();
}

// The server forgets a code once another phone has fetched a newer one.
const isReplaced = ({ error }) => error?.code === 'not_found';

/** The live feed brings the till's answer at once; asking as well covers a feed that is down. */
function useRedemption(subscriptionId, code) {
  const api = useApi();
  async function ask() {
    const wasExpired = hasPassed(code.expiresAt, api.serverNow());
    const redemption = await api.credit.token(code.id);
    return { ...redemption, isFinal: redemption.used || wasExpired };
  }
  return useQuery({
    queryKey: queryKeys.redeemToken(subscriptionId, code?.id),
    queryFn: code ? ask : skipToken,
    refetchInterval: ({ state }) => !state.data?.isFinal && !isReplaced(state) && ASK_EVERY,
    subscribed: useIsFocused(),
  });
}

function stageOf({ code, isFetching, redemption, now }) {
  if (isFetching) return 'fetching';
  if (!code) return 'hidden';
  if (redemption.data?.used) return 'used';
  return hasPassed(code.expiresAt, now) || isReplaced(redemption) ? 'expired' : 'valid';
}

/** The last code fetched. Its `stage` is `hidden`, `fetching`, `valid`, `expired` or `used`. */
export function useCreditCode(subscriptionId) {
  const queryClient = useQueryClient();
  const now = useServerNow();
  const key = queryKeys.lastCreditCode(subscriptionId);
  const last = useQuery({ queryKey: key, queryFn: skipToken }).data;
  // One that ran out before this visit is no news.
  const [leftOver] = useState(() => last && hasPassed(last.expiresAt, now) && last);
  const code = last === leftOver ? null : last;
  const isFetching = useIsMutating({ mutationKey: key }) > 0;
  const redemption = useRedemption(subscriptionId, code);
  const stage = stageOf({ code, isFetching, redemption, now });

  useEffect(() => {
    if (stage === 'used') queryClient.invalidateQueries({ queryKey: queryKeys.subscriptions });
  }, [stage, queryClient]);

  return {
    stage,
    code,
    timeLeft: code && Math.min(new Date(code.expiresAt) - now, REDEEM_TOKEN_DURATION),
    redemption: redemption.data,
    putAway: () => queryClient.setQueryData(key, null),
  };
}
