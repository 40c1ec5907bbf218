import { Workbox } from 'workbox-window';
import { create } from 'zustand';
import type * as onPhones from './releases';

const HAS_WORKER = !__DEV__ && 'serviceWorker' in navigator;

const useRelease = create(() => ({ isReady: false }));
if (HAS_WORKER) watchForRelease();

export const useNewRelease: typeof onPhones.useNewRelease = () => useRelease().isReady;

let installing: Promise<void> | undefined;

export const keepAppInstalled: typeof onPhones.keepAppInstalled = () => {
  // Where a browser refuses a service worker, the app still works online.
  if (HAS_WORKER) installing ??= install().catch(() => undefined);
};

async function install(): Promise<void> {
  const worker = new Workbox('/service-worker.js');
  if (!navigator.serviceWorker.controller) keepEarlyFiles(worker);
  await worker.register();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(() => undefined);
  });
}

/**
 * A browser lets a new worker in only once the old one has been idle, which on a busy page can take minutes.
 * So a release is offered after its worker has taken over, when a reload is all that is left to do.
 */
function watchForRelease(): void {
  let current = navigator.serviceWorker.controller;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    useRelease.setState({ isReady: current !== null });
    current = navigator.serviceWorker.controller;
  });
}

/** On a first visit, files load before the worker can see them. Its routes choose which of them to keep. */
function keepEarlyFiles(worker: Workbox): void {
  const controlledAt = worker.controlling.then(() => performance.now());
  async function keep(files: PerformanceEntry[]) {
    const sinceMs = await controlledAt;
    const urlsToCache = files.filter(({ startTime }) => startTime <= sinceMs).map(({ name }) => name);
    if (urlsToCache.length > 0) await worker.messageSW({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }
  new PerformanceObserver((list) => void keep(list.getEntries())).observe({
    type: 'resource',
    buffered: true,
  });
}
