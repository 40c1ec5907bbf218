import type { Api, Route } from '@faaji/contract/api';
import { type FileRule, fileSizeError } from '@faaji/contract/files';
import type { Problem } from '@faaji/contract/problems';
import type { PickedFile } from '../device/pick-file';
import { api } from './client';
import { noteAnswer } from './connection';
import { ApiError } from './errors';
import { withToken } from './tokens';
import { type Answer, type Input, urlOf } from './transport';

type FileRoute = { [R in Route]: Api[R] extends { file: FileRule } ? R : never }[Route];

/** A large file may take many minutes, so only a connection that has stopped moving is given up on. */
const SILENCE_MS = 60_000;

export interface Upload {
  file: PickedFile;
  /** The endpoint's rule, so that a file that is too large costs no data. */
  rule: FileRule;
  /** How much has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Resolves when the request ends, however it ends. `fetch` would not report progress. */
const post = (url: string, token: string, { file, onProgress, signal }: Upload) =>
  new Promise<XMLHttpRequest>((resolve) => {
    const request = new XMLHttpRequest();
    const giveUp = () => request.abort();
    let silence = setTimeout(giveUp, SILENCE_MS);
    signal?.addEventListener('abort', giveUp);
    request.upload.addEventListener('progress', ({ loaded, total }) => {
      clearTimeout(silence);
      silence = setTimeout(giveUp, SILENCE_MS);
      if (total > 0) onProgress?.(loaded / total);
    });
    request.addEventListener('loadend', () => {
      clearTimeout(silence);
      resolve(request);
    });
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('authorization', `Bearer ${token}`);
    request.setRequestHeader('content-type', 'application/octet-stream');
    request.send(file.content);
    if (signal?.aborted) giveUp();
  });

/** Sends a file as the signed-in person, and throws an `ApiError` unless it is taken. */
export async function uploadFile<R extends FileRoute>(
  route: R,
  { params, query }: Input<R>,
  upload: Upload,
): Promise<Answer<R>> {
  const sizeError = fileSizeError(upload.file.bytes ?? 0, upload.rule);
  if (sizeError) throw new ApiError('too_large', sizeError);
  const given = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();

  // Without this, an expired token would come to light only after the whole file had been sent.
  await api('GET /me', {});
  return withToken(async (token) => {
    const request = await post(urlOf(route, params) + (search && `?${search}`), token, upload);
    if (upload.signal?.aborted || !noteAnswer({ get: (name) => request.getResponseHeader(name) })) {
      throw new ApiError('no_answer', 'The upload didn’t finish. Check your connection and try again.');
    }
    // oxlint-disable-next-line typescript/no-unsafe-assignment -- our server answers as the contract says
    const answer: Answer<R> & Problem = request.response;
    if (request.status >= 400) throw new ApiError(answer.code, answer.detail);
    return answer;
  });
}
