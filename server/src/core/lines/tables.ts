import type { Network } from '@faaji/contract/networks';
import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    airtimeNumbers: { id: Generated<string>; userId: string; phone: string; network: Network; usedAt: Date };
  }
}
