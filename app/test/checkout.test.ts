import { naira } from '@faaji/contract/money';
import { DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { testServer } from '../../server/test/support/server.ts';
import { ApiError } from '../src/api/errors.ts';
import { checkoutMachine } from '../src/core/checkout/machine.ts';

const server = await testServer();

const noAnswer = () => Promise.reject(new ApiError('no_answer', 'No answer.'));
const asApiError = ({ code, detail }) => Promise.reject(new ApiError(code, detail));

/** A customer's phone, about to fund ₦1,000. Each `open` is the app starting on that checkout. */
async function newPhone() {
  const user = await server.user();
  let saved;
  const confirm = (id, approval) => user.post(`/payments/${id}/confirm`, approval).catch(asApiError);
  const ports = {
    quote: vi.fn(() => user.post('/payments', { kind: 'fund', amountKobo: naira(1000) }).catch(asApiError)),
    confirm: vi.fn(confirm),
    find: vi.fn((id) => user.get(`/payments/${id}`).catch(asApiError)),
    save: vi.fn(async (visit) => {
      saved = visit;
    }),
    recall: async () => saved,
    isOnline: vi.fn(() => true),
  };

  function open() {
    const actor = createActor(checkoutMachine.provide({ delays: { poll: 5 } }), { input: ports }).start();
    onTestFinished(() => void actor.stop());
    return {
      actor,
      reach: async (state) =>
        (await waitFor(actor, (now) => now.matches(state), { timeout: 20_000 })).context,
      pay: (pin = user.pin) => actor.send({ type: 'pay', approval: { pin, source: user.card } }),
    };
  }
  return { user, ports, confirm, open };
}

async function atCheckout() {
  const phone = await newPhone();
  const checkout = phone.open();
  return { ...phone, ...checkout, quote: (await checkout.reach('ready')).payment };
}

test('a double tap confirms once', async () => {
  const { user, ports, quote, pay, reach } = await atCheckout();
  pay();
  pay();
  expect((await reach('sent')).payment).toMatchObject({ id: quote.id, status: 'success' });
  expect(ports.confirm).toHaveBeenCalledOnce();
  expect(await user.balance()).toBe(naira(1000));
});

test('a wrong PIN leaves the same quote to pay', async () => {
  const { ports, quote, pay, reach } = await atCheckout();
  pay('9071');
  expect((await reach('ready')).problem.code).toBe('wrong_pin');
  expect(await ports.recall()).toEqual({ paymentId: quote.id, awaited: false });
  pay();
  expect((await reach('sent')).payment).toMatchObject({ id: quote.id, status: 'success' });
});

test('after a lost reply it asks about that payment until it hears, and sends nothing more', async () => {
  const { ports, confirm, quote, pay, reach } = await atCheckout();
  ports.confirm.mockImplementationOnce((...call) => confirm(...call).then(noAnswer));
  ports.find
    .mockImplementationOnce(noAnswer)
    .mockImplementationOnce(noAnswer)
    .mockImplementationOnce(noAnswer);
  pay();
  expect((await reach('sent')).payment).toMatchObject({ id: quote.id, status: 'success' });
  expect(ports.quote).toHaveBeenCalledOnce();
  expect(ports.confirm).toHaveBeenCalledOnce();
});

test('a confirmation that never arrived can be made again, on the same quote', async () => {
  const { user, ports, quote, pay, reach } = await atCheckout();
  ports.confirm.mockImplementationOnce(noAnswer);
  pay();
  expect((await reach('ready')).problem.message).toBe('That payment did not go through.');
  expect(await user.balance()).toBe(0);
  pay();
  expect((await reach('sent')).payment).toMatchObject({ id: quote.id, status: 'success' });
});

test('a confirmation that arrives late is noticed', async () => {
  const { user, ports, quote, pay, reach } = await atCheckout();
  ports.confirm.mockImplementationOnce(noAnswer);
  pay();
  await reach('ready');
  await user.confirm(quote, user.card);
  expect((await reach('sent')).payment.id).toBe(quote.id);
});

test('an app killed after the PIN reopens on that payment', async () => {
  const { user, ports, confirm, actor, quote, pay, open } = await atCheckout();
  ports.confirm.mockImplementationOnce((...call) => {
    actor.stop();
    return confirm(...call);
  });
  pay();
  await expect.poll(user.balance).toBe(naira(1000));
  expect(await ports.recall()).toEqual({ paymentId: quote.id, awaited: true });
  expect((await open().reach('sent')).payment).toMatchObject({ id: quote.id, status: 'success' });
});

test('no PIN is sent unless the payment’s id was saved', async () => {
  const { ports, pay, reach } = await atCheckout();
  ports.save.mockRejectedValueOnce(new Error('The disk is full'));
  pay();
  await reach('refused');
  expect(ports.confirm).not.toHaveBeenCalled();
});

test('paying offline is refused at once', async () => {
  const { ports, actor, pay } = await atCheckout();
  ports.isOnline.mockReturnValue(false);
  pay();
  expect(actor.getSnapshot().matches('ready')).toBe(true);
  expect(actor.getSnapshot().context.problem.message).toMatch(/offline/);
});

test('a changed price is offered, and not paid until it is approved', async () => {
  const { user, pay, reach } = await atCheckout();
  await server.db
    .insertInto('services')
    .values({ kind: 'fund', feeKobo: naira(50) })
    .execute();
  onTestFinished(() => server.db.deleteFrom('services').execute());
  pay();
  expect(await reach('ready')).toMatchObject({
    problem: { code: 'price_changed' },
    payment: { totalKobo: naira(1050) },
  });
  expect(await user.balance()).toBe(0);
  pay();
  expect((await reach('sent')).payment).toMatchObject({ status: 'success', totalKobo: naira(1050) });
});

test('an expired quote is replaced by a fresh one', async () => {
  const { quote, pay, reach } = await atCheckout();
  await server.advance(10 * MINUTE_MS);
  pay();
  const { problem, payment } = await reach('ready');
  expect(problem.code).toBe('quote_expired');
  expect(payment.id).not.toBe(quote.id);
});

test('a quote that was paid elsewhere is not replaced when its countdown ends', async () => {
  const { user, actor, quote, reach } = await atCheckout();
  await user.confirm(quote, user.card);
  actor.send({ type: 'lapse' });
  expect((await reach('sent')).payment.id).toBe(quote.id);
});

test('a checkout reopened after its unpaid quote was cleared away gets a new one', async () => {
  const { actor, quote, open } = await atCheckout();
  actor.stop();
  await server.advance(2 * DAY_MS);
  expect((await open().reach('ready')).payment.id).not.toBe(quote.id);
});

test.each(['hold_expired', 'sold_out', 'not_on_sale'])('%s ends the checkout', async (code) => {
  const { ports, pay, reach } = await atCheckout();
  ports.confirm.mockRejectedValueOnce(new ApiError(code, 'Refused.'));
  pay();
  expect((await reach('refused')).problem.code).toBe(code);
  expect(await ports.recall()).toMatchObject({ awaited: false });
});

test('a quote that failed to load can be asked for again', async () => {
  const { ports, open } = await newPhone();
  ports.quote.mockImplementationOnce(noAnswer);
  const { actor, reach } = open();
  await reach('refused');
  actor.send({ type: 'retry' });
  expect(await reach('ready')).toMatchObject({ problem: undefined, payment: { status: 'quoted' } });
});
