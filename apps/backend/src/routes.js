import { healthRoutes } from './http/health-routes.js';
import { pushRoutes } from './modules/accounts/push-routes.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { signInRoutes } from './modules/accounts/sign-in-routes.js';
import { bookingRoutes } from './modules/bookings/routes.js';
import { creditRoutes } from './modules/credit/routes.js';
import { creditStaffRoutes } from './modules/credit/staff-routes.js';
import { closureRoutes } from './modules/desk/closure-routes.js';
import { dayRoutes } from './modules/desk/day-routes.js';
import { gateRoutes } from './modules/desk/gate-routes.js';
import { deskListRoutes } from './modules/desk/list-routes.js';
import { deskOrderRoutes } from './modules/desk/order-routes.js';
import { networkRoutes } from './modules/establishments/operator-routes.js';
import { priceRoutes } from './modules/establishments/price-routes.js';
import { establishmentRoutes } from './modules/establishments/routes.js';
import { settingsRoutes } from './modules/establishments/settings-routes.js';
import { establishmentStaffRoutes } from './modules/establishments/staff-routes.js';
import { teamRoutes } from './modules/establishments/team-routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { gatewayRoutes } from './modules/payments/gateway-routes.js';
import { paymentOperatorRoutes } from './modules/payments/operator-routes.js';
import { paymentRoutes } from './modules/payments/routes.js';
import { privacyRoutes } from './modules/privacy/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { searchRoutes } from './modules/search/routes.js';
import { importRoutes } from './modules/subscriptions/import/routes.js';
import { subscriptionOfficeRoutes } from './modules/subscriptions/office-routes.js';
import { onBehalfRoutes } from './modules/subscriptions/on-behalf-routes.js';
import { subscriptionRoutes } from './modules/subscriptions/routes.js';
import { subscriptionStaffRoutes } from './modules/subscriptions/staff-routes.js';

export const ROUTES = [
  healthRoutes,
  signInRoutes,
  accountRoutes,
  pushRoutes,
  privacyRoutes,
  notificationRoutes,
  searchRoutes,
  establishmentRoutes,
  establishmentStaffRoutes,
  priceRoutes,
  settingsRoutes,
  teamRoutes,
  networkRoutes,
  bookingRoutes,
  paymentRoutes,
  gatewayRoutes,
  paymentOperatorRoutes,
  subscriptionRoutes,
  subscriptionStaffRoutes,
  subscriptionOfficeRoutes,
  onBehalfRoutes,
  importRoutes,
  creditRoutes,
  creditStaffRoutes,
  dayRoutes,
  gateRoutes,
  deskOrderRoutes,
  deskListRoutes,
  closureRoutes,
  reportRoutes,
];
