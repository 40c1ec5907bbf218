import type { ScanResult } from '@faaji/contract/door';
import type { Generated } from 'kysely';

export interface ScanRow {
  ticketId: string;
  scanId: string;
  scannedBy: string;
  scannedAt: Date;
}

declare module '../../platform/database.ts' {
  interface Tables {
    scans: ScanRow;
    scanConflicts: Omit<ScanRow, 'ticketId'> & {
      id: Generated<string>;
      storeId: string;
      showId: string;
      ticketId: string | null;
      result: ScanResult;
    };
  }
}
