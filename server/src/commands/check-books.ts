import { formatNaira } from '@faaji/contract/money';
import { checkBooks } from '../features/books/check.ts';
import { modules } from '../modules.ts';
import { runOnDatabase } from '../production/entry.ts';

/** Not 1, which means that the check could not run. */
const BOOKS_ARE_OFF = 2;

await runOnDatabase(async (db) => {
  const ctx = { db, modules };
  const { exact, cashKobo, totalKobo, faults } = await checkBooks(ctx);
  for (const { kind, subject, ledgerKobo, recordedKobo } of faults) {
    console.log(
      `${subject} (${kind}): ${formatNaira(recordedKobo)} recorded, ${formatNaira(ledgerKobo)} in the ledger`,
    );
  }
  console.log(`${formatNaira(cashKobo)} taken in, ${formatNaira(totalKobo)} accounted for.`);
  console.log(exact ? 'The books balance.' : 'The books are off.');
  if (!exact) process.exitCode = BOOKS_ARE_OFF;
});
