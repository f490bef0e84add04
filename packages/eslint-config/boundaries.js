import { fileURLToPath } from 'node:url';

const APPS = ['backend', 'backoffice', 'mobile'];

// From the top down. A server module may import only those listed after it.
const SERVER_MODULES = [
  'privacy',
  'reports',
  'desk',
  'payments',
  'bookings',
  'subscriptions',
  'credit',
  'search',
  'establishments',
  'accounts',
  'notifications',
];

const moduleFolder = (name) => `apps/backend/src/modules/${name}`;

export const importBoundaries = {
  basePath: fileURLToPath(new URL('../..', import.meta.url)),
  zones: [
    { target: ['apps', 'packages'], from: ['dev', 'test', 'bench'], message: 'It does not ship.' },
    { target: 'packages', from: 'apps', message: 'A package imports no app.' },
    ...APPS.map((app) => ({
      target: `apps/${app}`,
      from: 'apps',
      except: [app],
      message: 'What two apps share belongs in a package.',
    })),
    ...SERVER_MODULES.slice(1).map((name, index) => ({
      target: moduleFolder(name),
      from: SERVER_MODULES.slice(0, index + 1).map(moduleFolder),
      message: 'Server modules import downwards only.',
    })),
  ],
};
