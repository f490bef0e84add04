import { getStateFromPath } from '@react-navigation/native';
import { links } from '../platform/links';
import { withScreensBeneath } from './screensBeneath';

export const linking = {
  prefixes: links.prefixes(),
  getInitialURL: links.latest,
  getStateFromPath: (path, config) => withScreensBeneath(getStateFromPath(path, config)),
  config: {
    path: links.basePath,
    // Whatever a link opens lies on top of the tabs, so Back always has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Explore: '',
          Bookings: 'bookings',
          Favourites: 'favourites',
          Subscriptions: 'subscriptions',
          Manage: 'manage',
        },
      },
      Profile: 'profile',
      Phone: 'profile/phone',
      DeleteAccount: 'profile/delete',
      Notifications: 'notifications',
      Establishment: 'beach/:establishmentId',
      BookingSummary: 'beach/:establishmentId/book',
      AddSpot: 'beach/:establishmentId/book/spots',
      PaymentReturn: 'pay/:orderId',
      BookingDetail: 'bookings/:orderId',
      SubscriptionForm: 'subscriptions/request',
      SubscriptionCalendar: 'subscriptions/:subscriptionId',
      Credit: 'subscriptions/:subscriptionId/credit',
      Requests: 'manage/:establishmentId/requests',
      DeskSale: 'manage/:establishmentId/sell',
      MoveBooking: 'manage/:establishmentId/move/:orderId',
      Scanner: 'manage/:establishmentId/scan/:mode',
      DayClose: 'manage/:establishmentId/close',
    },
  },
};
