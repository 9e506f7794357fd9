import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { SqlJsDatabase } from '../SqlJsDatabase';

const DATABASE_KEY = 'otolog.sqlite';

export async function openBrowserDatabase(): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  return new SqlJsDatabase(database, (bytes) => set(DATABASE_KEY, bytes));
}

export function eraseBrowserDatabase(): Promise<void> {
  return del(DATABASE_KEY);
}
