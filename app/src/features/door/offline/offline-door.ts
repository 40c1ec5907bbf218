import type { Conflict, ScanRequest, Verdict } from '@faaji/contract/api/door';
import { judgeScan, type ScanResult, type TicketState } from '@faaji/contract/door';
import { createStore } from 'zustand/vanilla';
import { type Listing, Lists } from './lists';
import { Outbox } from './outbox';
import type { DoorPorts } from './ports';
import { type Shelf, shelvesOf } from './shelf';

interface Progress {
  version: string;
  /** When the lists were last known to be whole and current. */
  listedAt?: number;
}

export interface DoorStatus extends Pick<Progress, 'listedAt'> {
  shows: Lists['shows'];
  unsynced: number;
  conflicts: Conflict[];
  /** The device refused to save something, which is now only in memory. */
  unsaved: boolean;
}

/** With `listedAt` if it came from the list and not from the server. */
export type DoorVerdict = Verdict & Pick<Progress, 'listedAt'>;

const STATE_AFTER: Partial<Record<ScanResult, TicketState>> = {
  admitted: 'used',
  already_used: 'used',
  transferred: 'transferred',
  refunded: 'refunded',
};

/** All that a store's door knows without the network. */
export class OfflineDoor {
  readonly status = createStore<DoorStatus>(() => ({
    shows: [],
    unsynced: 0,
    conflicts: [],
    unsaved: false,
  }));
  readonly storeId: string;
  readonly #ports: DoorPorts;
  readonly #lists: Lists;
  readonly #outbox: Outbox;
  readonly #savedProgress: Shelf<Progress>;
  readonly #restored: Promise<void>;
  #lastSync: Promise<unknown>;
  #progress?: Progress;

  constructor(storeId: string, ports: DoorPorts) {
    const openShelf = shelvesOf(storeId, ports.storage, () => this.status.setState({ unsaved: true }));
    this.storeId = storeId;
    this.#ports = ports;
    this.#lists = new Lists(ports, openShelf);
    this.#outbox = new Outbox(ports, openShelf);
    this.#savedProgress = openShelf('progress');
    this.#lastSync = this.#restored = this.#restore();
  }

  async find(code: string): Promise<Listing | undefined> {
    await this.#restored;
    return this.#lists.find(code);
  }

  /** The server would admit such a ticket a second time. */
  isUnsynced(listing: Listing | undefined): boolean {
    return listing !== undefined && this.#outbox.waiting.has(listing.ticket.key);
  }

  /** Gives the server's verdict as far as the list knows. An admission is saved before it is announced. */
  async judge(request: ScanRequest, listing: Listing | undefined): Promise<DoorVerdict> {
    const listedAt = this.#progress?.listedAt;
    if (!listing) return { result: 'unknown', listedAt };

    const { qrCode, scanId, admitEarly, showtimeId, eventId } = request;
    const [{ show, ticket }, storeId, now] = [listing, this.storeId, new Date(this.#ports.now())];
    const earlier = this.#outbox.waiting.get(ticket.key);
    const result = judgeScan(
      { scanId, storeId, admitEarly, showId: showtimeId ?? eventId },
      { ...show, storeId, showId: show.id, scanId: null, status: earlier ? 'used' : ticket.status },
      now,
    );
    if (result === 'admitted') {
      await this.#outbox.add(ticket.key, { qrCode, scanId, showId: show.id, scannedAt: now.toISOString() });
      await this.note(listing, result);
    }
    const firstScan = earlier && { at: earlier.scannedAt, by: 'this door' };
    return { result, listedAt, firstScan, ticket: { show, seat: ticket.seat, tier: ticket.tier } };
  }

  /** Puts a verdict on the list at once, in case the network drops before the next sync. */
  async note(listing: Listing | undefined, result: ScanResult): Promise<void> {
    const state = STATE_AFTER[result];
    if (listing && state) await this.#lists.mark(listing, state);
    this.#publish();
  }

  /** Sends the waiting scans, then freshens the lists, `showId`'s among them. Syncs take turns. */
  sync(showId?: string): Promise<void> {
    const turn = this.#lastSync.then(async () => {
      try {
        await this.#outbox.sendAll(() => this.#publish());
      } finally {
        await this.#freshen(showId);
      }
    });
    this.#lastSync = turn.catch(() => this.#publish());
    return turn;
  }

  async dismissConflicts(): Promise<void> {
    await this.#outbox.dismissConflicts();
    this.#publish();
  }

  async #restore(): Promise<void> {
    [[this.#progress]] = await Promise.all([
      this.#savedProgress.read(),
      this.#lists.restore(),
      this.#outbox.restore(),
    ]);
    this.#publish();
  }

  async #freshen(showId: string | undefined): Promise<void> {
    const index = await this.#ports.fetchIndex({ showId, since: this.#progress?.version });
    const [since, listedAt] = [this.#progress?.version ?? index.version, this.#ports.now()];
    if (!this.#progress) {
      // Lists with no version are of unknown age.
      await this.#lists.match({ ...index, showIds: [] }, since);
      await this.#advance({ version: since });
    }
    await this.#lists.match(index, since);
    await this.#advance({ version: index.version, listedAt });
  }

  async #advance(progress: Progress): Promise<void> {
    this.#progress = progress;
    // After a failed save, a restart must ask again for all that has changed since.
    if (!this.status.getState().unsaved) await this.#savedProgress.save([['lists', progress]]);
    this.#publish();
  }

  #publish(): void {
    this.status.setState({
      listedAt: this.#progress?.listedAt,
      shows: this.#lists.shows,
      unsynced: this.#outbox.waiting.size,
      conflicts: [...this.#outbox.conflicts.values()],
    });
  }
}
