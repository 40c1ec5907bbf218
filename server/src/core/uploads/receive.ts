import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { type FileRule, fileSizeError } from '@faaji/contract/files';
import { MINUTE_MS } from '@faaji/contract/time';
import type { FastifyRequest } from 'fastify';
import { DRAFTS } from '../../platform/disk-files.ts';
import { Refusal } from '../../platform/errors.ts';
import { countCall } from '../../platform/rates.ts';
import type { Caller, Context } from '../context.ts';

/** A phone that loses its network closes nothing, so a body this quiet is dropped. */
const SILENCE_MS = 2 * MINUTE_MS;

/** Streams a request's body to a file that lasts for as long as `work` runs. */
export async function receiveFile(
  ctx: Context,
  { caller, request }: { caller: Caller; request: FastifyRequest },
  rule: FileRule,
  work: (path: string) => unknown,
): Promise<unknown> {
  requireSize(Number(request.headers['content-length'] ?? 0), rule);
  await countCall(ctx, 'uploads', caller.id);
  const key = `${DRAFTS}/${randomUUID()}`;
  try {
    await ctx.files.save(key, Readable.from(boundedBody(request.raw, rule)));
    return await work(join(ctx.files.directory, key));
  } finally {
    await ctx.files.remove(key);
  }
}

/** A body sent in chunks declares no length, so the bytes are counted too. */
async function* boundedBody(body: IncomingMessage, rule: FileRule): AsyncIterable<Buffer> {
  // Destroying the body would close the connection that the refusal has to go back on.
  const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
  let bytes = 0;
  const silence = setTimeout(() => body.destroy(), SILENCE_MS);
  try {
    for await (const chunk of chunks) {
      silence.refresh();
      requireSize((bytes += chunk.length), rule);
      yield chunk;
    }
  } catch (error) {
    body.resume();
    throw error instanceof Refusal ? error : new Refusal('invalid_request', 'The upload was cut short.');
  } finally {
    clearTimeout(silence);
  }
}

function requireSize(bytes: number, rule: FileRule): void {
  const error = fileSizeError(bytes, rule);
  if (error) throw new Refusal('too_large', error);
}
