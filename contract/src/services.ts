import { type AmountRange, naira } from './money.ts';

/** Capped, so that a slip of the keyboard cannot cost every customer a fortune. */
export const FEE_RANGE: AmountRange = { minKobo: 0, maxKobo: naira(5000) };

/** Licences and app stores regulate these two. */
export const canSwitchOff = (kind: string): boolean => kind === 'lottery' || kind === 'donate';
