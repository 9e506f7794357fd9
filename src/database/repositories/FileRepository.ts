import { MEDIA_COLUMNS, readMedia, readVoiceNote } from '../rows';
import {
  buildDelete,
  buildInsert,
  buildInserts,
  buildUpdate,
  matchId,
  matchIds,
} from '../statements';
import {
  insertIncomingRecord,
  type IncomingFile,
} from './insertIncomingRecord';
import type { SqlStatement } from '../../services/SqlDatabase';
import type { Media, VoiceNote } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';
import type { FileTable } from '../tables';

export interface StoredFile {
  filePath: string;
  /** Media only. */
  thumbPath?: string | null;
}

export function listStoredPaths({ filePath, thumbPath }: StoredFile): string[] {
  return thumbPath ? [filePath, thumbPath] : [filePath];
}

export function buildObsoletePathDeletes(paths: string[]): SqlStatement[] {
  return matchIds(paths, 'path').map((where) =>
    buildDelete('obsolete_file', where),
  );
}

/** The rows that keep the media directory and the records consistent. */
export class FileRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  async addIncoming(file: IncomingFile): Promise<void> {
    const columns = { id: file.id, entry: JSON.stringify(file) };
    await this.connection.write(
      (transaction) =>
        transaction.add(
          buildInsert('incoming_file', columns, 'INSERT OR REPLACE'),
        ),
      'internal',
    );
  }

  async listIncoming(): Promise<IncomingFile[]> {
    const rows = await this.connection.query(
      'SELECT entry FROM incoming_file ORDER BY rowid',
    );
    return rows.map((row) => JSON.parse(String(row.entry)));
  }

  async removeIncoming(id: string): Promise<void> {
    await this.connection.write(
      (transaction) =>
        transaction.add(buildDelete('incoming_file', matchId(id))),
      'internal',
    );
  }

  /** Replaces the `incoming_file` row with the record, in one transaction. */
  async commitIncoming(
    file: IncomingFile,
    stored: StoredFile & { fileSha256: string },
  ): Promise<void> {
    await this.connection.write(async (transaction) => {
      const fileColumns = { ...stored, fileSize: file.fileSize };
      await insertIncomingRecord(
        this.connection,
        transaction,
        file,
        fileColumns,
      );
      transaction.add(buildDelete('incoming_file', matchId(file.id)));
    });
  }

  /**
   * Marks the paths that a record is about to use as obsolete, unless it uses
   * them already, so that files without a row are deleted at the next launch.
   */
  async reservePaths(
    reservations: { table: FileTable; id: string; path: string }[],
  ): Promise<void> {
    const statements = reservations.map(({ table, id, path }) => ({
      sql: `INSERT OR IGNORE INTO obsolete_file (path) SELECT ? WHERE NOT EXISTS (
        SELECT 1 FROM ${table} WHERE id = ? AND filePath IS NOT NULL)`,
      parameters: [path, id],
    }));
    await this.connection.write(
      (transaction) => transaction.add(...statements),
      'internal',
    );
  }

  /**
   * Attaches a file to an existing record, without stamping an edit. The file
   * becomes obsolete instead when the record was purged in the meantime.
   */
  async setFile(
    table: FileTable,
    id: string,
    stored: StoredFile,
  ): Promise<void> {
    const paths = listStoredPaths(stored);
    await this.connection.write(async (transaction) => {
      const [row] = await this.connection.query(
        `SELECT isPurged FROM ${table} WHERE id = ?`,
        [id],
      );
      if (row?.isPurged) {
        transaction.add(
          ...buildInserts(
            'obsolete_file',
            paths.map((path) => ({ path })),
            'INSERT OR IGNORE',
          ),
        );
      } else {
        transaction.add(
          buildUpdate(table, { ...stored }, matchId(id)),
          ...buildObsoletePathDeletes(paths),
        );
      }
    }, 'sync');
  }

  /** Unlike `media.get`, also returns a deleted or hidden record. */
  async getMedia(id: string): Promise<Media | null> {
    const [row] = await this.connection.query(
      `SELECT ${MEDIA_COLUMNS} FROM media WHERE id = ?`,
      [id],
    );
    return row ? readMedia(row) : null;
  }

  /** Unlike `voiceNotes.get`, also returns a deleted record. */
  async getVoiceNote(id: string): Promise<VoiceNote | null> {
    const [row] = await this.connection.query(
      'SELECT * FROM voice_note WHERE id = ?',
      [id],
    );
    return row ? readVoiceNote(row) : null;
  }

  async listMediaWithoutThumbnail(): Promise<Media[]> {
    const rows = await this.connection.query(
      `SELECT ${MEDIA_COLUMNS} FROM media WHERE thumbPath IS NULL AND filePath IS NOT NULL AND deleted = 0`,
    );
    return rows.map(readMedia);
  }

  async listObsoletePaths(): Promise<string[]> {
    const rows = await this.connection.query('SELECT path FROM obsolete_file');
    return rows.map((row) => String(row.path));
  }

  async removeObsoletePaths(paths: string[]): Promise<void> {
    await this.connection.write(
      (transaction) => transaction.add(...buildObsoletePathDeletes(paths)),
      'internal',
    );
  }
}
