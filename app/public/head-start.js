// Renews the sign-in while the app is still loading, which saves its first requests a round trip.
// src/device/refresh-token.web.ts takes the answer. If there is none, the app asks again itself.
{
  const session = localStorage.getItem('session');
  if (JSON.parse(session)?.state.me) {
    const tokens = fetch('/v1/auth/refresh', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{}',
      signal: AbortSignal.timeout(10_000),
    })
      .then((response) => (response.ok ? response.json() : undefined))
      .catch(() => undefined);

    globalThis.takeEarlyTokens = () => {
      delete globalThis.takeEarlyTokens;
      // Another tab may have signed someone else in meanwhile.
      return localStorage.getItem('session') === session ? tokens : undefined;
    };

    // Left until Home is drawn, the fonts would stand in the way of its data.
    document.fonts.forEach((font) => void font.load().catch(() => undefined));
  }
}
