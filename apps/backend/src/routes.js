import { healthRoutes } from './http/health-routes.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { bookingRoutes } from './modules/bookings/routes.js';
import { establishmentRoutes } from './modules/establishments/routes.js';
import { establishmentStaffRoutes } from './modules/establishments/staff-routes.js';
import { gatewayRoutes } from './modules/payments/gateway-routes.js';
import { paymentOperatorRoutes } from './modules/payments/operator-routes.js';
import { paymentRoutes } from './modules/payments/routes.js';
import { searchRoutes } from './modules/search/routes.js';

export const ROUTES = [
  healthRoutes,
  accountRoutes,
  searchRoutes,
  establishmentRoutes,
  establishmentStaffRoutes,
  bookingRoutes,
  paymentRoutes,
  gatewayRoutes,
  paymentOperatorRoutes,
];
