/** Calls a running server over HTTP, as an outside client would. */
export function client(baseUrl, session?) {
  async function call(method, path, body?, mayRefresh = true) {
    const response = await fetch(`${baseUrl}${path.startsWith('/dev') ? '' : '/v1'}${path}`, {
      method,
      headers: {
        ...(session && { authorization: `Bearer ${session.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const answer = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
    if (response.ok) return answer;

    // Tests move the clock, which expires access tokens.
    if (response.status === 401 && session && mayRefresh) {
      Object.assign(
        session,
        await client(baseUrl).post('/auth/refresh', { refreshToken: session.refreshToken }),
      );
      return call(method, path, body, false);
    }
    const refusal = new Error(`${method} ${path}: ${response.status} ${answer.code}: ${answer.detail}`);
    throw Object.assign(refusal, answer, { retryAfter: response.headers.get('retry-after') });
  }

  return {
    call,
    get: (path) => call('GET', path),
    post: (path, body?) => call('POST', path, body),
    put: (path, body?) => call('PUT', path, body),
    patch: (path, body?) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** A signed-in user, from what `POST /dev/users` answers. */
export function signedIn(baseUrl, session) {
  const api = client(baseUrl, session);
  const confirm = (payment, source = { type: 'wallet' }) =>
    api.post(`/payments/${payment.id}/confirm`, { pin: session.pin, source });
  return Object.assign(session, api, {
    card: { type: 'card', cardId: session.cardId },
    confirm,
    pay: async (request, source?) => confirm(await api.post('/payments', request), source),
    balance: async () => (await api.get('/wallet')).balanceKobo,
  });
}

/** The `/dev` routes of a running server. */
export function devControls(baseUrl) {
  const anyone = client(baseUrl);
  const textsTo = async (phone) =>
    (await anyone.get(`/dev/messages?phone=${encodeURIComponent(phone)}`)).items.map(
      (message) => message.text,
    );
  return {
    anyone,
    textsTo,
    codeFor: async (phone) => (await textsTo(phone)).join('\n').match(/^\d{6}/m)[0],
    user: async (options = {}) => signedIn(baseUrl, await anyone.post('/dev/users', options)),
    setGateway: (switches) => anyone.put('/dev/gateway', switches),
    advance: (advanceMs) => anyone.post('/dev/clock', { advanceMs }),
  };
}

/** A call's result by `label`, or its refusal's code. */
export const outcome = (call, label = (_answer) => 'ok') =>
  call.then(label, (error) => error.code ?? error.message);

/** Makes `count` calls at once, and counts their results by `label` and their refusals by code. */
export async function race(count, attempt, label = (_answer) => 'ok') {
  const results = await Promise.all(
    Array.from({ length: count }, (_, index) => outcome(attempt(index), label)),
  );
  const tally = {};
  for (const result of results) tally[result] = (tally[result] ?? 0) + 1;
  return tally;
}
