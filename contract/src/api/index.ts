import { z } from 'zod';
import { accountEndpoints } from './account.ts';
import { activityEndpoints } from './activity.ts';
import { airtimeEndpoints, airtimeRequest } from './airtime.ts';
import { auditEndpoints } from './audit.ts';
import { billEndpoints, billerAdminEndpoints, billRequest } from './bills.ts';
import { bookEndpoints } from './books.ts';
import { cinemaEndpoints } from './cinema.ts';
import { dataEndpoints, dataRequest } from './data.ts';
import { donateEndpoints, donateRequest } from './donate.ts';
import { doorEndpoints } from './door.ts';
import { eventEndpoints, eventRequest } from './events.ts';
import { flagEndpoints } from './flags.ts';
import { foodEndpoints, foodRequest } from './food.ts';
import { identityEndpoints } from './identity.ts';
import { instoreEndpoints, instoreRequest } from './instore.ts';
import { lotteryEndpoints, lotteryRequest } from './lottery.ts';
import { movieEndpoints, movieRequest } from './movies.ts';
import { musicEndpoints } from './music.ts';
import { noticeEndpoints } from './notices.ts';
import { paymentEndpoints } from './payments.ts';
import { payoutEndpoints } from './payouts.ts';
import { rewardEndpoints } from './rewards.ts';
import { saleEndpoints } from './sales.ts';
import { sendEndpoints, sendRequest } from './send.ts';
import { serviceEndpoints } from './services.ts';
import { supportEndpoints } from './support.ts';
import { storeConsoleEndpoints, storeEndpoints } from './stores.ts';
import { ticketEndpoints } from './tickets.ts';
import { uploadEndpoints } from './uploads.ts';
import { fundRequest, walletEndpoints } from './wallet.ts';

const paymentRequest = z.discriminatedUnion('kind', [
  // Everything that can be paid for.
  airtimeRequest,
  dataRequest,
  fundRequest,
  billRequest,
  sendRequest,
  movieRequest,
  eventRequest,
  donateRequest,
  instoreRequest,
  lotteryRequest,
  foodRequest,
]);

export const checkoutEndpoints = paymentEndpoints(paymentRequest);

/** The whole API under `/v1`. Validation, access, OpenAPI and the app's client all come from this table. */
export const endpoints = {
  ...identityEndpoints,
  ...accountEndpoints,
  ...checkoutEndpoints,
  ...noticeEndpoints,
  ...storeEndpoints,
  ...storeConsoleEndpoints,
  ...saleEndpoints,
  ...payoutEndpoints,
  ...uploadEndpoints,
  ...walletEndpoints,
  ...rewardEndpoints,
  ...billEndpoints,
  ...billerAdminEndpoints,
  ...sendEndpoints,
  ...activityEndpoints,
  ...airtimeEndpoints,
  ...dataEndpoints,
  ...ticketEndpoints,
  ...doorEndpoints,
  ...movieEndpoints,
  ...cinemaEndpoints,
  ...eventEndpoints,
  ...donateEndpoints,
  ...instoreEndpoints,
  ...lotteryEndpoints,
  ...musicEndpoints,
  ...foodEndpoints,
  ...flagEndpoints,
  ...supportEndpoints,
  ...serviceEndpoints,
  ...auditEndpoints,
  ...bookEndpoints,
};

export type Api = typeof endpoints;
export type Route = keyof Api;

/** The names of a route's path parameters: `'id'` for `'GET /payments/:id'`. */
export type ParamName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamName<Tail>
    : Rest
  : never;

/** A request for a quote as the app sends it, and as the server has read it. */
export type PaymentRequest = z.input<typeof paymentRequest>;
export type PaymentKind = PaymentRequest['kind'];
export type RequestOf<Kind extends PaymentKind> = Extract<z.output<typeof paymentRequest>, { kind: Kind }>;
