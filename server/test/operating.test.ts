import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDev } from '../dev/start-dev.ts';
import { openLog } from '../src/platform/log.ts';
import { readEnvironment } from '../src/production/environment.ts';
import { makeCinema, quoteSeats } from './support/cinema.ts';
import { outcome, signedIn } from './support/client.ts';
import { newSecret, prepareProduction } from './support/production.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const production = await prepareProduction();
afterAll(production.close);

const inHome = (name) => join(production.home, name);
await writeFile(inHome('index.html'), '');
await writeFile(
  inHome('half.mjs'),
  'export default { charge() {}, vend() {}, status() {}, lotteryDraws: [] };',
);
await writeFile(
  inHome('whole.mjs'),
  'export default { charge() {}, vend() {}, status() {}, lookUpAccount() {}, lotteryDraws() {}, startCardSetup() {}, cardSetup() {} };',
);

describe('settings', () => {
  const paths = { GATEWAY_MODULE: inHome('whole.mjs'), MEDIA_DIR: inHome('media'), WEB_DIR: production.home };
  const readWith = (changes) => readEnvironment({ ...production.env, ...paths, ...changes });

  test('one message names every missing or weak one, from the environment or .env, and no value', async () => {
    const example = await readFile(join(import.meta.dirname, '../../.env.example'), 'utf8');
    await writeFile(inHome('.env'), example.replace('PIN_PEPPER=', 'PIN_PEPPER=hunter2'));
    const unset = Object.fromEntries(Object.keys(production.env).map((name) => [name, undefined]));

    const { exitCode, output } = await production.run(
      { ...unset, PORT: 'eighty', WEB_DIR: 'none' },
      'src/main.ts',
    );
    expect(exitCode).toBe(1);
    expect(output.match(/(?<=^ {2})\w+( is not set)?/gm)).toEqual([
      'DATABASE_URL is not set',
      'TOKEN_SECRET is not set',
      'PIN_PEPPER',
      'GATEWAY_MODULE is not set',
      'SMTP_URL is not set',
      'SMS_FROM is not set',
      'SMS_TO is not set',
      'PUBLIC_URL is not set',
      'SUPPORT_CONTACT is not set',
      'PORT',
      'WEB_DIR',
    ]);
    expect(output).not.toContain('hunter2');
  });

  test.each([
    ['TOKEN_SECRET', 'ab'.repeat(32), 'random characters'],
    ['TOKEN_SECRET', server.ctx.settings.tokenSecret, 'random characters'],
    ['PIN_PEPPER', server.ctx.settings.pinPepper, 'random characters'],
    ['PIN_PEPPER', production.env.TOKEN_SECRET, 'must differ'],
    ['GATEWAY_MODULE', inHome('half.mjs'), 'lacks lookUpAccount, lotteryDraws, startCardSetup, cardSetup'],
    ['GATEWAY_MODULE', inHome('none.mjs'), 'could not be loaded'],
    ['DATABASE_URL', 'mysql://localhost/faaji', 'postgres://'],
    ['SMTP_URL', 'localhost:25', 'smtp://'],
    ['SMS_TO', 'texts@sms.example', 'Put the number'],
    ['SMS_TO', '{number}@sms.example', 'email address'],
    ['SMS_TO', '{digits}.{text}@sms.example', 'email address'],
    ['SMS_BODY', '{message}', 'placeholders are'],
    ['SMS_BODY', 'Ẹ káàbọ̀ {text}', 'ASCII'],
    ['PUBLIC_URL', 'faaji.example', 'https://'],
    ['SUPPORT_CONTACT', 'Ask at the counter', 'phone number, email address or https'],
    ['SUPPORT_CONTACT', 'http://faaji.example', 'phone number, email address or https'],
    ['TRUSTED_PROXIES', 'true', 'addresses or ranges'],
    ['TRUSTED_PROXIES', '127.0.0.1, 0.0.0.0/0', 'anybody'],
    ['MEDIA_DIR', inHome('index.html'), 'mkdir'],
  ])('a wrong %s is explained (%#)', async (name, value, words) => {
    await expect(readWith({ [name]: value })).rejects.toThrow(new RegExp(`${name}: .*${words}`));
  });

  test.each([
    ['(0201) 000-0000', '(0201) 000-0000', 'tel:02010000000'],
    ['help@faaji.example', 'help@faaji.example', 'mailto:help@faaji.example'],
    ['https://faaji.example/help', 'faaji.example/help', 'https://faaji.example/help'],
  ])('support at %s becomes a link', async (SUPPORT_CONTACT, label, url) => {
    expect((await readWith({ SUPPORT_CONTACT })).SUPPORT_CONTACT).toEqual({ label, url });
  });
});

test(
  'the commands migrate, make and remove an admin, and check the books',
  { timeout: 120_000 },
  async () => {
    const command = (name, ...args) =>
      production.run({ TOKEN_SECRET: '' }, `src/commands/${name}.ts`, ...args);
    const ending = (exitCode, words) => ({ exitCode, output: expect.stringContaining(words) });

    expect(await command('check-books')).toEqual(ending(1, 'npm run migrate'));
    expect(await command('migrate')).toEqual(ending(0, 'up to date'));
    expect(await command('make-admin', '07015550142')).toEqual(ending(1, '0701 555 0142 has no account'));

    const user = await production.seed((seeding) => seeding.user({ balanceKobo: naira(500) }));
    expect(await command('make-admin', ...formatPhone(user.phone).split(' '))).toEqual(
      ending(0, 'is an admin'),
    );
    const roles = production.db.selectFrom('users').select('isAdmin');
    expect(await roles.execute()).toEqual([{ isAdmin: true }]);
    expect(await command('remove-admin', user.phone)).toEqual(ending(0, 'no longer an admin'));
    expect(await roles.execute()).toEqual([{ isAdmin: false }]);
    expect(
      await production.db.selectFrom('auditLog').select('action').orderBy('createdAt').execute(),
    ).toEqual([{ action: 'Made an admin' }, { action: 'Removed an admin' }]);

    expect(await command('check-books')).toEqual(ending(0, 'The books balance.'));
    await production.db
      .updateTable('wallets')
      .set({ balanceKobo: naira(501) })
      .execute();
    expect(await command('check-books')).toEqual(ending(2, '₦501.00 recorded, ₦500.00 in the ledger'));
  },
);

describe('changing a secret', () => {
  async function restarted(user, settings) {
    const other = await startDev({ databaseUrl: server.databaseUrl, poolSize: 2, ...settings });
    onTestFinished(other.stop);
    return signedIn(other.url, { ...user });
  }
  const fund = (user) => outcome(user.pay({ kind: 'fund', amountKobo: naira(100) }, user.card));

  test('a PIN works under an old pepper, and moves to the new one when it is used', async () => {
    const [user, pinPepper] = [await server.user(), newSecret()];
    const during = await restarted(user, {
      pinPepper,
      oldPinPeppers: [newSecret(), server.ctx.settings.pinPepper],
    });
    const after = await restarted(user, { pinPepper });
    expect(await fund(after)).toBe('wrong_pin');
    expect(await outcome(during.put('/me/pin', { pin: '4826', currentPin: '1357' }))).toBe('wrong_pin');
    expect(await fund(during)).toBe('ok');
    expect(await fund(after)).toBe('ok');
  });

  test('a new token secret signs everybody out', async () => {
    expect(await fund(await restarted(await server.user(), { tokenSecret: newSecret() }))).toBe('signed_out');
  });
});

test('a stop in the middle of a long sweep finishes the rows in hand and leaves the rest due', async () => {
  const backlog = await prepareProduction();
  onTestFinished(backlog.close);
  const busy = await startDev({ databaseUrl: backlog.env.DATABASE_URL });
  const finishers = [];
  const send = vi
    .spyOn(busy.sms, 'send')
    .mockImplementation(() => new Promise((finish) => finishers.push(finish)));
  const now = busy.clock.now();
  const text = { phone: '+2348031234567', body: 'Hello', nextAttemptAt: now, expiresAt: addMs(now, DAY_MS) };
  await backlog.db
    .insertInto('texts')
    .values(Array.from({ length: 100 }, () => text))
    .execute();
  const texts = backlog.db.selectFrom('texts').select('nextAttemptAt');
  // Four are being sent, and four more wait their turn.
  await expect.poll(() => texts.where('nextAttemptAt', '>', now).execute()).toHaveLength(8);
  expect(finishers).toHaveLength(4);

  const stopped = busy.stop();
  send.mockResolvedValue();
  for (const finish of finishers) finish();
  await stopped;
  expect(await texts.execute()).toEqual(Array.from({ length: 92 }, () => ({ nextAttemptAt: now })));
});

test('a database error is logged without the values that it quotes', async () => {
  let written = '';
  const log = openLog('error', { write: (line) => (written += line) });
  for (const query of [sql`insert into rate_counts (key) values ('hush')`, sql`select ${'hush'}::uuid`]) {
    await query.execute(server.db).catch((cause) => log.error(new Error('Failed', { cause })));
  }
  expect(written).toMatch(/violates not-null constraint.*\n.*invalid input syntax for type uuid/);
  expect(written).not.toContain('hush');
});

test('expired codes, holds, quotes and sign-ins are cleared away', async () => {
  await quoteSeats(await server.user(), await makeCinema(server), ['A1']);
  await server.anyone.post('/auth/codes', { phone: '07015550142' });
  const remaining = sql`
    select exists(select from codes) as codes, exists(select from holds) as holds,
      exists(select from payments where status = 'quoted') as quotes, exists(select from sessions) as sessions`;
  const kept = async () => Object.values((await remaining.execute(server.db)).rows[0]);

  expect(await kept()).toEqual([true, true, true, true]);
  await server.advance(91 * DAY_MS);
  expect(await kept()).toEqual([false, false, false, false]);
});
