import { type ListedTicket, packTickets, type TicketGroup, unpackTickets } from '@faaji/contract/door-list';
import type { Shelf } from './shelf';

/** A key's first character spreads a list over 64 rows, each about 15 kB at 20,000 tickets. */
const rowOf = ({ key }: ListedTicket) => key.charAt(0);

/** One show's tickets, found by the hash of either code. */
export class TicketList {
  size = 0;
  admitted = 0;
  readonly #byHash = new Map<string, ListedTicket>();
  readonly #rows = new Map<string, Map<string, ListedTicket>>();
  readonly #shelf: Shelf<TicketGroup[]>;

  constructor(shelf: Shelf<TicketGroup[]>) {
    this.#shelf = shelf;
  }

  async restore(): Promise<void> {
    for (const ticket of unpackTickets((await this.#shelf.read()).flat())) this.#put(ticket);
  }

  find(hash: string): ListedTicket | undefined {
    return this.#byHash.get(hash);
  }

  /** Adds or replaces tickets, and rewrites only the rows that they are in. */
  async update(tickets: ListedTicket[]): Promise<void> {
    for (const ticket of tickets) this.#put(ticket);
    const touched = [...new Set(tickets.map(rowOf))];
    await this.#shelf.save(touched.map((name) => [name, packTickets(this.#row(name).values())]));
  }

  erase(): Promise<void> {
    return this.#shelf.clear();
  }

  #row(name: string): Map<string, ListedTicket> {
    const row = this.#rows.get(name) ?? new Map<string, ListedTicket>();
    this.#rows.set(name, row);
    return row;
  }

  #put(ticket: ListedTicket): void {
    const row = this.#row(rowOf(ticket));
    const old = row.get(ticket.key);
    // The server has yet to hear that this door admitted it.
    if (old?.status === 'used' && ticket.status === 'active') return;

    if (old) {
      this.#byHash.delete(old.qrHash);
      this.#byHash.delete(old.shortHash);
    } else this.size += 1;
    this.admitted += Number(ticket.status === 'used') - Number(old?.status === 'used');
    row.set(ticket.key, ticket);
    this.#byHash.set(ticket.qrHash, ticket).set(ticket.shortHash, ticket);
  }
}
