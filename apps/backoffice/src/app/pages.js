import { mdiAccountKeyOutline, mdiStorefrontOutline } from '@mdi/js';

// Each list gives the routes and, in this order, the side bar. A page is named by `nav.<path>`, and
// is shown to `role` and the roles above it.

export const ESTABLISHMENT_PAGES = [
  {
    path: 'establishment',
    icon: mdiStorefrontOutline,
    role: 'owner',
    load: async () =>
      (await import('../features/establishment/EstablishmentPage')).EstablishmentPage,
  },
  {
    path: 'staff',
    icon: mdiAccountKeyOutline,
    role: 'owner',
    load: async () => (await import('../features/staff/StaffPage')).StaffPage,
  },
];

export const OPERATOR_PAGES = [];
