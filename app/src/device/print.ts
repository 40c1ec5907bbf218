import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a page of HTML. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as an error.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
