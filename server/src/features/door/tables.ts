export interface ScanRow {
  ticketId: string;
  scanId: string;
  scannedBy: string;
  scannedAt: Date;
}

declare module '../../platform/database.ts' {
  interface Tables {
    scans: ScanRow;
  }
}
