import { WorkplaceContext } from '@battigia/app-kit';
import { hasRole } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchBeach } from '../../connection';
import { useProfile, useToday } from '../../session';
import { EmptyState, QueryView, Screen } from '../../ui';
import { useEstablishment } from '../establishment/useEstablishment';

/** Draws its children while the account has the role there, and else `header` over why not. */
export function Workplace({ establishmentId, lowestRole = 'staff', header, children }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const post = profile.data?.roles.find((each) => each.establishmentId === establishmentId);
  if (post && hasRole(post.role, lowestRole)) {
    return (
      <AtWork key={establishmentId} post={post} header={header}>
        {children}
      </AtWork>
    );
  }

  const refusal = post ? 'desk.lowRole' : 'desk.noRole';
  return (
    <Screen header={header}>
      <QueryView query={profile}>
        {() => (
          <EmptyState
            illustration="closed"
            title={t(`${refusal}.title`)}
            body={t(`${refusal}.body`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function AtWork({ post: { establishmentId, role }, header, children }) {
  const query = useEstablishment(establishmentId);
  const establishment = query.data;
  const today = useToday(establishment?.timeZone);
  const isCovered = !useIsFocused();
  const workplace = useMemo(() => {
    const lastDay = establishment?.seasonEnd > today ? establishment.seasonEnd : today;
    return { ...establishment, role, today, lastDay, isCovered };
  }, [establishment, role, today, isCovered]);
  useWatchBeach(establishmentId);

  if (establishment) return <WorkplaceContext value={workplace}>{children}</WorkplaceContext>;
  return (
    <Screen header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
