import type { Storage } from './ports';

/** Values of one kind, each in a row of its own, so that saving one rewrites no other. */
export class Shelf<Value> {
  readonly #storage: Storage;
  readonly #prefix: string;
  readonly #onFailure: () => void;

  /** A full device must not stop the queue at the door, so a failure is reported and never thrown. */
  constructor(storage: Storage, name: string, onFailure: () => void) {
    this.#storage = storage;
    this.#prefix = `${name}/`;
    this.#onFailure = onFailure;
  }

  async #keys(): Promise<string[]> {
    return (await this.#storage.getAllKeys()).filter((key) => key.startsWith(this.#prefix));
  }

  async read(): Promise<Value[]> {
    const rows = await this.#keys()
      .then((keys) => this.#storage.multiGet(keys))
      .catch(this.#onFailure);
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- only `save` writes these rows
    return (rows ?? []).flatMap(([, json]) => (json ? [JSON.parse(json) as Value] : []));
  }

  async save(values: [name: string, value: Value][]): Promise<void> {
    if (values.length === 0) return;
    await this.#storage
      .multiSet(values.map(([name, value]) => [this.#prefix + name, JSON.stringify(value)]))
      .catch(this.#onFailure);
  }

  async remove(names: string[]): Promise<void> {
    if (names.length === 0) return;
    await this.#storage.multiRemove(names.map((name) => this.#prefix + name)).catch(this.#onFailure);
  }

  async clear(): Promise<void> {
    const keys = await this.#keys().catch(this.#onFailure);
    await this.remove((keys ?? []).map((key) => key.slice(this.#prefix.length)));
  }
}

export type OpenShelf = <Value>(name: string) => Shelf<Value>;

export const shelvesOf =
  (storeId: string, storage: Storage, onFailure: () => void): OpenShelf =>
  (name) =>
    new Shelf(storage, `door/${storeId}/${name}`, onFailure);
