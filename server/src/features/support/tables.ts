import type { Flag } from '@faaji/contract/api/flags';
import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    flags: {
      id: Generated<string>;
      paymentId: string;
      reason: Flag['reason'];
      detail: string;
      createdAt: Date;
      resolvedAt: Date | null;
      resolution: string | null;
    };
  }
}
