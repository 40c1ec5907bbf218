import { HOUR_MS, MINUTE_MS } from './time.ts';

export const MEGABYTE = 1024 * 1024;

/** Every bound on size and count. Each sits well above real use. */
export const LIMITS = {
  // One request.
  bodyBytes: 64 * 1024,
  bodyDepth: 16,
  imageBytes: 15 * MEGABYTE,
  imagePixels: 70_000_000,
  audioBytes: 50 * MEGABYTE,
  videoBytes: 200 * MEGABYTE,
  pageItems: 100,
  shortFieldLength: 100,
  tokenLength: 200,
  pushTokenLength: 2000,
  urlLength: 2000,
  /** The most that any QR code can hold. */
  qrLength: 7089,
  /** ₦1 trillion. Each service has a narrower range of its own. */
  amountKobo: 1e14,
  latestYear: 2999,

  // What customers and stores make and keep.
  nameLength: 60,
  noteLength: 140,
  aboutLength: 2000,
  addressLength: 200,
  addressesPerCustomer: 5,
  staffPerStore: 500,
  itemsPerMenu: 500,
  itemsPerOrder: 50,
  quantityPerItem: 99,
  movieTitleLength: 100,
  movieMinutes: 600,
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
  pointsPerRedemption: 100_000_000,
  cardsPerCustomer: 10,
  airtimeRulesPerCustomer: 100,
  plansPerBiller: 100,
  streamsPerCustomer: 20,
  pinChecksPerCustomer: 256,

  // One server process. A thousand buyers at the same instant fit in each line.
  waitingConnections: 4096,
  waitingRequests: 1500,
  waitingPinChecks: 1000,
  /** What either line is cut to once it overflows. */
  waitingInFlood: 100,
  writesInFlight: 3000,
  uploadsInFlight: 50,
  openStreams: 20_000,
  unreadStreamBytes: 256 * 1024,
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
  holds: { count: 600, windowMs: 10 * MINUTE_MS },
  ticketTransfers: { count: 300, windowMs: HOUR_MS },
  ruleChanges: { count: 300, windowMs: HOUR_MS },
  pinChanges: { count: 100, windowMs: HOUR_MS },
  statements: { count: 100, windowMs: HOUR_MS },
  listingChanges: { count: 1000, windowMs: HOUR_MS },
  doorSyncs: { count: 600, windowMs: 10 * MINUTE_MS },
  invitations: { count: 30, windowMs: HOUR_MS },
} as const;
