import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    auditLog: {
      id: Generated<string>;
      adminId: string;
      action: string;
      subject: string;
      reason: string;
      createdAt: Date;
    };
  }
}
