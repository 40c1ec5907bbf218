import type { StoreRole } from '@faaji/contract/api/stores';

declare module '../../platform/database.ts' {
  interface Tables {
    storeInvitations: { phone: string; storeId: string; role: StoreRole };
  }
}
