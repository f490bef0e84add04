import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session';
import { Button } from '../../ui';

export function SignOutButton(props) {
  const { t } = useTranslation();
  const signOut = useMutation({ mutationFn: useSession().signOut });
  return (
    <Button {...props} loading={signOut.isPending} onPress={() => signOut.mutate()}>
      {t('profile.signOut')}
    </Button>
  );
}
