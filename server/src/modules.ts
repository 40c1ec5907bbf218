import { auditLog } from './core/audit/index.ts';
import { checkout } from './core/checkout/index.ts';
import type { Kinds } from './core/checkout/kind.ts';
import type { Module } from './core/context.ts';
import { identity } from './core/identity/index.ts';
import { notices } from './core/notices/index.ts';
import { stores } from './core/stores/index.ts';
import { tickets } from './core/tickets/index.ts';
import { uploads } from './core/uploads/index.ts';
import { account } from './features/account/index.ts';
import { activity } from './features/activity/index.ts';
import { airtime, airtimeKind } from './features/airtime/index.ts';
import { billKind, bills } from './features/bills/index.ts';
import { books } from './features/books/index.ts';
import { data, dataKind } from './features/data/index.ts';
import { donate, donateKind } from './features/donate/index.ts';
import { door } from './features/door/index.ts';
import { eventKind, events } from './features/events/index.ts';
import { food, foodKind } from './features/food/index.ts';
import { instore, instoreKind } from './features/instore/index.ts';
import { lottery, lotteryKind } from './features/lottery/index.ts';
import { movieKind, movies } from './features/movies/index.ts';
import { rewards } from './features/rewards/index.ts';
import { music } from './features/music/index.ts';
import { payouts } from './features/payouts/index.ts';
import { sales } from './features/sales/index.ts';
import { send, sendKind } from './features/send/index.ts';
import { services } from './features/services/index.ts';
import { support } from './features/support/index.ts';
import { storeConsole } from './features/stores/index.ts';
import { fundKind, wallet } from './features/wallet/index.ts';

export const modules: Module[] = [
  identity,
  checkout,
  stores,
  tickets,
  notices,
  uploads,
  account,
  wallet,
  rewards,
  bills,
  send,
  activity,
  airtime,
  data,
  storeConsole,
  sales,
  payouts,
  door,
  movies,
  events,
  donate,
  instore,
  lottery,
  music,
  food,
  support,
  services,
  auditLog,
  books,
];

export const kinds: Kinds = {
  airtime: airtimeKind,
  data: dataKind,
  fund: fundKind,
  bill: billKind,
  send: sendKind,
  movie: movieKind,
  event: eventKind,
  donate: donateKind,
  instore: instoreKind,
  lottery: lotteryKind,
  food: foodKind,
};
