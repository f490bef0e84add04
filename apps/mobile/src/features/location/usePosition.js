import { queryKeys } from '@battigia/api';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { locate } from '../../platform/location';
import { useToast } from '../../ui';

/** Where the device is, if it has been allowed to tell. It looks again on each return to the app. */
export function usePosition() {
  const { data, isFetched } = useQuery({
    queryKey: queryKeys.position,
    queryFn: () => locate({ mayAsk: false }),
    refetchOnMount: false,
    retryOnMount: false,
  });
  return { position: data?.position, isLocating: !isFetched, mayAsk: data?.isDenied === false };
}

/** A mutation that asks for the permission if need be, and says why when there is no position. */
export function useAskPosition() {
  const { t } = useTranslation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const toSettings = { label: t('location.settings'), onPress: () => Linking.openSettings() };

  return useMutation({
    mutationFn: () => locate({ mayAsk: true }),
    async onSuccess(answer) {
      await queryClient.cancelQueries({ queryKey: queryKeys.position });
      queryClient.setQueryData(queryKeys.position, answer);
      if (answer.isDenied) toast(t('location.denied'), Platform.select({ native: toSettings }));
      else if (!answer.position) toast(t('location.unknown'));
    },
    onError: () => toast(t('location.unknown')),
  });
}
