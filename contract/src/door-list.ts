import type { TicketState } from './door.ts';
import { HOUR_MS } from './time.ts';

export const DOOR_LIST = {
  /** A scanner holds the list of every show that starts this soon. */
  aheadMs: 12 * HOUR_MS,
  shows: 100,
  ticketsPerPage: 2000,
  scansPerSync: 100,
  versionParts: 50,
  /** In base 64, so 72 bits of SHA-256. */
  hashLength: 12,
} as const;

/** What is hashed for a list. With the show in it, no guessing can be done ahead or used twice. */
export const saltedCode = (showId: string, code: string): string => `${showId}:${code}`;

export interface ListedTicket {
  /** Stays the same when the ticket's codes are replaced. */
  key: string;
  qrHash: string;
  shortHash: string;
  seat: string | null;
  tier: string;
  status: TicketState;
}

/** Tickets as they are sent and stored, with what they share written once. */
export interface TicketGroup extends Pick<ListedTicket, 'tier' | 'status'> {
  tickets: [key: string, qrHash: string, shortHash: string, seat: string | null][];
}

export function packTickets(tickets: Iterable<ListedTicket>): TicketGroup[] {
  const groups = new Map<string, TicketGroup>();
  for (const { key, qrHash, shortHash, seat, tier, status } of tickets) {
    const name = `${status} ${tier}`;
    const group = groups.get(name) ?? { tier, status, tickets: [] };
    group.tickets.push([key, qrHash, shortHash, seat]);
    groups.set(name, group);
  }
  return [...groups.values()];
}

export const unpackTickets = (groups: TicketGroup[]): ListedTicket[] =>
  groups.flatMap(({ tier, status, tickets }) =>
    tickets.map(([key, qrHash, shortHash, seat]) => ({ key, qrHash, shortHash, seat, tier, status })),
  );
