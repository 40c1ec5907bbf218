import type { DeviceToken, Notice } from '@faaji/contract/api/notices';
import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    notices: {
      id: Generated<string>;
      position: Generated<number>;
      userId: string;
      type: Notice['type'];
      title: string;
      body: string;
      link: string;
      read: Generated<boolean>;
      createdAt: Date;
    };
    deviceTokens: DeviceToken & { sessionId: string; userId: string };
    texts: { id: Generated<string>; phone: string; body: string; nextAttemptAt: Date; expiresAt: Date };
  }
}
