import { readOptionalText } from '../rows';
import {
  buildUpdate,
  matchId,
  narrowCondition,
  type Columns,
} from '../statements';
import {
  getFileTable,
  RECORD_TYPES,
  SYNCED_TABLES,
  TABLE_BY_RECORD_TYPE,
  type RecordType,
  type StoredFileKind,
} from '../tables';
import type { FileRecord, Timestamp } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

/** An upload when `filePath` is set, otherwise a download. */
export interface Transfer extends FileRecord {
  id: string;
  kind: StoredFileKind;
}

export type SyncErrorCode = 'invalidRecord' | 'unreadableFile' | 'fileTooLarge';

export interface FailedItem {
  id: string;
  kind: Exclude<RecordType, 'media'> | StoredFileKind;
  errorCode: SyncErrorCode;
  /** When the item was captured, created or last edited. */
  timestamp: Timestamp;
}

const NEEDS_UPLOAD = 'needsUpload = 1 AND deleted = 0 AND syncError IS NULL';
const NEEDS_DOWNLOAD = 'filePath IS NULL AND deleted = 0';

function selectTransfers(condition: string): string {
  const columns = 'id, filePath, fileSize, fileSha256';
  return `SELECT ${columns}, type AS kind, capturedAt AS createdAt FROM media WHERE ${condition}
    UNION ALL
    SELECT ${columns}, 'voiceNote', createdAt FROM voice_note WHERE ${condition}`;
}

/** The pending file transfers, and the records that have a `syncError`. */
export class TransferRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Newest first, with videos last so that they delay no photo. */
  async listPending(): Promise<Transfer[]> {
    const rows = await this.connection.query(
      `SELECT * FROM (${selectTransfers(NEEDS_UPLOAD)} UNION ALL ${selectTransfers(NEEDS_DOWNLOAD)})
      ORDER BY kind = 'video', createdAt DESC`,
    );
    return rows.map((row) => ({
      id: String(row.id),
      kind: row.kind as StoredFileKind,
      filePath: readOptionalText(row.filePath),
      fileSize: Number(row.fileSize),
      fileSha256: String(row.fileSha256),
    }));
  }

  countDownloads(): Promise<number> {
    return this.connection.queryNumber(
      `SELECT count(*) FROM (${selectTransfers(NEEDS_DOWNLOAD)})`,
    );
  }

  confirmUpload(transfer: Transfer): Promise<void> {
    return this.updateRow(transfer, { needsUpload: false }, 'internal');
  }

  /** The next push tells again whether the server needs the file. */
  markRecordPending(transfer: Transfer): Promise<void> {
    return this.updateRow(
      transfer,
      { needsUpload: false, isPending: true },
      'internal',
    );
  }

  markFailed(transfer: Transfer, syncError: SyncErrorCode): Promise<void> {
    return this.updateRow(transfer, { syncError }, 'sync');
  }

  async listFailedItems(): Promise<FailedItem[]> {
    const items: FailedItem[] = [];
    for (const recordType of RECORD_TYPES) {
      const rows = await this.connection.query(
        `SELECT * FROM ${TABLE_BY_RECORD_TYPE[recordType]} WHERE syncError IS NOT NULL`,
      );
      for (const row of rows) {
        items.push({
          id: String(row.id),
          kind:
            recordType === 'media' ? (row.type as StoredFileKind) : recordType,
          errorCode: row.syncError as SyncErrorCode,
          timestamp: String(
            row.capturedAt ??
              row.checkedAt ??
              row.createdAt ??
              new Date(Number(row.updatedAtMs)).toISOString(),
          ),
        });
      }
    }
    return items;
  }

  clearErrors(): Promise<void> {
    const where = { sql: 'syncError IS NOT NULL', parameters: [] };
    return this.connection.write(
      (transaction) =>
        transaction.add(
          ...SYNCED_TABLES.map((table) =>
            buildUpdate(table, { syncError: null }, where),
          ),
        ),
      'sync',
    );
  }

  /** Skips a record that was deleted while its file was being transferred. */
  private updateRow(
    { kind, id }: Transfer,
    columns: Columns,
    origin: 'sync' | 'internal',
  ): Promise<void> {
    const where = narrowCondition(matchId(id), 'deleted = 0');
    return this.connection.write(
      (transaction) =>
        transaction.add(buildUpdate(getFileTable(kind), columns, where)),
      origin,
    );
  }
}
