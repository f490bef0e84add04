import { queryKeys } from '@battigia/api';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session';
import { useToast } from '../../ui';

/** Whether the account has a role anywhere. On losing one, it is told and that beach's guests go. */
export function useWorksAtBeach() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const roles = useProfile().data?.roles;
  const earlier = useRef([]);

  useEffect(() => {
    if (!roles) return;
    for (const { establishmentId, establishmentName } of earlier.current) {
      if (roles.some((post) => post.establishmentId === establishmentId)) continue;
      queryClient.removeQueries({ queryKey: queryKeys.desk(establishmentId) });
      toast(t('manage.roleRemoved', { beach: establishmentName }));
    }
    earlier.current = roles;
  }, [roles, queryClient, toast, t]);

  return roles?.length > 0;
}
