import { HOUR_MS, MINUTE_MS } from './time.ts';

export const MEGABYTE = 1024 * 1024;

/** Every bound on size and count. Each sits well above real use. */
export const LIMITS = {
  bodyBytes: 64 * 1024,
  imageBytes: 15 * MEGABYTE,
  imagePixels: 70_000_000,
  audioBytes: 50 * MEGABYTE,
  videoBytes: 200 * MEGABYTE,
  pageItems: 100,
  nameLength: 60,
  noteLength: 140,
  aboutLength: 2000,
  addressLength: 200,
  addressesPerCustomer: 5,
  staffPerStore: 500,
  itemsPerMenu: 500,
  itemsPerOrder: 50,
  quantityPerItem: 99,
  filmTitleLength: 100,
  filmMinutes: 600,
  screensPerCinema: 50,
  mapRows: 40,
  mapColumns: 60,
  scheduleDays: 366,
  sheetBytes: 2 * MEGABYTE,
  sheetUnpackedBytes: 16 * MEGABYTE,
  sheetRows: 5000,
  seatsPerHold: 10,
  heldSeatsPerCustomer: 40,
  ticketsPerOrder: 10,
  ticketsPerTier: 100_000,
  tiersPerEvent: 12,
  eventDays: 31,
  lotteryEntriesPerPayment: 100,
  cardsPerCustomer: 10,
  airtimeRulesPerCustomer: 100,
  plansPerBiller: 100,
  streamsPerCustomer: 20,
  waitingPinChecks: 256,
} as const;

/** Every bound on rate: so many calls in a window, counted across all servers. */
export const RATES = {
  codesPerPhone: { count: 5, windowMs: HOUR_MS },
  // A mobile network puts thousands of phones behind one address.
  codesPerAddress: { count: 1000, windowMs: HOUR_MS },
  codesOverall: { count: 50_000, windowMs: HOUR_MS },
  cardSetups: { count: 20, windowMs: HOUR_MS },
  dataExports: { count: 10, windowMs: HOUR_MS },
  uploads: { count: 300, windowMs: HOUR_MS },
  accountLookUps: { count: 60, windowMs: 10 * MINUTE_MS },
  quotes: { count: 600, windowMs: 10 * MINUTE_MS },
  recipientLookUps: { count: 60, windowMs: 10 * MINUTE_MS },
  invitations: { count: 30, windowMs: HOUR_MS },
} as const;
