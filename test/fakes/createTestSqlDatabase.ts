import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../dev/standIns/SqlJsDatabase';

// Loads before a test can install fake timers.
const sqlJsPromise = initSqlJs();

/** Opens real SQLite in memory: empty, or a copy of the file `bytes`. */
export async function createTestSqlDatabase(bytes?: Uint8Array) {
  const { Database } = await sqlJsPromise;
  return new SqlJsDatabase(new Database(bytes));
}
