import type { Ticket } from '@faaji/contract/api/tickets';
import { formatTime, HOUR_MS } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { useEffect, useEffectEvent } from 'react';
import { serverNow } from '../../api/clock';
import { useNotificationAccess } from '../../core/notices/access';
import { type Reminder, setReminders } from '../../device/notifications';
import { useUpcomingTickets } from './upcoming';

/** Enough to cross town, even if Android holds the reminder back to save its battery. */
const HOURS_AHEAD = 2;

export const REMINDER_OFFER = `Get a reminder ${plural(HOURS_AHEAD, 'hour')} before each show.`;

/** One for each show, however many seats are held. */
const remindersFor = (tickets: Ticket[], now: number): Reminder[] =>
  tickets
    .filter((ticket) => ticket === tickets.find(({ showId }) => showId === ticket.showId))
    .map(({ id, showId, title, venue, startsAt }) => ({
      id: showId,
      title: `${title} starts at ${formatTime(startsAt)}`,
      body: `${venue}. Tap for your ticket.`,
      link: `/tickets/${id}`,
      inMs: Date.parse(startsAt) - HOURS_AHEAD * HOUR_MS - now,
    }))
    .filter(({ inMs }) => inMs > 0);

/** Keeps the phone's reminders in step with the tickets that admit, and draws nothing. */
export function ShowReminders() {
  const allowed = useNotificationAccess().access === 'granted';
  const active = useUpcomingTickets().data?.filter(({ status }) => status === 'active');
  const held = active?.map(({ id, title, venue, startsAt }) => [id, title, venue, startsAt]).join();
  const schedule = useEffectEvent(() => setReminders(remindersFor(active ?? [], serverNow())));
  useEffect(() => {
    if (allowed && held !== undefined) schedule();
  }, [allowed, held]);
  return null;
}
