import { execFileSync } from 'node:child_process';
import { runPythonModule } from '../../scripts/lib/python';

const databaseUrl = String(process.env.DATABASE_URL);

export function dumpDatabase(): Buffer {
  return execFileSync('pg_dump', ['--format=custom', databaseUrl], {
    maxBuffer: Infinity,
  });
}

/** Replaces the database with `dump`, and ends like the documented procedure. */
export async function restoreDatabase(dump: Buffer): Promise<void> {
  const options = ['--clean', '--single-transaction', '--dbname', databaseUrl];
  execFileSync('pg_restore', options, { input: dump });
  await runPythonModule(['plantroom', 'reset-epoch']);
}
