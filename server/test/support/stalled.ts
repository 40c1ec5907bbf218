import { naira } from '@faaji/contract/money';

export const airtime = (amount) => ({ kind: 'airtime', phone: '08031234567', amountKobo: naira(amount) });

/**
 * Pays, with a provider (or for a card, a bank) that says "pending" until `answer` gives it an outcome.
 * The server hears that outcome when it next asks.
 */
export async function stall(server, user, request, source?) {
  const quote = await user.post('/payments', request);
  const type = source ? 'charge' : 'vend';
  const reference = `${quote.id}-${type}`;
  const now = server.clock.now();
  await server.records
    .insertInto('acts')
    .values({
      reference,
      type,
      target: '',
      amountKobo: quote.totalKobo,
      status: 'pending',
      arrivesAt: now,
      settlesAt: now,
    })
    .execute();
  const answer = (status) =>
    server.records.updateTable('acts').set({ status }).where('reference', '=', reference).execute();
  return { ...(await user.confirm(quote, source)), answer };
}
