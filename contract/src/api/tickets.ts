import type { Endpoints } from './endpoint.ts';

export const ticketEndpoints = {} as const satisfies Endpoints;
