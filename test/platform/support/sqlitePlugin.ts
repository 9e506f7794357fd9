import initSqlJs from 'sql.js';
import type { SqlValue } from '../../../src/services/SqlDatabase';
import type { Database } from 'sql.js';

interface Execution {
  sql: string;
  params: SqlValue[];
}

function runExecution(database: Database, { sql, params }: Execution) {
  try {
    const [{ columns = [], values = [] } = {}] = database.exec(sql, params);
    const rows = values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: String(error) } };
  }
}

/** Like the patched library, runs nothing after the first error. */
function runBatch(database: Database, executions: Execution[]) {
  let result: ReturnType<typeof runExecution> | undefined;
  return executions.map((execution) => {
    if (result?.type !== 'error') {
      result = runExecution(database, execution);
    }
    return result;
  });
}

/** The native half of react-native-sqlite-storage, on real SQLite in memory. */
export function createSqlitePlugin() {
  let database: Database;
  return {
    open: jest.fn(
      async (
        _options: unknown,
        onSuccess: () => void,
        _onError: (message: string) => void,
      ) => {
        database = new (await initSqlJs()).Database();
        onSuccess();
      },
    ),
    async backgroundExecuteSqlBatch(
      { executes }: { executes: Execution[] },
      onSuccess: (results: unknown[]) => void,
    ) {
      await Promise.resolve();
      onSuccess(runBatch(database, executes));
    },
  };
}
