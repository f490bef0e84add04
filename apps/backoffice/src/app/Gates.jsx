import { queryKeys } from '@battigia/api';
import { WorkplaceContext } from '@battigia/app-kit';
import { hasRole } from '@battigia/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Navigate, Outlet, useParams } from 'react-router';
import { NamePage } from '../features/sign-in/NamePage';
import { SignInPage } from '../features/sign-in/SignInPage';
import { useApi, useConnection, useProfile, useSession, useToday, useWorkplace } from '../session';
import { stored } from '../session/stored';
import { usePost } from '../session/usePost';
import { QueryView } from '../ui';
import { NotAllowed, NotFound } from './DeadEnds';
import { ESTABLISHMENT_PAGES } from './pages';

/** Signing in happens at the address that was asked for, so a link survives it. */
export function SignInGate({ children }) {
  const { status } = useSession();
  return status === 'signedIn' ? <NameGate>{children}</NameGate> : <SignInPage />;
}

function NameGate({ children }) {
  const profile = useProfile();
  return (
    <QueryView query={profile}>
      {({ needsName }) => (needsName ? <NamePage /> : children)}
    </QueryView>
  );
}

export function Home() {
  const { isOperator } = useProfile().data;
  const post = usePost();
  return <Navigate replace to={post?.establishmentId ?? (isOperator ? 'network' : 'join')} />;
}

export function EstablishmentGate() {
  const { establishmentId } = useParams();
  const post = usePost();
  if (post?.establishmentId !== establishmentId) return <NotFound />;
  return <AtEstablishment key={establishmentId} id={establishmentId} role={post.role} />;
}

function AtEstablishment({ id, role }) {
  const api = useApi();
  const { feed } = useConnection();
  const details = useQuery({
    queryKey: queryKeys.establishment(id),
    queryFn: () => api.establishments.get(id),
  });
  const today = useToday(details.data?.timeZone);

  useEffect(() => {
    stored.establishmentId.write(id);
    return feed.watch(id);
  }, [feed, id]);

  return (
    <QueryView query={details}>
      {(establishment) => (
        <WorkplaceContext value={{ ...establishment, role, today }}>
          <Outlet />
        </WorkplaceContext>
      )}
    </QueryView>
  );
}

export function FirstPage() {
  return <Navigate replace to={ESTABLISHMENT_PAGES[0].path} />;
}

export function RoleGate({ lowestRole }) {
  return hasRole(useWorkplace().role, lowestRole) ? <Outlet /> : <NotAllowed who={lowestRole} />;
}

export function OperatorGate() {
  return useProfile().data.isOperator ? <Outlet /> : <NotAllowed who="operator" />;
}
