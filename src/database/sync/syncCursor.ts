import { readOptionalText } from '../rows';
import { buildInsert } from '../statements';
import type { Timestamp } from '../../types/records';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

export interface SyncCursor {
  spaceId: string | null;
  /** The server's stamp of the last commit that was pulled. */
  since: Timestamp | null;
  /** The greatest server stamp seen in a pull or a push. */
  checkpoint: Timestamp | null;
  /** This device's time of the last complete exchange of records. */
  lastSyncedAt: Timestamp | null;
}

export async function readCursor(
  connection: DatabaseConnection,
): Promise<SyncCursor> {
  const [row] = await connection.query('SELECT * FROM sync_cursor');
  return {
    spaceId: readOptionalText(row?.spaceId ?? null),
    since: readOptionalText(row?.since ?? null),
    checkpoint: readOptionalText(row?.checkpoint ?? null),
    lastSyncedAt: readOptionalText(row?.lastSyncedAt ?? null),
  };
}

/** Merges the cursor's fields with `changes`. `checkpoint` only grows. */
export async function writeCursor(
  connection: DatabaseConnection,
  transaction: Transaction,
  changes: Partial<SyncCursor>,
): Promise<void> {
  const stored = await readCursor(connection);
  const checkpoint =
    (changes.checkpoint ?? '') > (stored.checkpoint ?? '')
      ? changes.checkpoint
      : stored.checkpoint;
  const columns = { id: 1, ...stored, ...changes, checkpoint };
  transaction.add(buildInsert('sync_cursor', columns, 'INSERT OR REPLACE'));
}
