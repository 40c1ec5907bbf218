import type { instoreEndpoints } from '@faaji/contract/api/instore';
import type { Handlers, Module } from '../../core/context.ts';
import { findByCode } from './stores.ts';

export { instoreKind } from './kind.ts';

const handlers: Handlers<typeof instoreEndpoints> = {
  'GET /instore/store': (ctx, { query }) => findByCode(ctx, query.code),
};

export const instore: Module = { handlers };
