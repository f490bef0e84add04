import { useMutation } from '@tanstack/react-query';
import { useApi, useSession } from '../../session';

export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: api.accounts.requestCode });
}

export function useVerifyCode(email) {
  const api = useApi();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: (code) => api.accounts.verifyCode(email, code),
    onSuccess: signIn,
  });
}
