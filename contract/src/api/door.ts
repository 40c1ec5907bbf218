import type { Endpoints } from './endpoint.ts';

export const doorEndpoints = {} as const satisfies Endpoints;
