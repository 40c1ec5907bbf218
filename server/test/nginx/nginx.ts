import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { vi } from 'vitest';
import { freePort } from '../support/production.ts';

/** Runs nginx in `home` on deploy/nginx.conf, changing only its ports and the path of its certificate. */
export async function startNginx(home, [first, second]) {
  const [plain, secure] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const changes = {
    '127.0.0.1:3001 ': `${new URL(first.url).host} `,
    '127.0.0.1:3002 ': `${new URL(second.url).host} `,
    'listen 80': `listen ${plain}`,
    'listen 443': `listen ${secure}`,
    '/etc/faaji/tls': dirname(process.env.NODE_EXTRA_CA_CERTS),
  };
  let site = await readFile(join(import.meta.dirname, '../../../deploy/nginx.conf'), 'utf8');
  for (const [shown, used] of Object.entries(changes)) {
    if (!site.includes(shown)) throw new Error(`deploy/nginx.conf no longer has "${shown}"`);
    site = site.replaceAll(shown, used);
  }
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const main = `daemon off; master_process off; pid nginx.pid; events {} http { ${scratch.join(' ')}\n${site} }`;
  await writeFile(join(home, 'nginx.conf'), main);

  const nginx = spawn('nginx', ['-p', home, '-c', 'nginx.conf', '-e', 'nginx.log'], { stdio: 'inherit' });
  await once(nginx, 'spawn');
  const exited = once(nginx, 'exit');
  await vi.waitFor(() => fetch(`http://${plain}`, { redirect: 'manual' }), { timeout: 20_000 });
  return { url: `https://${secure}`, plainUrl: `http://${plain}`, stop: () => nginx.kill() && exited };
}
