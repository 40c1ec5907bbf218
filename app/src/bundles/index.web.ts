import { onDemand } from '../core/on-demand';
import type * as onPhones from './index';
import { loadSharedCode } from './shared-code.web';

declare global {
  /** Metro's way to download a file without running it. The shared code then comes in the same round trip. */
  function __prefetchImport(path: string): void;
}

const customer = onDemand(async () => {
  __prefetchImport('./customer');
  await loadSharedCode();
  return import('./customer');
});

const consoles = onDemand(async () => {
  __prefetchImport('./consoles');
  await loadSharedCode();
  return import('./consoles');
});

export const ConsoleRoute = consoles.screen('ConsoleRoute');
export const DoorRoute = consoles.screen('DoorRoute');

export const customerScreen: typeof onPhones.customerScreen = customer.screen;
export const customerPart: typeof onPhones.customerPart = customer.part;
export const fetchCustomerScreens: typeof onPhones.fetchCustomerScreens = customer.download;
