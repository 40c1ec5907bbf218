import type { Route } from '@faaji/contract/api';
import type { Problem } from '@faaji/contract/problems';
import { MINUTE_MS } from '@faaji/contract/time';
import { useMutation } from '@tanstack/react-query';
import { ofetch } from 'ofetch';
import { saveFile } from '../device/save-file';
import { noteAnswer } from './connection';
import { ApiError } from './errors';
import { withToken } from './tokens';
import { type Input, urlOf } from './transport';

const TIMEOUT_MS = 2 * MINUTE_MS;

const readProblem: (json: string) => Problem = JSON.parse;

/** Keeps the bytes as they came: decoding them would drop the mark that tells Excel they are UTF-8. */
async function fetchFile<R extends Route>(route: R, { params, query }: Input<R>, accessToken: string) {
  const response = await ofetch
    .raw(urlOf(route, params), {
      query,
      headers: { authorization: `Bearer ${accessToken}` },
      responseType: 'arrayBuffer',
      timeout: TIMEOUT_MS,
      retry: false,
      ignoreResponseError: true,
    })
    .catch(() => undefined);

  if (!noteAnswer(response?.headers) || !response?._data) {
    throw new ApiError('no_answer', 'The download didn’t finish. Check your connection and try again.');
  }
  if (!response.ok) {
    const { code, detail } = readProblem(new TextDecoder().decode(response._data));
    throw new ApiError(code, detail);
  }
  return { bytes: response._data, mimeType: response.headers.get('content-type')?.split(';')[0] ?? '' };
}

/** Fetches what a GET endpoint answers, and saves it on the device as `fileName`. */
export function useDownload<R extends Route>(route: R) {
  return useMutation({
    async mutationFn(input: Input<R> & { fileName: string }) {
      const { mimeType, bytes } = await withToken((token) => fetchFile<R>(route, input, token));
      await saveFile(input.fileName, mimeType, bytes);
    },
  });
}
