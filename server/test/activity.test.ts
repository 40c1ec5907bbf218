import { once } from 'node:events';
import { naira } from '@faaji/contract/money';
import { inLagos, lagosDate, MINUTE_MS } from '@faaji/contract/time';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { csvFile } from '../src/platform/csv.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
await server.db.insertInto('services').values({ kind: 'send', feeKobo: 1050 }).execute();

const today = () => lagosDate(server.clock.now());
const send = (user, phone, amountKobo, note?) => user.pay({ kind: 'send', phone, amountKobo, note });
const download = (user, from, to) =>
  fetch(`${server.url}/v1/statement?from=${from}&to=${to}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
const statement = async (user, from = today(), to = from) =>
  parse(await user.get(`/statement?from=${from}&to=${to}`), { columns: true });
const money = (rows) =>
  rows.map((row) =>
    [row.Description, row['Money in (NGN)'], row['Money out (NGN)'], row['Balance (NGN)']].join('|'),
  );

test('statements equal the ledger to the kobo, and they and spending split at midnight in Lagos', async () => {
  const now = server.clock.now();
  await server.advance(
    inLagos(now).plus({ months: 1 }).endOf('month').toMillis() - 5 * MINUTE_MS - now.getTime(),
  );
  const ada = await server.user({ balanceKobo: naira(30_000_000), displayName: 'Ada' });
  const bisi = await server.user({ displayName: 'Ọlábísí' });
  const before = today();
  await send(ada, bisi.phone, 12_814);
  await server.advance(10 * MINUTE_MS);
  await send(ada, bisi.phone, 1);
  await ada.post(`/transfers/${(await send(ada, '08035550100', 50_000)).id}/take-back`);
  await ada.pay({ kind: 'fund', amountKobo: naira(100) }, ada.card);

  expect(money(await statement(ada, before))).toEqual([
    'Opening balance|||0.00',
    'Wallet funding|30000000.00||30000000.00',
    'To Ọlábísí||128.14|29999871.86',
    'Fee: To Ọlábísí||10.50|29999861.36',
    'Closing balance|||29999861.36',
  ]);
  expect(money(await statement(ada)).slice(-4)).toEqual([
    'Reversed: To 0803 555 0100|500.00||29999840.35',
    'Fee refunded: To 0803 555 0100|10.50||29999850.85',
    'Wallet funding|100.00||29999950.85',
    `Closing balance|||${(await ada.balance()) / 100}`,
  ]);
  expect(money(await statement(bisi))).toEqual([
    'Opening balance|||128.14',
    'From Ada|0.01||128.15',
    'Closing balance|||128.15',
  ]);

  const spent = (date) => ada.get(`/spending?month=${date.slice(0, 7)}`);
  expect((await spent(before)).totalKobo).toBe(13_864);
  expect(await spent(today())).toEqual({
    totalKobo: 1051,
    services: [{ type: 'send', spentKobo: 1051, payments: 1 }],
  });
});

test('a statement is marked as UTF-8, and a note in it stays text', async () => {
  const [ada, bisi] = [await server.user({ balanceKobo: naira(1000) }), await server.user()];
  const plain = ['Ọlábísí 🎉', '<b>x</b>', 'a,"b";\n=c'];
  for (const note of [...plain, '=1+1', '-1', '@x']) await send(ada, bisi.phone, 100, note);

  const bytes = Buffer.from(await (await download(bisi, '2000-01-01', today())).arrayBuffer());
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
  const notes = parse(bytes, { bom: true, columns: true }).map(({ Note }) => Note);
  expect(notes.slice(1, -1)).toEqual([...plain, "'=1+1", "'-1", "'@x"]);
});

test('a long statement neither skips nor repeats rows of the same instant', async () => {
  const user = await server.user();
  const [wallet, at] = [`wallet:${user.id}`, server.clock.now()];
  await sql`select move_money(gen_random_uuid(), 'sale', 'cards', ${wallet}, 3, ${at}),
    move_money(gen_random_uuid(), 'sale', ${wallet}, 'providers', 1, ${at})
    from generate_series(1, 750)`.execute(server.db);

  const rows = money(await statement(user, lagosDate(at)));
  expect([rows.length, rows.at(-1)]).toEqual([1502, 'Closing balance|||15.00']);
});

test('a CSV pulls rows only as they are read, and lets go when its reader leaves', async () => {
  let [pulled, released] = [0, false];
  function* rows() {
    try {
      while (pulled < 1_000_000) yield pulled++;
    } finally {
      released = true;
    }
  }
  const file = csvFile({ header() {} }, 'owed.csv', [{ header: 'Owed', kobo: (row) => -row }], rows());
  await once(file, 'readable');
  await expect.poll(() => file.readableLength).toBeGreaterThanOrEqual(file.readableHighWaterMark);
  expect(pulled).toBeLessThan(20_000);
  expect(String(file.read())).toContain('\r\n0.00\r\n-0.01\r\n');
  file.destroy();
  await expect.poll(() => released).toBe(true);
});

test('a period or a month that cannot be is refused', async () => {
  const user = await server.user();
  const paths = [
    '/statement',
    '/statement?from=2027-02-02&to=2027-02-01',
    '/statement?from=2027-02-01&to=2027-02-30',
    '/statement?from=0000-01-01&to=9999-12-31',
    '/spending?month=2027-13',
  ];
  expect(await race(paths.length, (index) => user.get(paths[index]))).toEqual({ invalid_request: 5 });
});
