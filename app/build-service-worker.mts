import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { generateSW, getManifest } from 'workbox-build';

const isQrDecoder = (path: string) =>
  path.endsWith('.wasm') ||
  (path.includes('/index-') && readFileSync(`dist/${path}`).includes('zxing_reader'));

/** Data is costly, so the console, the door, the players and the decoder are kept only once they are used. */
const isOnDemand = (path: string) => /\/(consoles|players)-/.test(path) || isQrDecoder(path);

const { manifestEntries } = await getManifest({ globDirectory: 'dist', globPatterns: ['**/*.{js,wasm}'] });
const onDemand = manifestEntries.filter(({ url }) => isOnDemand(url)).map(({ url }) => `/${url}`);
writeFileSync('dist/on-demand.json', JSON.stringify(onDemand));

/** Only the app's own pages open from the cache. The server has others, such as the card form's return. */
const sections = ['src/app', 'src/app/(tabs)']
  .flatMap((directory) => readdirSync(directory))
  .flatMap((name) => name.match(/^[a-z-]+/) ?? []);

const { warnings } = await generateSW({
  swDest: 'dist/service-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  globDirectory: 'dist',
  globPatterns: ['index.html', 'head-start.js', 'fonts/*.woff2', '_expo/**/*.{js,css}'],
  manifestTransforms: [(files) => ({ manifest: files.filter(({ url }) => !isOnDemand(url)) })],
  // These come from the browser's cache, not a second time from the network. A changed font needs a new name.
  dontCacheBustURLsMatching: /^(_expo|fonts)\//,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [new RegExp(`^/(${sections.join('|')})?([/?]|$)`)],
  importScripts: ['/worker-install.js'],
  // A worker takes over as soon as it can. An open page carries on with the code that it has loaded.
  skipWaiting: true,
  clientsClaim: true,
  runtimeCaching: [
    {
      urlPattern: ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
      handler: 'CacheFirst',
      options: { cacheName: 'on-demand', matchOptions: { ignoreVary: true } },
    },
    {
      urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/media/images/'),
      handler: 'CacheFirst',
      options: {
        cacheName: 'pictures',
        expiration: { maxEntries: 100, purgeOnQuotaError: true },
        matchOptions: { ignoreVary: true },
      },
    },
  ],
});

// A file that was left out, for its size say, would break the app only once it is offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
