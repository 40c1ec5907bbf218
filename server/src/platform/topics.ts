import pg from 'pg';
import type { Logger } from 'pino';

/** Tells every server that something changed. A wake-up carries no data: listeners read the rows. */
export interface Topics {
  wake: (topic: string) => void;
  /** Returns the way to stop listening. */
  listen: (topic: string, listener: () => void) => () => void;
  listenerCount: (topic: string) => number;
  close: () => Promise<void>;
}

const BATCH_MS = 50;
const RECONNECT_MS = 500;

export async function openTopics(databaseUrl: string, log: Logger): Promise<Topics> {
  const listeners = new Map<string, Set<() => void>>();
  const unsent = new Set<string>();
  let client: pg.Client | undefined;
  let reconnecting: NodeJS.Timeout | undefined;
  let sending = false;
  let closed = false;

  const tell = (topic: string) => listeners.get(topic)?.forEach((listener) => listener());

  async function connect(): Promise<void> {
    const fresh = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    fresh.on('error', (error) => log.warn(`Lost the connection for live updates: ${error.message}`));
    fresh.on('notification', ({ payload = '' }) => tell(payload));
    fresh.once('end', () => {
      client = undefined;
      if (!closed) reconnecting = setTimeout(() => void connect(), RECONNECT_MS);
    });
    try {
      await fresh.connect();
      await fresh.query('listen wake');
    } catch {
      return fresh.end();
    }
    if (closed) return fresh.end();
    client = fresh;
    // Anything may have changed while nobody was listening.
    for (const topic of listeners.keys()) tell(topic);
  }

  // NOTIFY inside a transaction makes commits queue, so wake-ups go afterwards, together.
  async function send(): Promise<void> {
    if (!client || sending || unsent.size === 0) return;
    const topics = [...unsent];
    unsent.clear();
    sending = true;
    await client
      .query(`select pg_notify('wake', topic) from unnest($1::text[]) topic`, [topics])
      .catch(() => topics.forEach((topic) => unsent.add(topic)));
    sending = false;
  }

  await connect();
  const batches = setInterval(() => void send(), BATCH_MS);

  return {
    wake: (topic) => void unsent.add(topic),
    listen(topic, listener) {
      const group = listeners.get(topic) ?? new Set();
      listeners.set(topic, group.add(listener));
      return () => {
        if (group.delete(listener) && group.size === 0) listeners.delete(topic);
      };
    },
    listenerCount: (topic) => listeners.get(topic)?.size ?? 0,
    async close() {
      closed = true;
      clearInterval(batches);
      clearTimeout(reconnecting);
      await send();
      await client?.end();
    },
  };
}
