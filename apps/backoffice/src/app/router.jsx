import { createBrowserRouter } from 'react-router';
import { Loading } from '../ui';
import { Crashed, NotFound, NotLoaded } from './DeadEnds';
import { Frame } from './Frame';
import { EstablishmentGate, FirstPage, Home, OperatorGate, RoleGate, SignInGate } from './Gates';
import { ESTABLISHMENT_PAGES, OPERATOR_PAGES } from './pages';

// Left to the router, a page whose code fails to arrive stays blank.
const routeTo = ({ path, load }) => ({
  path,
  lazy: { Component: () => load().catch(() => NotLoaded) },
});

const PAGES = [
  { index: true, Component: Home },
  routeTo({ path: 'join', load: async () => (await import('../features/join/JoinPage')).JoinPage }),
  { Component: OperatorGate, children: OPERATOR_PAGES.map(routeTo) },
  {
    path: ':establishmentId',
    Component: EstablishmentGate,
    children: [
      { index: true, Component: FirstPage },
      ...ESTABLISHMENT_PAGES.map((page) => ({
        element: <RoleGate lowestRole={page.role} />,
        children: [page, ...(page.subPages ?? [])].map(routeTo),
      })),
    ],
  },
  { path: '*', Component: NotFound },
];

const ROOT = {
  element: (
    <SignInGate>
      <Frame />
    </SignInGate>
  ),
  HydrateFallback: Loading,
  ErrorBoundary: Crashed,
  // A page that breaks leaves the side bar standing.
  children: [{ ErrorBoundary: Crashed, children: PAGES }],
};

export const createRouter = () =>
  createBrowserRouter([ROOT], { basename: import.meta.env.BASE_URL });
