import { z } from 'zod';
import { DELIVERY_FEE_RANGE, ITEM_PRICE_RANGE, ORDER_STEPS, parseAddress, parseMenuName } from '../food.ts';
import { WEEKDAYS } from '../hours.ts';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { flag, id, instant, kobo, koboWithin, pageOf, pageQuery, reason, rule, text } from './fields.ts';
import { uploadedImage } from './uploads.ts';

const allDiffer = (values: string[]) => new Set(values).size === values.length;

export const foodRequest = z.object({
  kind: z.literal('food'),
  storeId: id,
  items: z
    .array(z.object({ menuItemId: id, qty: z.int().min(1).max(LIMITS.quantityPerItem) }))
    .min(1, 'Choose something to order.')
    .max(LIMITS.itemsPerOrder)
    .refine(
      (items) => allDiffer(items.map((item) => item.menuItemId)),
      'List each item once, with its quantity.',
    ),
  address: text(LIMITS.addressLength).superRefine(rule((value) => parseAddress(value).error)),
  note: text(LIMITS.noteLength).optional(),
});

const timeOfDay = z.iso.time({ precision: -1, error: 'Write a time like 18:30.' });

const delivery = z.object({
  deliveryFeeKobo: koboWithin(DELIVERY_FEE_RANGE),
  hours: z
    .array(z.object({ opens: timeOfDay, closes: timeOfDay }).nullable())
    .length(WEEKDAYS.length)
    .describe(
      'Monday to Sunday in Lagos; null is a day off. Unless `closes` is the later, it is on the next day.',
    ),
});
export type Delivery = Wire<typeof delivery>;

const restaurant = delivery.extend({
  id,
  name: z.string(),
  area: z.string(),
  about: z.string(),
  imageUrl: z.string().nullable(),
  favourite: z.boolean(),
});
export type Restaurant = Wire<typeof restaurant>;

const menuItem = z.object({
  id,
  name: z.string(),
  about: z.string(),
  priceKobo: kobo,
  imageUrl: z.string().nullable(),
  soldOut: z.boolean(),
  withdrawn: z.boolean(),
});
export type MenuItem = Wire<typeof menuItem>;

const menuSection = z.object({ id, name: z.string(), items: z.array(menuItem) });
export type MenuSection = Wire<typeof menuSection>;

const menu = restaurant.extend({ sections: z.array(menuSection) });
export type Menu = Wire<typeof menu>;

const menuName = text(LIMITS.nameLength).superRefine(rule((value) => parseMenuName(value).error));

const itemDraft = z.object({
  section: menuName.describe('The name of a section, which is added if it is new.'),
  name: menuName,
  about: text(LIMITS.noteLength).default(''),
  priceKobo: koboWithin(ITEM_PRICE_RANGE),
  imageUrl: uploadedImage.nullable().default(null),
  withdrawn: z.boolean().default(false),
});
export type ItemDraft = z.output<typeof itemDraft>;

const orderStatus = z.enum([...ORDER_STEPS, 'cancelled']);

const order = z.object({
  id: id.describe('Also the id of its payment.'),
  reference: z.string(),
  storeId: id,
  storeName: z.string(),
  imageUrl: z.string().nullable(),
  items: z.array(z.object({ menuItemId: id, name: z.string(), qty: z.int(), priceKobo: kobo })),
  deliveryFeeKobo: kobo,
  feeKobo: kobo,
  totalKobo: kobo,
  address: z.string(),
  note: z.string(),
  status: orderStatus,
  history: z.array(z.object({ status: orderStatus, at: z.iso.datetime() })),
  cancellation: z.object({ title: z.string(), detail: z.string() }).nullable(),
  placedAt: instant,
  acceptBy: instant.describe('When it cancels itself, unless the store has accepted it.'),
});
export type Order = Wire<typeof order>;

const kitchenOrder = order.extend({ customerName: z.string().nullable(), customerPhone: z.string() });
export type KitchenOrder = Wire<typeof kitchenOrder>;

const ordersQuery = pageQuery.extend({
  live: flag.optional().describe('True for orders under way, false for those delivered or cancelled.'),
});

export const foodEndpoints = {
  'GET /restaurants': {
    summary: 'Lagos restaurants and grocery stores, by name',
    access: 'customer',
    query: pageQuery.extend({
      search: text(LIMITS.nameLength).optional().describe('Part of a store’s name or area, or of an item.'),
      favourites: flag.optional(),
    }),
    answer: pageOf(restaurant),
  },
  'GET /restaurants/:id': { summary: 'A restaurant with its menu', access: 'customer', answer: menu },
  'PUT /restaurants/:id/favourite': {
    summary: 'Add a restaurant to the caller’s favourites, or take it out',
    access: 'customer',
    body: z.object({ favourite: z.boolean() }),
  },
  'GET /addresses': {
    summary: 'The addresses that the caller has ordered to, latest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(z.object({ id, address: z.string() })),
  },
  'DELETE /addresses/:id': { summary: 'Forget an address', access: 'customer' },
  'GET /orders': {
    summary: 'The caller’s food orders, newest first',
    access: 'customer',
    query: ordersQuery,
    answer: pageOf(order),
  },
  'GET /orders/:id': { summary: 'One food order', access: 'customer', answer: order },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that is not yet accepted, for a full refund; safe to repeat',
    access: 'customer',
  },
  'GET /stores/:storeId/food-orders': {
    summary: 'A kitchen’s orders, newest first',
    access: 'staff',
    query: ordersQuery,
    answer: pageOf(kitchenOrder),
  },
  'PUT /stores/:storeId/food-orders/:id/status': {
    summary: 'Move an order forward; safe to repeat',
    access: 'staff',
    body: z.object({ status: z.enum(ORDER_STEPS).exclude(['placed']) }),
  },
  'POST /stores/:storeId/food-orders/:id/cancel': {
    summary: 'Cancel an order that is not yet delivered, with a full refund; safe to repeat',
    access: 'staff',
    body: z.object({ reason }),
  },
  'GET /stores/:storeId/menu': {
    summary: 'The whole menu, withdrawn items too',
    access: 'staff',
    answer: z.object({ sections: z.array(menuSection) }),
  },
  'PUT /stores/:storeId/menu/sections': {
    summary: 'Rename the menu’s sections and put them in this order',
    access: 'owner',
    body: z.object({
      sections: z
        .array(z.object({ id, name: menuName }))
        .min(1)
        .max(LIMITS.itemsPerMenu)
        .refine(
          (all) => allDiffer(all.map(({ name }) => name.toLowerCase())),
          'Two sections have the same name.',
        ),
    }),
  },
  'POST /stores/:storeId/menu/items': {
    summary: 'Add an item to the menu',
    access: 'owner',
    body: itemDraft,
    answer: menuItem,
  },
  'PUT /stores/:storeId/menu/items/:id': {
    summary: 'Change or withdraw an item; orders keep the name and price they were placed with',
    access: 'owner',
    body: itemDraft,
    answer: menuItem,
  },
  'PUT /stores/:storeId/menu/items/:id/sold-out': {
    summary: 'Mark an item as sold out, or as back on sale',
    access: 'staff',
    body: z.object({ soldOut: z.boolean() }),
  },
  'GET /stores/:storeId/delivery': {
    summary: 'A restaurant’s opening hours and delivery fee',
    access: 'staff',
    answer: delivery,
  },
  'PUT /stores/:storeId/delivery': {
    summary: 'Set the opening hours and the delivery fee',
    access: 'owner',
    body: delivery,
  },
} as const satisfies Endpoints;
