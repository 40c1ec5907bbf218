import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import { expect, test, vi } from 'vitest';
import { outcome } from './support/client.ts';
import { testServer } from './support/server.ts';

const AIRTIME = { kind: 'airtime', phone: '0803 123 4567', amountKobo: naira(500) };

const server = await testServer();

const customer = () => server.user({ balanceKobo: naira(5000) });
const quoted = (user, changes = {}) =>
  outcome(user.post('/payments', { ...AIRTIME, ...changes }), ({ title }) => title);

test('airtime is vended on the detected network, owed to the provider, and earns points', async () => {
  const user = await customer();
  const vend = vi.spyOn(server.gateway, 'vend');
  const { id } = await user.pay(AIRTIME);
  expect(vend.mock.calls).toEqual([['airtime', 'MTN:+2348031234567', naira(500), `${id}-vend`]]);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(4500), points: 5 });
  expect(
    await server.db.selectFrom('ledger').selectAll().where('paymentId', '=', id).execute(),
  ).toContainEqual(expect.objectContaining({ toAccount: 'providers', amountKobo: naira(500) }));
});

test.each([
  [{ amountKobo: naira(50) }, 'MTN airtime'],
  [{ amountKobo: naira(50_000) }, 'MTN airtime'],
  [{ amountKobo: naira(50) - 1 }, 'invalid_request'],
  [{ amountKobo: naira(50_000) + 1 }, 'invalid_request'],
  [{ phone: '+44 7700 900123' }, 'invalid_request'],
  [{ network: 'Nitel' }, 'invalid_request'],
  [{ phone: '0721 234 5678' }, 'network_required'],
  [{ phone: '0721 234 5678', network: 'Glo' }, 'Glo airtime'],
])('a quote with %o is %s', async (changes, answer) => {
  expect(await quoted(await customer(), changes)).toBe(answer);
});

test('an override that was delivered is remembered for that number, and for that customer alone', async () => {
  const user = await customer();
  await user.pay({ ...AIRTIME, network: 'Glo' });
  await user.pay({ ...AIRTIME, phone: '08021112222' });
  await server.setGateway({ vend: 'fail' });
  await user.pay({ ...AIRTIME, network: '9mobile' });

  expect(await quoted(user, { phone: '+234 803-123-4567' })).toBe('Glo airtime');
  expect(await quoted(await customer())).toBe('MTN airtime');
  expect((await user.get('/airtime-numbers')).items).toMatchObject([
    { phone: '+2348021112222', network: 'Airtel' },
    { phone: '+2348031234567', network: 'Glo' },
  ]);
  expect((await user.get('/airtime-numbers?phone=08031234567')).items).toMatchObject([{ network: 'Glo' }]);
});

test('a purchase that settles late does not undo a newer override', async () => {
  const user = await customer();
  await server.setGateway({ vend: 'lose_reply' });
  await user.pay({ ...AIRTIME, network: 'Glo' });
  await server.setGateway({ vend: 'succeed' });
  await user.pay({ ...AIRTIME, network: 'Airtel' });
  await server.advance(MINUTE_MS);
  expect([await quoted(user), (await user.get('/wallet')).points]).toEqual(['Airtel airtime', 10]);
});
