import type { ticketEndpoints } from '@faaji/contract/api/tickets';
import { transact } from '../../platform/scope.ts';
import type { Handlers, Module } from '../context.ts';
import { personal } from './personal.ts';
import { findTicket, listTickets } from './tickets.ts';
import { claimTickets, takeBack, transfer } from './transfer.ts';

const handlers: Handlers<typeof ticketEndpoints> = {
  'GET /tickets': (ctx, { caller, query }) => listTickets(ctx, caller.id, query),

  'GET /tickets/:id': (ctx, { caller, params }) => findTicket(ctx, caller.id, params.id),

  'POST /tickets/:id/transfer': (ctx, { caller, params, body }) => transfer(ctx, caller, params.id, body),

  'POST /tickets/:id/take-back': (ctx, { caller, params }) =>
    transact(ctx, (tx) => takeBack(tx, caller.id, params.id)),
};

export const tickets: Module = { handlers, personal, onSignUp: claimTickets };
