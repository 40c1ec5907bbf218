import type { Conflict, OfflineScan } from '@faaji/contract/api/door';
import { DOOR_LIST } from '@faaji/contract/door-list';
import type { DoorPorts } from './ports';
import type { OpenShelf, Shelf } from './shelf';

/** The admissions that the server has yet to hear of, and what it had against those that it has. */
export class Outbox {
  /** By ticket key. */
  readonly waiting = new Map<string, OfflineScan>();
  readonly conflicts = new Map<string, Conflict>();
  readonly #send: DoorPorts['sendScans'];
  readonly #savedScans: Shelf<{ key: string; scan: OfflineScan }>;
  readonly #savedConflicts: Shelf<Conflict>;

  constructor(ports: DoorPorts, openShelf: OpenShelf) {
    this.#send = ports.sendScans;
    this.#savedScans = openShelf('scans');
    this.#savedConflicts = openShelf('conflicts');
  }

  async restore(): Promise<void> {
    for (const { key, scan } of await this.#savedScans.read()) this.waiting.set(key, scan);
    for (const conflict of await this.#savedConflicts.read()) this.conflicts.set(conflict.id, conflict);
  }

  async add(key: string, scan: OfflineScan): Promise<void> {
    this.waiting.set(key, scan);
    await this.#savedScans.save([[key, { key, scan }]]);
  }

  async sendAll(onProgress?: () => void): Promise<void> {
    while (this.waiting.size > 0) {
      await this.#sendBatch();
      onProgress?.();
    }
  }

  /** A scan is forgotten only once its answer is kept, so a crash at any point repeats it at worst. */
  async #sendBatch(): Promise<void> {
    const batch = [...this.waiting].slice(0, DOOR_LIST.scansPerSync);
    const { conflicts } = await this.#send(batch.map(([, scan]) => scan));
    for (const conflict of conflicts) this.conflicts.set(conflict.id, conflict);
    await this.#savedConflicts.save(conflicts.map((conflict) => [conflict.id, conflict]));
    await this.#savedScans.remove(batch.map(([key]) => key));
    for (const [key] of batch) this.waiting.delete(key);
  }

  async dismissConflicts(): Promise<void> {
    const ids = [...this.conflicts.keys()];
    this.conflicts.clear();
    await this.#savedConflicts.remove(ids);
  }
}
