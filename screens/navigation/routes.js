import { routes as balanceRoutes } from '../balance/routes';
import { routes as budgetRoutes } from '../budgets/routes';
import { routes as claimRoutes } from '../claims/routes';
import { routes as homeRoutes } from '../home/routes';
import { routes as kilometreRoutes } from '../kilometres/routes';
import { routes as leaseRoutes } from '../lease/routes';
import { routes as notificationRoutes } from '../notifications/routes';
import { routes as settingsRoutes } from '../settings/routes';
import { routes as statementRoutes } from '../statements/routes';

// A route is {name, component, options?}. With `tabIcon`, an Ionicons name, it is a tab; the tabs
// appear in this order.
const routes = [
  ...homeRoutes,
  ...budgetRoutes,
  ...claimRoutes,
  ...kilometreRoutes,
  ...settingsRoutes,
  ...balanceRoutes,
  ...leaseRoutes,
  ...notificationRoutes,
  ...statementRoutes,
];

export const tabRoutes = routes.filter((route) => route.tabIcon);
export const stackRoutes = routes.filter((route) => !route.tabIcon);
