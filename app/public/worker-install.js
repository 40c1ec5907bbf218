// What the service worker does on installing, beyond what Workbox writes for it: see build-service-worker.mts.

const withoutHash = (url) => new URL(url, location.origin).pathname.replace(/[\da-f]{32}/, '');

/** Fetches this release's copy of each on-demand file in use here, so that a door still opens offline. */
async function renewUsedFiles() {
  const cache = await caches.open('on-demand');
  const kept = (await cache.keys()).map(({ url }) => url);
  if (kept.length === 0) return;

  const latest = new Map(kept.map((url) => [withoutHash(url), url]));
  const list = await fetch('/on-demand.json', { cache: 'no-cache' });
  const wanted = (await list.json())
    .map((path) => new URL(path, location.origin).href)
    .filter((url) => latest.has(withoutHash(url)));
  await cache.addAll(wanted.filter((url) => !kept.includes(url)));

  // An open tab may still need the copies of the release before.
  const needed = new Set([...wanted, ...latest.values()]);
  await Promise.all(kept.filter((url) => !needed.has(url)).map((url) => cache.delete(url)));
}

addEventListener('install', (event) => {
  // If this fails, so does the installation, and the release before stays whole.
  event.waitUntil(renewUsedFiles());
  // Where a browser allows it, calls to the API skip the worker: they neither wait for it nor keep it awake.
  const direct = ['/v1/*', '/health'].map((urlPattern) => ({ condition: { urlPattern }, source: 'network' }));
  event.addRoutes?.(direct).catch(() => undefined);
});
