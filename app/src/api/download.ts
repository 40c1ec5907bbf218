import type { Route } from '@faaji/contract/api';
import type { Problem } from '@faaji/contract/problems';
import { MINUTE_MS } from '@faaji/contract/time';
import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../device/save-file';
import { ApiError } from './errors';
import { withToken } from './tokens';
import { ask, type Input } from './transport';

/** Keeps the bytes as they came: decoding them would drop the mark that tells Excel they are UTF-8. */
const AS_FILE = { responseType: 'arrayBuffer', timeout: 2 * MINUTE_MS, retry: false } as const;

const readProblem: (json: string) => Problem = JSON.parse;

async function fetchFile<R extends Route>(route: R, input: Input<R>, accessToken: string) {
  const { ok, headers, _data: bytes = new ArrayBuffer(0) } = await ask(route, input, accessToken, AS_FILE);
  if (ok) return { bytes, mimeType: headers.get('content-type')?.split(';')[0] ?? '' };
  const { code, detail } = readProblem(new TextDecoder().decode(bytes));
  throw new ApiError(code, detail);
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
