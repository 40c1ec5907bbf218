import type { ComponentType } from 'react';
import * as customer from './customer';

export { ConsoleRoute, DoorRoute } from './consoles';

const SCREENS: Record<keyof typeof customer, ComponentType> = customer;

export const customerScreen = (name: keyof typeof SCREENS): ComponentType => SCREENS[name];

/** Less than a screen. On the web it draws nothing until the customer's screens have been fetched. */
export const customerPart = (name: keyof typeof SCREENS): ComponentType => SCREENS[name];

/** A phone has every screen from the start. */
export const fetchCustomerScreens = (): void => undefined;
