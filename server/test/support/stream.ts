import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';

/** Opens a stream as `user`. Its events gather in `events` until it is closed or the test ends. */
export async function listen(server, user, path = '/stream', lastEventId?) {
  const closing = new AbortController();
  const response = await fetch(`${server.url}/v1${path}`, {
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      ...(lastEventId && { 'last-event-id': lastEventId }),
    },
    signal: closing.signal,
  });
  const events = [];
  const parser = createParser({
    onEvent: ({ event, id, data }) => events.push({ event, id, ...JSON.parse(data) }),
  });
  const ended = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => undefined);

  const close = () => closing.abort();
  onTestFinished(close);
  return {
    status: response.status,
    events,
    named: (name) => events.filter(({ event }) => event === name),
    ended,
    close,
  };
}
