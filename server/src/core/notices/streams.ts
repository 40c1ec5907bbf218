import { id } from '@faaji/contract/api/fields';
import { LIMITS } from '@faaji/contract/limits';
import { MINUTE_MS } from '@faaji/contract/time';
import { NIL } from 'uuid';
import { Refusal } from '../../platform/errors.ts';
import type { EventStream } from '../../platform/event-streams.ts';
import type { Caller, Context } from '../context.ts';
import { accessTopic } from '../identity/sessions.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { noticesOf } from './notices.ts';

/** A stream that says `changed` each time the topic is woken, and then calls `onWake`. */
function openStream(ctx: Context, caller: Caller, topic: string, onWake?: () => void): EventStream {
  if (ctx.topics.listenerCount(accessTopic(caller.id)) >= LIMITS.streamsPerCustomer) {
    throw new Refusal('rate_limited', 'Too many live connections. Close another tab.', MINUTE_MS);
  }
  const stream = ctx.streams.open();
  const changed = () => {
    stream.send('changed', {});
    onWake?.();
  };
  return stream.once('close', ctx.topics.listen(topic, changed));
}

/** Streams a topic's changes. Its `ready` is the cue to read again: a change just before it went unheard. */
export function follow(ctx: Context, caller: Caller, topic: string): EventStream {
  const stream = openStream(ctx, caller, topic);
  stream.send('ready', {});
  return stream;
}

/** Asks `admit` again whenever the caller may have lost a sign-in or a right, and ends the stream if it refuses. */
export function keepAdmitted(
  ctx: Context,
  caller: Caller,
  stream: EventStream,
  admit: () => Promise<unknown>,
): void {
  const check = () => void admit().catch(() => stream.finish());
  stream.once('close', ctx.topics.listen(accessTopic(caller.id), check));
}

/** Streams the notices after `lastEventId`; without one, those from now on. */
export async function followNotices(
  ctx: Context,
  caller: Caller,
  lastEventId: unknown,
): Promise<EventStream> {
  const mine = noticesOf(ctx, caller.id);
  const resumeId = id.safeParse(lastEventId).data;
  const last = await (
    resumeId ? mine.where('id', '=', resumeId) : mine.orderBy('position', 'desc').limit(1)
  ).executeTakeFirst();
  let sent = last?.position ?? 0;

  async function sendNew(): Promise<void> {
    const rows = await mine
      .where('position', '>', sent)
      .orderBy('position')
      .limit(LIMITS.pageItems)
      .execute();
    for (const { position, ...notice } of rows) {
      stream.send(notice.type, notice, notice.id);
      sent = position;
    }
    if (rows.length === LIMITS.pageItems && !stream.destroyed) await sendNew();
  }

  // Reads take turns, so that no notice goes twice. After a failed one the client reconnects and resumes.
  let reading = Promise.resolve();
  const catchUp = () => {
    reading = reading.then(sendNew).catch(() => stream.finish());
  };
  const stream = openStream(ctx, caller, walletAccount(caller.id), catchUp);
  // A client that has had no notice yet still needs a place to resume from.
  if (!resumeId) stream.send('ready', {}, last?.id ?? NIL);
  catchUp();
  return stream;
}
