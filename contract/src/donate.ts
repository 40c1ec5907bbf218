import { type AmountRange, naira } from './money.ts';

export const DONATION_RANGE: AmountRange = { minKobo: naira(100), maxKobo: naira(1_000_000) };
