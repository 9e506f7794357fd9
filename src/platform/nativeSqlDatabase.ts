import SQLite from 'react-native-sqlite-storage';
import type { SqlDatabase, SqlValue } from '../services/SqlDatabase';
import type { SQLError, SQLiteDatabase } from 'react-native-sqlite-storage';

/** The library's published types omit `sqlBatch` and mistype these callbacks. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: SQLite.ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: (error: SQLError) => void,
  ): void;
}

/** Uses callbacks, because the library's promise mode hides a failed open. */
function awaitCallback<Result>(
  start: (
    onSuccess: (result: Result) => void,
    onError: (error: SQLError) => void,
  ) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    start(resolve, (error) => reject(new Error(`SQLite: ${error.message}`)));
  });
}

export function createNativeSqlDatabase(): SqlDatabase {
  let opening: Promise<Connection> | undefined;

  /** A failed open is retried by the next call. */
  function getConnection(): Promise<Connection> {
    opening ??= awaitCallback<SQLiteDatabase>((onSuccess, onError) =>
      // On iOS only the default location is excluded from backups.
      SQLite.openDatabase(
        { name: 'otolog.db', location: 'default' },
        onSuccess,
        onError,
      ),
    ).then(
      (database) => database as SQLiteDatabase & Connection,
      (error: unknown) => {
        opening = undefined;
        throw error;
      },
    );
    return opening;
  }

  return {
    async query({ sql, parameters = [] }) {
      const connection = await getConnection();
      const { rows } = await awaitCallback<SQLite.ResultSet>(
        (onSuccess, onError) =>
          connection.executeSql(sql, parameters, onSuccess, onError),
      );
      return rows.raw();
    },

    async executeBatch(statements) {
      const connection = await getConnection();
      await awaitCallback<void>((onSuccess, onError) =>
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          onSuccess,
          onError,
        ),
      );
    },
  };
}
