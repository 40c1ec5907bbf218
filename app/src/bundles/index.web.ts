import { onDemand } from '../core/on-demand';
import type * as onPhones from './index';

// Metro moves whatever two such files share into one that loads before Home. With a file for each route,
// that was most of the app, so there are only two.
const customer = onDemand(() => import('./customer'));
const consoles = onDemand(() => import('./consoles'));

export const ConsoleRoute = consoles.screen('ConsoleRoute');
export const DoorRoute = consoles.screen('DoorRoute');

export const customerScreen: typeof onPhones.customerScreen = customer.screen;

export const fetchCustomerScreens: typeof onPhones.fetchCustomerScreens = customer.download;
