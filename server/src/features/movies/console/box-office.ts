import type { Transaction } from '../../../core/context.ts';
import { Refusal } from '../../../platform/errors.ts';
import { shareSales } from '../locks.ts';
import { requireOnMap, takeSeats } from '../seats.ts';
import { findOwnShowtime, seatState, type ShowtimeKey } from './own-showtimes.ts';
import { announce } from './scheduling.ts';

export async function blockSeats(tx: Transaction, key: ShowtimeKey, seats: string[]): Promise<void> {
  await shareSales(tx, key.showtimeId);
  const { cancelled, endsAt, seatMap, screen } = await findOwnShowtime(tx, key);
  if (cancelled || endsAt <= tx.clock.now())
    throw new Refusal('not_on_sale', 'This show is over or cancelled.');
  requireOnMap({ seatMap, screen }, seats);
  await takeSeats(tx, { id: null, showtimeId: key.showtimeId, expiresAt: null }, seats);
  announce(tx, key);
}

/** A seat that a customer has bought or is holding stays theirs. */
export async function releaseSeats(tx: Transaction, key: ShowtimeKey, seats: string[]): Promise<void> {
  const { id } = await findOwnShowtime(tx, key);
  await tx.db
    .deleteFrom('takenSeats')
    .where('showtimeId', '=', id)
    .where('seat', 'in', seats)
    .where(seatState, '=', 'blocked')
    .execute();
  announce(tx, key);
}
