import { SetupError } from './errors.ts';

/** Runs an entry or a command. A fault in its surroundings ends it with one message that gives the fix. */
export async function runEntry(databaseUrl: string | undefined, main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const message = explain(error, databaseUrl);
    if (!message) throw error;
    console.error(`\n${message}\n`);
    process.exit(1);
  }
}

function explain(error: unknown, databaseUrl: string | undefined): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is in use. Stop the program that has it, or set PORT to a free one.`;
  }
  if (code === 'EACCES' && 'port' in error) {
    return `This user may not open port ${String(error.port)}. Set PORT to another, such as 3000.`;
  }
  if (code === 'EADDRNOTAVAIL' && 'address' in error && error.message.startsWith('listen')) {
    return `${String(error.address)} is not an address of this machine. Listen on one that is, or on 0.0.0.0 for all.`;
  }
  return databaseUrl === undefined ? undefined : explainDatabase(error, code, databaseUrl);
}

function explainDatabase(error: Error, code: string, databaseUrl: string): string | undefined {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres')) {
    return 'DATABASE_URL is not a PostgreSQL address. Write it as postgres://user:password@host:5432/database.';
  }
  const role = url.username;
  if (
    /^(ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|E(HOST|NET)UNREACH|57P03)/.test(code) ||
    /^timeout expired|connection timeout/.test(error.message)
  ) {
    return `PostgreSQL is not answering at ${url.host}. Start it, or set DATABASE_URL to where it runs.`;
  }
  if (code.startsWith('28') || error.message.startsWith('SASL')) {
    return (
      `PostgreSQL refused the login of "${role}". Correct the user and password in DATABASE_URL, or make the role:\n` +
      `  sudo -u postgres createuser --createdb --pwprompt ${role}`
    );
  }
  if (/SSL|certificate/.test(error.message)) {
    return `There is no secure connection to PostgreSQL (${error.message}). Check sslmode and sslrootcert in DATABASE_URL.`;
  }
  if (code === '3D000')
    return `PostgreSQL has no database "${url.pathname.slice(1)}". Create it, or correct DATABASE_URL.`;
  if (code === '42P01') return `The database is not set up (${error.message}). Run: npm run migrate`;
  if (code === '42501') {
    const grant = error.message.includes('create database')
      ? `alter role ${role} createdb`
      : `alter database ${url.pathname.slice(1)} owner to ${role}`;
    return `The role "${role}" lacks a right (${error.message}). Grant it:\n  sudo -u postgres psql -c '${grant}'`;
  }
  return undefined;
}
