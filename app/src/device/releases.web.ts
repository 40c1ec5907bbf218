import { Workbox } from 'workbox-window';
import { create } from 'zustand';
import type * as onPhones from './releases';

/** Every tab holds this lock for as long as it is open, so that they can be counted. */
const TAB_LOCK = 'open-tab';

const useRelease = create<{ restart?: () => void }>(() => ({}));

export const useNewRelease: typeof onPhones.useNewRelease = () => useRelease().restart;

export const keepAppInstalled: typeof onPhones.keepAppInstalled = () => {
  // Where a browser refuses a service worker, the app still works online.
  if (!__DEV__ && 'serviceWorker' in navigator) install().catch(() => undefined);
};

async function install(): Promise<void> {
  void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  const worker = new Workbox('/service-worker.js');

  worker.addEventListener('waiting', async ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) return location.pathname === '/' ? restart(worker) : offer(worker);
    await renewUsedFiles(worker).catch(() => undefined);
    return offer(worker);
  });
  const registration = await worker.register();
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    if (registration?.waiting) void offer(worker);
    else worker.update().catch(() => undefined);
  });

  if (!navigator.serviceWorker.controller) keepEarlyFiles(worker);
}

/** A new release takes the old one's files away, which another tab may need in the middle of a payment. */
async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}

async function offer(worker: Workbox): Promise<void> {
  useRelease.setState({ restart: (await isOnlyTab()) ? () => void restart(worker) : undefined });
}

async function restart(worker: Workbox): Promise<void> {
  if (!(await isOnlyTab())) return;
  worker.addEventListener('controlling', () => location.reload());
  worker.messageSkipWaiting();
}

const keepFiles = (worker: Workbox, urlsToCache: string[]) =>
  worker.messageSW({ type: 'CACHE_URLS', payload: { urlsToCache } });

const withoutHash = (url: string) => new URL(url, location.origin).pathname.replace(/[\da-f]{32}/, '');

/** Fetches the new release's copy of each on-demand file in use here, so that a door still opens offline. */
async function renewUsedFiles(worker: Workbox): Promise<void> {
  const kept = await (await caches.open('on-demand')).keys();
  const used = new Set(kept.map(({ url }) => withoutHash(url)));
  const offered = await (await fetch('/on-demand.txt', { cache: 'no-cache' })).text();
  await keepFiles(
    worker,
    offered.split('\n').filter((url) => used.has(withoutHash(url))),
  );
}

/** On a first visit, files load before the worker can see them. Its routes choose which of them to keep. */
function keepEarlyFiles(worker: Workbox): void {
  const controlledAt = worker.controlling.then(() => performance.now());
  async function keep(files: PerformanceEntry[]) {
    const sinceMs = await controlledAt;
    const urls = files.filter(({ startTime }) => startTime <= sinceMs).map(({ name }) => name);
    if (urls.length > 0) await keepFiles(worker, urls);
  }
  new PerformanceObserver((list) => void keep(list.getEntries())).observe({
    type: 'resource',
    buffered: true,
  });
}
