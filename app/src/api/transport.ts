import type { Api, ParamName, Route } from '@faaji/contract/api';
import type { Endpoint, Wire } from '@faaji/contract/api/endpoint';
import type { Problem } from '@faaji/contract/problems';
import { type FetchOptions, ofetch, type ResponseType } from 'ofetch';
import { serverUrl } from './address';
import { noteAnswer } from './connection';
import { ApiError } from './errors';

const TIMEOUT_MS = 15_000;

type Schema = NonNullable<Endpoint['body']>;

export type Input<R extends Route> = Parts &
  ([ParamName<R>] extends [never] ? { params?: undefined } : { params: Record<ParamName<R>, string> }) &
  (Api[R] extends { query: Schema } ? { query?: Wire<Api[R]['query']> } : { query?: undefined }) &
  (Api[R] extends { body: Schema } ? { body: Wire<Api[R]['body']> } : { body?: undefined });

export type Answer<R extends Route> = Api[R] extends { answer: Schema } ? Wire<Api[R]['answer']> : void;

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

export const urlOf = (route: Route, params: Parts['params'] = {}): string =>
  serverUrl(
    route
      .replace(/^\w+ /, '/v1')
      .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
  );

/** Our server's response to one request, be it a refusal. It throws if there is none. */
export async function ask<R extends Route, Json, Type extends ResponseType = 'json'>(
  route: R,
  { params, query, body }: Input<R>,
  accessToken?: string,
  options?: FetchOptions<Type>,
) {
  const method = route.slice(0, route.indexOf(' '));
  const askedAt = performance.now();
  const response = await ofetch
    .raw<Json, Type>(urlOf(route, params), {
      method,
      query,
      body,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      timeout: TIMEOUT_MS,
      // Only a read is repeated unasked.
      retry: method === 'GET' ? 1 : 0,
      retryDelay: 300,
      ignoreResponseError: true,
      ...options,
    })
    .catch(() => undefined);

  if (noteAnswer(response?.headers, askedAt) && response) return response;
  throw new ApiError('no_answer', 'We can’t reach the network. Check your connection and try again.');
}

/** Makes one request, and throws an `ApiError` unless it succeeds. */
export async function send<R extends Route>(
  route: R,
  input: Input<R>,
  accessToken?: string,
): Promise<Answer<R>> {
  const response = await ask<R, Answer<R> & Problem>(route, input, accessToken);
  // oxlint-disable-next-line typescript/no-non-null-assertion -- missing only where the answer is `void`
  const answer = response._data!;
  if (!response.ok) throw new ApiError(answer.code, answer.detail);
  return answer;
}
