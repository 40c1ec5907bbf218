import { randomUUID } from 'node:crypto';
import type { GatewayCard } from '../../src/ports.ts';

export const TEST_CARDS = [
  { number: '4111 1111 1111 1111', brand: 'Visa', result: 'pays' },
  { number: '5061 0000 0000 4417', brand: 'Verve', result: 'pays' },
  { number: '5100 0000 0000 0008', brand: 'Mastercard', result: 'is saved, but every charge is declined' },
  { number: '4000 0000 0000 0002', brand: 'Visa', result: 'is declined at once' },
] as const;

export const tokenise = (
  { number, brand, result }: (typeof TEST_CARDS)[number],
  expiry: string,
): GatewayCard => ({
  token: `${result === 'pays' ? 'card' : 'declining'}-${randomUUID()}`,
  fingerprint: `${brand}-${number.slice(-4)}`,
  brand,
  last4: number.slice(-4),
  expiry,
});

export const declinesCharges = (token: string): boolean => token.startsWith('declining-');
