import { Readable } from 'node:stream';
import { LIMITS } from '@faaji/contract/limits';
import { Refusal } from './errors.ts';

const HEARTBEAT_MS = 25_000;
const FULL = new Refusal('unavailable', 'Live updates are busy. Try again in a moment.', 10_000);

/** The body of one server-sent events answer. */
export class EventStream extends Readable {
  #finished = false;

  override _read(): void {}

  send(event: string, data: object, id?: string): void {
    this.write(`${id ? `id: ${id}\n` : ''}event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  write(text: string): void {
    // A reader this far behind has gone; it resumes from its last id if it comes back.
    if (this.readableLength > LIMITS.unreadStreamBytes) this.destroy();
    else if (!this.#finished) this.push(text);
  }

  finish(): void {
    this.#finished = true;
    this.push(null);
  }
}

export interface EventStreams {
  open(): EventStream;
  close(): void;
}

export function openEventStreams(): EventStreams {
  const streams = new Set<EventStream>();
  let closed = false;
  // Proxies and mobile networks drop a silent connection.
  const heartbeat = setInterval(() => streams.forEach((stream) => stream.write(':\n\n')), HEARTBEAT_MS);

  return {
    open() {
      if (streams.size >= LIMITS.openStreams) throw FULL;
      const stream = new EventStream();
      streams.add(stream.once('close', () => streams.delete(stream)));
      stream.write(':\n\n');
      if (closed) stream.finish();
      return stream;
    },
    close() {
      closed = true;
      clearInterval(heartbeat);
      for (const stream of streams) stream.finish();
    },
  };
}
