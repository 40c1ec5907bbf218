import { type AmountRange, naira } from './money.ts';
import type { Parsed } from './parsed.ts';
import { MINUTE_MS } from './time.ts';
import { plural } from './words.ts';

/** The way forward. An order can leave it only for `cancelled`. */
export const ORDER_STEPS = ['placed', 'accepted', 'preparing', 'dispatched', 'delivered'] as const;
export type OrderStep = (typeof ORDER_STEPS)[number];
export type OrderStatus = OrderStep | 'cancelled';
export type LiveStatus = Exclude<OrderStep, 'delivered'>;
export type KitchenStep = Exclude<OrderStep, 'placed'>;

export const isLive = (status: OrderStatus): status is LiveStatus =>
  status !== 'delivered' && status !== 'cancelled';

export const ACCEPT_WITHIN_MINUTES = 15;
export const ACCEPT_WITHIN_MS = ACCEPT_WITHIN_MINUTES * MINUTE_MS;

export const DELIVERY_CITY = 'Lagos';

export const ITEM_PRICE_RANGE: AmountRange = { minKobo: naira(10), maxKobo: naira(1_000_000) };
export const DELIVERY_FEE_RANGE: AmountRange = { minKobo: 0, maxKobo: naira(50_000) };

/** `2 × Party jollof` */
export const nameLine = ({ qty, name }: { qty: number; name: string }): string => `${qty} × ${name}`;

/** `3 items` */
export const countItems = (lines: { qty: number }[]): string =>
  plural(
    lines.reduce((sum, { qty }) => sum + qty, 0),
    'item',
  );

export function parseAddress(typed: string): Parsed<string> {
  const value = typed.trim();
  return value === '' ? { error: 'Enter the address to deliver to.' } : { value };
}

export function parseMenuName(typed: string): Parsed<string> {
  const value = typed.trim();
  return value === '' ? { error: 'Enter a name.' } : { value };
}
