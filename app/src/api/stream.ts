import type { Api, Route } from '@faaji/contract/api';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { useIsFocused } from 'expo-router';
import { fetch } from 'expo/fetch';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppInFront } from '../device/in-front';
import { checkConnection, useOnline } from './connection';
import { ApiError } from './errors';
import { withToken } from './tokens';
import { type Input, urlOf } from './transport';

type StreamRoute = { [R in Route]: Api[R] extends { produces: 'text/event-stream' } ? R : never }[Route];

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10_000;
/** The server speaks every 25 seconds, so a connection this quiet has died unnoticed. */
const SILENCE_MS = 60_000;
/** It also speaks at once, unless a proxy on the way is holding the stream back. */
const GREETING_MS = 10_000;

const CHANGED = { event: 'changed', data: '{}' };

/** Reads one connection until it ends. */
async function read(
  url: string,
  headers: Record<string, string>,
  connection: AbortController,
  onText: (text: string) => void,
) {
  const giveUpAfter = (ms: number) => setTimeout(() => connection.abort(), ms);
  let silence = giveUpAfter(GREETING_MS);
  try {
    const { status, body } = await fetch(url, {
      headers: { ...headers, accept: 'text/event-stream' },
      signal: connection.signal,
    });
    if (status !== 200 || !body)
      throw new ApiError(status === 401 ? 'signed_out' : 'unavailable', 'The stream was refused.');

    const [reader, decoder] = [body.getReader(), new TextDecoder()];
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = giveUpAfter(SILENCE_MS);
      onText(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(silence);
  }
}

/** Keeps a stream open, resuming from `place`, until the returned function is called. */
function keepOpen(
  url: string,
  place: { lastEventId: string },
  onEvent: (event: EventSourceMessage) => void,
): () => void {
  let connection: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  async function connect() {
    const attempt = (connection = new AbortController());
    const parser = createParser({
      onEvent(event) {
        place.lastEventId = event.id ?? place.lastEventId;
        onEvent(event);
      },
    });
    await withToken((token) =>
      read(url, { authorization: `Bearer ${token}`, 'last-event-id': place.lastEventId }, attempt, (text) => {
        retryMs = FIRST_RETRY_MS;
        parser.feed(text);
      }),
    ).catch(() => connection && void checkConnection());
    if (!connection) return;

    retry = setTimeout(() => {
      onEvent(CHANGED);
      void connect();
    }, retryMs);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  }
  void connect();

  return () => {
    clearTimeout(retry);
    connection?.abort();
    connection = undefined;
  };
}

/**
 * Hears a stream while its screen is in front. Each try at connecting after the first counts as a `changed`
 * event, so a screen that reloads on every event misses nothing, and polls where no stream gets through.
 */
export function useStream<R extends StreamRoute>(
  route: R,
  { params, inBackground }: Input<R> & { inBackground?: boolean },
  onEvent: (event: EventSourceMessage) => unknown,
): void {
  const url = urlOf(route, params);
  const wanted = [useIsFocused(), useOnline(), useAppInFront() || inBackground].every(Boolean);
  const place = useRef<{ lastEventId: string }>(undefined);
  const hear = useEffectEvent(onEvent);

  useEffect(() => {
    if (!wanted) return undefined;
    if (place.current) hear(CHANGED);
    place.current ??= { lastEventId: '' };
    return keepOpen(url, place.current, (event) => void hear(event));
  }, [url, wanted]);
}
