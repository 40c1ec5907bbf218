import { SPEND_PER_POINT_KOBO } from '@faaji/contract/money';

/** A customer with an empty wallet, who earned these points by paying a demo biller. */
export async function withPoints(server, points) {
  const amountKobo = points * SPEND_PER_POINT_KOBO;
  const user = await server.user({ balanceKobo: amountKobo });
  const payment = await user.pay({
    kind: 'bill',
    billerCode: 'imole-postpaid',
    accountNumber: '0100200300',
    amountKobo,
  });
  return { user, payment };
}
