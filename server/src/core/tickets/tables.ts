import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    shows: {
      id: Generated<string>;
      kind: 'movie' | 'event';
      storeId: string;
      title: string;
      venue: string;
      /** The cinema's screen. */
      room: string | null;
      imageUrl: string | null;
      capacity: number;
      startsAt: Date;
      endsAt: Date;
      cancelled: Generated<boolean>;
      cancelReason: Generated<string>;
      refunding: Generated<boolean>;
    };
    tickets: {
      id: Generated<string>;
      showId: string;
      paymentId: string;
      /** Null while it waits for `recipientPhone` to open an account. */
      ownerId: string | null;
      seat: string | null;
      /** A movie's format, or an event's tier. */
      tier: string;
      status: Generated<'active' | 'transferred' | 'used' | 'refunded'>;
      qrCode: string;
      shortCode: string;
      transferredFrom: string | null;
      recipientPhone: string | null;
      createdAt: Date;
    };
  }
}
