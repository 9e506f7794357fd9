import { CREATE_TABLES } from './001-createTables';
import type { SqlDatabase } from '../../services/SqlDatabase';

/** Migration N is at index N - 1. A released migration is never edited. */
const MIGRATIONS: string[][] = [CREATE_TABLES];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** The database was written by a newer release and is left untouched. */
export class DatabaseTooNewError extends Error {
  constructor(storedVersion: number) {
    super(
      `user_version must be at most ${SCHEMA_VERSION}, got ${storedVersion}`,
    );
    this.name = 'DatabaseTooNewError';
  }
}

/** Applies each missing migration in a transaction of its own. */
export async function migrateDatabase(sqlDatabase: SqlDatabase): Promise<void> {
  const [row] = await sqlDatabase.query({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row.user_version);
  if (storedVersion > SCHEMA_VERSION) {
    throw new DatabaseTooNewError(storedVersion);
  }
  for (let index = storedVersion; index < SCHEMA_VERSION; index++) {
    await sqlDatabase.executeBatch(
      [...MIGRATIONS[index], `PRAGMA user_version = ${index + 1}`].map(
        (sql) => ({ sql }),
      ),
    );
  }
}
