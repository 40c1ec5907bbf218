import { customerActions } from './customers.ts';
import { paymentActions } from './payments.ts';
import { showActions } from './shows.ts';
import { staffActions } from './staff.ts';
import { ticketActions } from './tickets.ts';

/**
 * What people do, each as often as its `weight` says. One with `on` is given something recent of such a type,
 * which is forgotten afterwards if the action `ends` it. It has succeeded unless `run` is refused or returns
 * false. Null means that there was nothing to do, and does not count as an operation.
 */
export const ACTIONS = [
  ...paymentActions,
  ...customerActions,
  ...ticketActions,
  ...showActions,
  ...staffActions,
];
