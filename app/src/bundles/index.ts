import type { ComponentType } from 'react';
import * as customer from './customer';

export { ConsoleRoute, DoorRoute } from './consoles';

export const customerScreen = (name: keyof typeof customer): ComponentType => customer[name];

/** A phone has every screen from the start. */
export const fetchCustomerScreens = (): void => undefined;
