import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { describe, expect, test, vi } from 'vitest';
import { client, outcome, race } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const { anyone } = server;

let phones = 0;
const newPhone = () => `+234803${1_000_000 + phones++}`;
const signIn = (phone, code) => anyone.post('/auth/sessions', { phone, code });
const refresh = ({ refreshToken }) => anyone.post('/auth/refresh', { refreshToken });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(phone) {
  await anyone.post('/auth/codes', { phone });
  return server.codeFor(phone);
}

const statusWith = async ({ accessToken }) =>
  (await fetch(`${server.url}/v1/me`, { headers: { authorization: `Bearer ${accessToken}` } })).status;

describe('codes', () => {
  test('one person has one account, however the number is spelled', async () => {
    const first = await signIn('803-555-0100', await askForCode('0803 555 0100'));
    expect(first.me).toMatchObject({ phone: '+2348035550100', role: 'customer', hasPin: false });
    const second = await signIn('2348035550100', await askForCode('+234 (0)803 555 0100'));
    expect(second.me.id).toBe(first.me.id);
    expect((await server.textsTo('08035550100'))[0]).toMatch(/^[ -~]{1,159}$/);
  });

  test('one code submitted ten times at once signs in once', async () => {
    const phone = newPhone();
    const code = await askForCode(phone);
    expect(await race(10, () => signIn(phone, code))).toEqual({ ok: 1, wrong_code: 9 });
  });

  test.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('after %i minutes the right code is %s', async (minutes, result) => {
    const phone = newPhone();
    const code = await askForCode(phone);
    await server.advance(minutes * MINUTE_MS);
    expect(await outcome(signIn(phone, code))).toBe(result);
  });

  test.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('after %i wrong tries at once the right code is %s', async (tries, result) => {
    const phone = newPhone();
    const code = await askForCode(phone);
    expect(await race(tries, () => signIn(phone, otherThan(code)))).toEqual({ wrong_code: tries });
    expect(await outcome(signIn(phone, code))).toBe(result);
  });

  test('a number gets one code a minute and five an hour', async () => {
    const phone = newPhone();
    expect(await race(10, () => askForCode(phone))).toEqual({ ok: 1, rate_limited: 9 });
    for (let sent = 1; sent < 5; sent++) {
      await server.advance(MINUTE_MS);
      await askForCode(phone);
    }
    await server.advance(MINUTE_MS);
    await expect(askForCode(phone)).rejects.toMatchObject({
      detail: 'Too many tries. Try again in 55 minutes.',
      retryAfter: expect.stringMatching(/^\d+$/),
    });
    expect(await server.textsTo(phone)).toHaveLength(5);

    await server.advance(HOUR_MS);
    expect(await outcome(signIn(phone, await askForCode(phone)))).toBe('ok');
  });

  test('an SMS that could not be sent does not use up the wait', async () => {
    const phone = newPhone();
    vi.spyOn(server.ctx.log, 'error').mockReturnValue();
    vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
    await expect(askForCode(phone)).rejects.toMatchObject({ status: 503, detail: "Can't sign in, retry" });
    expect(await outcome(signIn(phone, await askForCode(phone)))).toBe('ok');
  });
});

describe('staying signed in', () => {
  test('five requests refresh one expired token together, and all stay signed in', async () => {
    const user = await server.user();
    expect(await statusWith(user)).toBe(200);
    await server.advance(15 * MINUTE_MS);
    expect(await statusWith(user)).toBe(401);

    const tabs = await Promise.all(Array.from({ length: 5 }, () => refresh(user)));
    expect(await race(5, (tab) => statusWith(tabs[tab]), String)).toEqual({ 200: 5 });
    expect(await race(5, (tab) => refresh(tabs[tab]))).toEqual({ ok: 5 });
  });

  test('a lost reply can be retried, but an older token ends that device’s sign-in', async () => {
    const first = await server.user();
    const otherDevice = await server.user({ phone: first.phone });
    await refresh(first);
    const second = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    const third = await refresh(second);

    expect(await outcome(refresh(first))).toBe('signed_out');
    expect(await outcome(refresh(third))).toBe('signed_out');
    expect([await statusWith(third), await statusWith(otherDevice)]).toEqual([401, 200]);
  });

  test('signing out acts at once', async () => {
    const user = await server.user();
    await anyone.post('/auth/sign-out', { refreshToken: user.refreshToken });
    expect([await statusWith(user), await outcome(refresh(user))]).toEqual([401, 'signed_out']);
  });

  test('a sign-in left idle for 90 days ends', async () => {
    const user = await server.user();
    await server.advance(90 * DAY_MS);
    expect(await outcome(refresh(user))).toBe('signed_out');
  });

  test('a browser’s refresh token travels only in an HttpOnly cookie', async () => {
    async function post(path, cookie, body = {}) {
      const response = await fetch(`${server.url}/v1/auth/${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie: cookie.split(';')[0] },
        body: JSON.stringify(body),
      });
      expect(await response.text()).not.toContain('refreshToken');
      return { status: response.status, cookie: response.headers.get('set-cookie') };
    }
    const phone = newPhone();
    const first = await post('sessions', '', { phone, code: await askForCode(phone), cookie: true });
    expect(first.cookie).toMatch(/Path=\/v1\/auth; HttpOnly; SameSite=Strict/);

    const second = await post('refresh', first.cookie);
    expect(second.status).toBe(200);
    expect(second.cookie).not.toBe(first.cookie);

    expect((await post('sign-out', second.cookie)).cookie).toMatch(/^refreshToken=;/);
    expect((await post('refresh', second.cookie)).status).toBe(401);
  });
});

describe('the PIN', () => {
  async function payer() {
    const user = await server.user();
    async function pay(pin) {
      const { id } = await user.post('/payments', { kind: 'fund', amountKobo: naira(100) });
      return user.post(`/payments/${id}/confirm`, { pin, source: user.card });
    }
    return { user, guess: () => pay('9998'), pay: () => pay(user.pin) };
  }

  test('of 50 wrong PINs at once, five are told "wrong" and the rest "locked"', async () => {
    const { user, guess, pay } = await payer();
    expect(await race(50, guess)).toEqual({ wrong_pin: 5, pin_locked: 45 });
    expect([await outcome(pay()), await user.balance()]).toEqual(['pin_locked', 0]);
  });

  test('ten right PINs at once bring no lock', async () => {
    const { pay } = await payer();
    expect(await race(10, pay)).toEqual({ ok: 10 });
  });

  test('a try in the 29th minute is refused, and the lock still ends at 30', async () => {
    const { guess, pay } = await payer();
    await race(5, guess);
    await server.advance(29 * MINUTE_MS);
    expect([await outcome(guess()), await outcome(pay())]).toEqual(['pin_locked', 'pin_locked']);
    await server.advance(MINUTE_MS);
    await expect(guess()).rejects.toMatchObject({ detail: 'Wrong PIN. You have 4 tries left.' });
    expect(await pay()).toMatchObject({ status: 'success' });
  });

  test('wrong tries in refused payments count on every screen and device, until a right one', async () => {
    const { user, guess } = await payer();
    const otherDevice = await server.user({ phone: user.phone });
    const change = (currentPin) => otherDevice.put('/me/pin', { pin: '1357', currentPin });
    await race(4, guess);
    await change(user.pin);

    expect(await race(4, guess)).toEqual({ wrong_pin: 4 });
    expect(await outcome(change(user.pin))).toBe('wrong_pin');
    expect(await outcome(change('1357'))).toBe('pin_locked');
  });

  test('the first PIN may not be weak, and cannot be replaced without itself', async () => {
    const phone = newPhone();
    const user = client(server.url, await signIn(phone, await askForCode(phone)));
    expect(await outcome(user.put('/me/pin', { pin: '1234' }))).toBe('invalid_request');
    expect(await race(3, (n) => user.put('/me/pin', { pin: `258${n}` }))).toEqual({ ok: 1, pin_required: 2 });

    const stored = await server.db.selectFrom('users').select('pinHash').where('phone', '=', phone).execute();
    expect(stored[0].pinHash).toContain('$argon2id$v=19$m=19456,t=2');
  });
});

test('a name is kept as typed, unless it cannot be stored', async () => {
  const user = await server.user();
  for (const displayName of ['Ọlábísí', '👩🏾‍🍳', '<b>x</b>', '=1+1']) {
    expect(await user.patch('/me', { displayName, isAdmin: true })).toMatchObject({
      displayName,
      role: 'customer',
    });
  }
  for (const displayName of [' ', 'a\0b', '\uD83D', 'x'.repeat(61)]) {
    expect(await outcome(user.patch('/me', { displayName }))).toBe('invalid_request');
  }
});
