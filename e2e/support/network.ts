import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { pipeline } from 'node:stream';
import { test as base } from './test.ts';

/** What a request can meet on its way, other than the server. */
export const lost = (response) => response.destroy();
export const held = () => undefined;
export const outOfData = (response) =>
  response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>You have run out of data</h1>');

export const answerAs = (server, status, body) => (response) =>
  response
    .writeHead(status, { 'content-type': 'application/json', 'server-time': server.clock.now().getTime() })
    .end(JSON.stringify(body));

/** A proxy in front of the test's server. Unlike Playwright's own switches, it binds a service worker too. */
async function startNetwork(serverUrl) {
  const rules = new Map();
  const requests = [];
  const proxy = createServer((request, response) => {
    const { origin, pathname, search } = new URL(request.url);
    if (origin !== serverUrl) return lost(response);
    requests.push(pathname + search);
    const [, meet] = [...rules].find(([paths]) => paths.test(pathname)) ?? [];
    if (meet) return meet(response);

    const onward = forward(request.url, { method: request.method, headers: request.headers }, (answer) =>
      pipeline(answer, response.writeHead(answer.statusCode, answer.headers), () => undefined),
    );
    return request.pipe(onward).on('error', () => lost(response));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    /** Options for `open`. */
    device: { proxy: { server: `http://127.0.0.1:${proxy.address().port}` } },
    requests,
    divert: (paths, meet) => rules.set(paths, meet),
    /** Ends the open connections too. */
    cut(meet = lost) {
      rules.set(/./, meet);
      proxy.closeAllConnections();
    },
    restore: () => rules.clear(),
    stop: () => proxy.close().closeAllConnections(),
  };
}

export const test = base.extend({
  async network({ server }, provide) {
    const network = await startNetwork(server.url);
    await provide(network);
    network.stop();
  },

  /** Like `open`, behind `network`, and waits until the service worker has taken over. */
  install: ({ open, network }, provide) =>
    provide(async (user, path) => {
      const page = await open(user, path, { ...network.device, serviceWorkers: 'allow' });
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
      return page;
    }),
});

/** Waits until the app has saved these words for its next start. */
export const saved = (page, words) =>
  page.waitForFunction((expected) => localStorage.getItem('cache')?.includes(expected), words);

/** Starts the app afresh, with no help from the browser's HTTP cache. */
export async function coldStart(page, path) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.clearBrowserCache');
  await page.goto(path);
}

/** The paths of the files that the service worker holds. */
export const keptFiles = (page) =>
  page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists))
      .flat()
      .map(({ url }) => decodeURI(new URL(url).pathname))
      .join('\n');
  });

/** Airplane mode. A browser that has only loopback thinks it was offline all along, so it must be told of the change. */
export async function setOffline(page, offline) {
  await page.context().setOffline(offline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Puts out a release that differs by these edits to its files, and waits until the page's worker has it. */
export async function release({ server, network, page }, edits) {
  const worker = (code) => code.replace(/index\.html",revision:"/, '$&next');
  for (const [path, edit] of Object.entries({ ...edits, '/service-worker.js': worker })) {
    const file = await fetch(server.url + path);
    const [type, body] = [file.headers.get('content-type'), edit(await file.text())];
    network.divert(new RegExp(path), (response) =>
      response.writeHead(200, { 'content-type': type }).end(body),
    );
  }
  await page.evaluate(
    () =>
      new Promise((takenOver) => {
        navigator.serviceWorker.addEventListener('controllerchange', () => takenOver(true));
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );
}
