export interface UploadRow {
  id: string;
  /** As of the last check. */
  inUse: boolean;
  checkAt: Date;
}

declare module '../../platform/database.ts' {
  interface Tables {
    uploads: UploadRow;
  }
}
