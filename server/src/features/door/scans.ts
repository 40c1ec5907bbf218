import { judgeScan, type Scan, type ScanResult } from '@faaji/contract/door';
import { publicName } from '@faaji/contract/phone';
import type { Context } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import { admit } from './admit.ts';
import { findPresented, type PresentedTicket } from './presented.ts';

function describeVerdict(result: ScanResult, ticket: PresentedTicket | undefined) {
  if (!ticket || result === 'wrong_venue') return { result };
  const { seat, tier, showId, kind, title, room, startsAt, endsAt, scannedAt, displayName, phone } = ticket;
  return {
    result,
    ticket: { seat, tier, show: { id: showId, kind, title, room, startsAt, endsAt } },
    firstScan:
      result === 'already_used' && scannedAt && phone
        ? { at: scannedAt, by: publicName({ displayName, phone }) }
        : undefined,
  };
}

export async function scanTicket(
  ctx: Context,
  code: string,
  scan: Scan & { scannedBy: string },
): Promise<ReturnType<typeof describeVerdict>> {
  const [ticket] = await findPresented(ctx, code);
  const result = judgeScan(scan, ticket, ctx.clock.now());

  if (result === 'admitted' && ticket?.status === 'active') {
    const used = await admit(ctx, { ...scan, ticketId: ticket.id });
    // Another door, a transfer or a refund came first, so judge the ticket as it now is.
    if (!used) return scanTicket(ctx, code, scan);
    if (used.ownerId) ctx.wake(walletAccount(used.ownerId));
    ctx.wake(storeAccount(scan.storeId));
  }
  return describeVerdict(result, ticket);
}
