import type { Freezer } from '@faaji/contract/restrictions';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      phone: string;
      displayName: string | null;
      isAdmin: Generated<boolean>;
      pinHash: string | null;
      pinFailures: Generated<number>;
      pinLockedUntil: Date | null;
      pinResetAt: Date | null;
      cappedSince: Date | null;
      frozenByCustomer: Generated<boolean>;
      frozenByAdmin: Generated<boolean>;
      frozenBy: GeneratedAlways<Freezer | null>;
      createdAt: Date;
      closedAt: Date | null;
    };
    codes: {
      id: Generated<number>;
      phone: string;
      codeHash: string;
      tries: Generated<number>;
      used: Generated<boolean>;
      createdAt: Date;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      device: string;
      familyHash: string;
      tokenHash: string;
      createdAt: Date;
      refreshedAt: Date;
    };
  }
}
