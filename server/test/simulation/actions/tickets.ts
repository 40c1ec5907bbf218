import { randomUUID } from 'node:crypto';
import { unlessRefused } from '../network.ts';
import { someoneElse } from './orders.ts';
import { buy } from './payments.ts';
import { reverse } from './staff.ts';

/** Every ticket that a purchase has led to, newest first, with its holder if they are one of the town's customers. */
async function ticketsOf(world, { paymentId }) {
  const tickets = await world.rows(
    `select id, status, qr_code as "qrCode", owner_id as "ownerId", transferred_from as "sentAs"
    from tickets where payment_id = $1 order by created_at desc, id`,
    [paymentId],
  );
  return tickets.map((ticket) => ({
    ...ticket,
    holder: world.customers.find(({ id }) => id === ticket.ownerId),
  }));
}

async function transfer(world, dice, purchase) {
  const ticket = (await ticketsOf(world, purchase)).find(
    ({ status, holder }) => status === 'active' && holder,
  );
  if (!ticket) return null;
  const { id, holder } = ticket;
  const { phone, isStranger } = someoneElse(world, dice, holder);
  await holder.post(`/tickets/${id}/transfer`, { phone, pin: holder.pin });
  world.note('transferred', id, phone);
  if (isStranger) world.remember('waiting', { ...purchase, phone });
}

export const ticketActions = [
  {
    name: 'scan a ticket',
    weight: 14,
    on: ['tickets'],
    async run(world, dice, purchase) {
      const tickets = await ticketsOf(world, purchase);
      const { id, qrCode } = dice.chance(0.7) ? tickets[0] : dice.pick(tickets);
      const { storeId, staff, owner } = purchase.store;
      const scan = { qrCode, scanId: randomUUID(), admitEarly: true };
      const { result } = await dice.pick([staff, owner]).post(`/stores/${storeId}/scans`, scan);
      if (result !== 'admitted') return false;
      world.note('admitted', id, scan.scanId);
    },
  },
  { name: 'transfer a ticket', weight: 14, on: ['tickets'], run: transfer },
  {
    name: 'refund a ticket as it is passed on',
    weight: 6,
    async run(world, dice) {
      if (!(await buy(world, dice, 'event', 'wallet'))) return false;
      const [purchase] = world.recent.tickets;
      world.forget('tickets', purchase);
      async function refund() {
        // A wait that is counted in requests meets the transfer on a machine of any speed.
        for (let waits = dice.between(0, 3); waits > 0; waits--) await purchase.customer.get('/wallet');
        await reverse(world, dice, purchase);
      }
      await Promise.all([transfer(world, dice, purchase).catch(unlessRefused), refund()]);
    },
  },
  {
    name: 'take a ticket back',
    weight: 4,
    on: ['waiting'],
    ends: true,
    async run(world, _dice, purchase) {
      const tickets = await ticketsOf(world, purchase);
      const waiting = tickets.find(({ ownerId }) => !ownerId);
      if (!waiting) return null;
      const { id, holder } = tickets.find((ticket) => ticket.id === waiting.sentAs);
      world.note('asked for a ticket back', id);
      await holder.post(`/tickets/${id}/take-back`);
      world.note('took back', waiting.id);
    },
  },
];
