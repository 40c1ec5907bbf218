import type { Readable } from 'node:stream';
import type { Prize } from '@faaji/contract/lottery';

/** What a provider says of one charge or vend. `reason` is shown to the customer. */
export interface Outcome {
  ref: string;
  status: 'success' | 'failed' | 'pending';
  token?: string | string[];
  /** How much the tokens hold, such as `44.4 kWh`. */
  units?: string;
  reason?: string;
}

export interface GatewayCard {
  token: string;
  /** The same for one card number whoever saves it, and no way back to the number. */
  fingerprint: string;
  brand: string;
  last4: string;
  expiry: string;
}

export type CardSetup = { status: 'success'; card: GatewayCard } | { status: 'failed' | 'pending' };

export interface LotteryDraw {
  /** The provider's own name for it. A `lottery` vend's target is this and the entries: `ref:4-17,9-23-88`. */
  ref: string;
  name: string;
  closesAt: Date;
  drawsAt: Date;
  priceKobo: number;
  prizes: Prize[];
  /** What the provider withholds from each prize. */
  taxPct: number;
  /** Null until the result is final. */
  numbers: number[] | null;
}

/**
 * Cards and everything bought from a provider. The same `reference` never acts twice.
 * A call that throws has an unknown outcome; only `failed` means that nothing happened.
 */
export interface Gateway {
  charge(cardToken: string, amountKobo: number, reference: string): Promise<Outcome>;
  vend(type: string, target: string, amountKobo: number, reference: string): Promise<Outcome>;
  status(reference: string): Promise<Outcome | { status: 'never_seen' }>;
  /** Whose meter or account this is. Nothing means that the biller has no such number. */
  lookUpAccount(billerCode: string, accountNumber: string): Promise<{ customerName: string } | undefined>;
  /** Every draw that closes at or after `since`, the coming ones included. */
  lotteryDraws(since: Date): Promise<LotteryDraw[]>;
  /** Opens a hosted card form, which sends the browser to `returnUrl` when it is done. */
  startCardSetup(reference: string, returnUrl: string): Promise<{ url: string }>;
  cardSetup(reference: string): Promise<CardSetup>;
}

export interface Sms {
  send(phone: string, text: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

/** Stored media. Keys under `public/` are served at `/media/`. */
export interface Files {
  directory: string;
  save(key: string, content: Readable | Buffer): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Ports {
  gateway: Gateway;
  sms: Sms;
  clock: Clock;
  files: Files;
}
