import type { TierDraft } from '@faaji/contract/api/events';

declare module '../../platform/database.ts' {
  interface Tables {
    /** Its title, venue and times are in the row of `shows` that has the same id. */
    events: { id: string; city: string; about: string; withdrawn: boolean };
    tiers: TierDraft & { id: string; eventId: string };
    places: { tierId: string; number: number; paymentId: string | null; reservedUntil: Date | null };
    movedTickets: { id: string };
  }
}
