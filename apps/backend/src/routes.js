import { healthRoutes } from './http/health-routes.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { bookingRoutes } from './modules/bookings/routes.js';
import { creditRoutes } from './modules/credit/routes.js';
import { creditStaffRoutes } from './modules/credit/staff-routes.js';
import { dayRoutes } from './modules/desk/day-routes.js';
import { gateRoutes } from './modules/desk/gate-routes.js';
import { deskOrderRoutes } from './modules/desk/order-routes.js';
import { establishmentRoutes } from './modules/establishments/routes.js';
import { establishmentStaffRoutes } from './modules/establishments/staff-routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { gatewayRoutes } from './modules/payments/gateway-routes.js';
import { paymentOperatorRoutes } from './modules/payments/operator-routes.js';
import { paymentRoutes } from './modules/payments/routes.js';
import { searchRoutes } from './modules/search/routes.js';
import { subscriptionRoutes } from './modules/subscriptions/routes.js';
import { subscriptionStaffRoutes } from './modules/subscriptions/staff-routes.js';

export const ROUTES = [
  healthRoutes,
  accountRoutes,
  notificationRoutes,
  searchRoutes,
  establishmentRoutes,
  establishmentStaffRoutes,
  bookingRoutes,
  paymentRoutes,
  gatewayRoutes,
  paymentOperatorRoutes,
  subscriptionRoutes,
  subscriptionStaffRoutes,
  creditRoutes,
  creditStaffRoutes,
  dayRoutes,
  gateRoutes,
  deskOrderRoutes,
];
