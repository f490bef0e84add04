import {
  mdiAccountGroupOutline,
  mdiAccountKeyOutline,
  mdiChartBar,
  mdiCreditCardOutline,
  mdiMapMarkerMultipleOutline,
  mdiStorefrontOutline,
  mdiTagOutline,
  mdiViewGridOutline,
  mdiTicketConfirmationOutline,
  mdiUmbrellaBeachOutline,
} from '@mdi/js';

// Each list gives the routes and, in this order, the side bar. A page is named by `nav.<path>`, and
// is shown to `role` and the roles above it.

export const ESTABLISHMENT_PAGES = [
  {
    path: 'today',
    icon: mdiUmbrellaBeachOutline,
    role: 'staff',
    load: async () => (await import('../features/today/TodayPage')).TodayPage,
  },
  {
    path: 'bookings',
    icon: mdiTicketConfirmationOutline,
    role: 'manager',
    load: async () => (await import('../features/bookings/BookingsPage')).BookingsPage,
    subPages: [
      {
        path: 'bookings/close',
        load: async () => (await import('../features/closure/ClosurePage')).ClosurePage,
      },
    ],
  },
  {
    path: 'subscriptions',
    icon: mdiAccountGroupOutline,
    role: 'manager',
    load: async () =>
      (await import('../features/subscriptions/SubscriptionsPage')).SubscriptionsPage,
    subPages: [
      {
        path: 'subscriptions/import',
        load: async () => (await import('../features/import/ImportPage')).ImportPage,
      },
      {
        path: 'subscriptions/:subscriptionId',
        load: async () => (await import('../features/subscriptions/SubscriberPage')).SubscriberPage,
      },
    ],
  },
  {
    path: 'layout',
    icon: mdiViewGridOutline,
    role: 'manager',
    load: async () => (await import('../features/layout/LayoutPage')).LayoutPage,
  },
  {
    path: 'prices',
    icon: mdiTagOutline,
    role: 'manager',
    load: async () => (await import('../features/prices/PricesPage')).PricesPage,
  },
  {
    path: 'takings',
    icon: mdiChartBar,
    role: 'manager',
    load: async () => (await import('../features/takings/TakingsPage')).TakingsPage,
  },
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

export const OPERATOR_PAGES = [
  {
    path: 'network',
    icon: mdiMapMarkerMultipleOutline,
    load: async () => (await import('../features/network/NetworkPage')).NetworkPage,
  },
  {
    path: 'network/payments',
    icon: mdiCreditCardOutline,
    load: async () => (await import('../features/network/PaymentsPage')).PaymentsPage,
  },
];
