import type { ListIndex, ListPage, ListQuery } from '@faaji/contract/api/door';
import { storedCode, type TicketState } from '@faaji/contract/door';
import { DOOR_LIST, type ListedTicket, saltedCode, unpackTickets } from '@faaji/contract/door-list';
import type { DoorPorts } from './ports';
import type { OpenShelf, Shelf } from './shelf';
import { TicketList } from './ticket-list';

interface Heading {
  show: ListPage['show'];
  size: number;
  /** Where to go on from, if its first download was cut short. */
  resumeAt: string | null;
}

export interface Listing {
  show: ListPage['show'];
  ticket: ListedTicket;
}

/** The lists of a store's coming shows, as this device holds them. */
export class Lists {
  readonly #held = new Map<string, Heading & { tickets: TicketList }>();
  readonly #ports: DoorPorts;
  readonly #openShelf: OpenShelf;
  readonly #headings: Shelf<Heading>;

  constructor(ports: DoorPorts, openShelf: OpenShelf) {
    this.#ports = ports;
    this.#openShelf = openShelf;
    this.#headings = openShelf('shows');
  }

  get shows() {
    return [...this.#held.values()]
      .map(({ show, tickets }) => ({ ...show, admitted: tickets.admitted }))
      .sort((one, other) => Date.parse(one.startsAt) - Date.parse(other.startsAt));
  }

  async restore(): Promise<void> {
    for (const heading of await this.#headings.read()) {
      const tickets = this.#ticketsOf(heading.show.id);
      await tickets.restore();
      // One that was saved only in part is downloaded again.
      if (tickets.size >= heading.size) this.#held.set(heading.show.id, { ...heading, tickets });
    }
  }

  /** Costs one hash and one look-up for each show, however many tickets they have. */
  async find(presented: string): Promise<Listing | undefined> {
    const code = storedCode(presented);
    const listings = [...this.#held.values()].map(async ({ show, tickets }) => {
      const hash = await this.#ports.sha256(saltedCode(show.id, code));
      const ticket = tickets.find(hash.slice(0, DOOR_LIST.hashLength));
      return ticket && { show, ticket };
    });
    return (await Promise.all(listings)).find(Boolean);
  }

  async mark({ show, ticket }: Listing, status: TicketState): Promise<void> {
    const tickets = this.#held.get(show.id)?.tickets;
    const current = tickets?.find(ticket.qrHash);
    if (current && current.status !== status) await tickets?.update([{ ...current, status }]);
  }

  /** Drops the lists that are over, downloads the new ones, and takes what changed in the rest. */
  async match({ showIds, changedIds }: ListIndex, since: string): Promise<void> {
    for (const { show } of [...(await this.#headings.read()), ...this.#held.values()]) {
      if (!showIds.includes(show.id)) await this.#drop(show.id);
    }
    for (const showId of showIds) {
      const held = this.#held.get(showId);
      if (!held) await this.#download(showId, {});
      if (held?.resumeAt) await this.#download(showId, { cursor: held.resumeAt });
      if (held && changedIds.includes(showId)) await this.#download(showId, { since });
    }
  }

  #ticketsOf(showId: string): TicketList {
    return this.#held.get(showId)?.tickets ?? new TicketList(this.#openShelf(`tickets/${showId}`));
  }

  async #drop(showId: string): Promise<void> {
    await this.#ticketsOf(showId).erase();
    await this.#headings.remove([showId]);
    this.#held.delete(showId);
  }

  async #download(showId: string, query: ListQuery): Promise<void> {
    const { show, groups, nextCursor } = await this.#ports.fetchPage(showId, query);
    const tickets = this.#ticketsOf(showId);
    await tickets.update(unpackTickets(groups));
    const heading = { show, size: tickets.size, resumeAt: query.since ? null : nextCursor };
    this.#held.set(showId, { ...heading, tickets });
    await this.#headings.save([[showId, heading]]);
    if (nextCursor) await this.#download(showId, { ...query, cursor: nextCursor });
  }
}
