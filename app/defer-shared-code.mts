// Metro moves whatever two on-demand files share into a third, and has the page load that at once. The first
// screen needs none of it, so the page only names it, for src/bundles/shared-code.web.ts to fetch later.
import { readFileSync, writeFileSync } from 'node:fs';

const SHARED_SCRIPT = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;

const page = readFileSync('dist/index.html', 'utf8');
const [tag, url] = SHARED_SCRIPT.exec(page) ?? [];
if (!tag) throw new Error('dist/index.html has no __common script. Has Expo changed how it splits code?');

writeFileSync(
  'dist/index.html',
  page.replace(tag, '').replace('</head>', `<meta name="shared-code" content="${url}" /></head>`),
);
