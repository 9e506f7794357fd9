import { ensureLiveParent } from '../ancestors';
import { MEDIA_COLUMNS, readMedia, readVoiceNote } from '../rows';
import {
  buildDelete,
  buildInserts,
  buildUpdate,
  matchId,
  matchIds,
  type Columns,
} from '../statements';
import { insertCheck, type NewCheck } from './CheckRepository';
import type { Media, VoiceNote } from '../../types/records';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';
import type { FileTable } from '../tables';

export type MediaFields = Pick<
  Media,
  | 'checkId'
  | 'side'
  | 'type'
  | 'width'
  | 'height'
  | 'durationMs'
  | 'capturedAt'
  | 'source'
  | 'isMirrored'
>;

export type VoiceNoteFields = Pick<
  VoiceNote,
  'mediaId' | 'checkId' | 'durationMs' | 'createdAt'
>;

/** What is needed to finish storing a file after an interruption. */
export type IncomingFile = {
  id: string;
  /** Absolute path of the file before its rename into the library. */
  sourcePath: string;
  /** Relative to the media directory. */
  filePath: string;
  fileSize: number;
} & (
  | { table: 'media'; fields: MediaFields; newCheck?: NewCheck }
  | { table: 'voice_note'; fields: VoiceNoteFields }
);

export interface StoredFile {
  filePath: string;
  /** Media only. */
  thumbPath?: string | null;
}

/** The rows that keep the media directory and the records consistent. */
export class FileRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  async addIncoming(file: IncomingFile): Promise<void> {
    const columns = { id: file.id, entry: JSON.stringify(file) };
    await this.connection.write(
      (transaction) =>
        transaction.add(
          ...buildInserts('incoming_file', [columns], 'INSERT OR REPLACE'),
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
    const { id, table, fields, fileSize } = file;
    await this.connection.write(async (transaction) => {
      const overrides =
        file.table === 'media'
          ? await this.prepareMediaParent(
              transaction,
              id,
              file.fields,
              file.newCheck,
            )
          : await this.prepareVoiceNoteParent(transaction, file.fields);
      transaction.insertRecord(table, {
        id,
        fileSize,
        ...fields,
        ...stored,
        ...overrides,
      });
      transaction.add(buildDelete('incoming_file', matchId(id)));
    });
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
    const paths = [stored.filePath, stored.thumbPath].flatMap(
      (path) => path ?? [],
    );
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
          buildDelete('obsolete_file', matchIds(paths, 'path')[0]),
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
      (transaction) =>
        transaction.add(
          ...matchIds(paths, 'path').map((where) =>
            buildDelete('obsolete_file', where),
          ),
        ),
      'internal',
    );
  }

  /**
   * Returns the columns that override `fields`. A pending recording supplies
   * its current side, and joins its Check in Recently deleted if the user
   * deleted that Check on this device. Any other deleted Check is restored.
   */
  private async prepareMediaParent(
    transaction: Transaction,
    mediaId: string,
    { checkId }: MediaFields,
    newCheck?: NewCheck,
  ): Promise<Columns> {
    const [check] = await this.connection.query(
      `SELECT check_record.*, pending_recording.side AS pendingSide FROM check_record
      LEFT JOIN pending_recording ON pending_recording.mediaId = ? WHERE check_record.id = ?`,
      [mediaId, checkId],
    );
    if (!check && newCheck) {
      await insertCheck(this.connection, transaction, checkId, newCheck);
      return {};
    }
    const overrides = check?.pendingSide ? { side: check.pendingSide } : {};
    if (check?.pendingSide) {
      transaction.add(
        buildDelete('pending_recording', {
          sql: 'mediaId = ?',
          parameters: [mediaId],
        }),
      );
      if (
        check.deleted &&
        !check.isPurged &&
        check.updatedBy === this.connection.installationId
      ) {
        return {
          ...overrides,
          deleted: true,
          deletionId: check.deletionId,
          deletedAt: check.deletedAt,
        };
      }
    }
    await ensureLiveParent(
      this.connection,
      transaction,
      'check_record',
      checkId,
    );
    return overrides;
  }

  private async prepareVoiceNoteParent(
    transaction: Transaction,
    { mediaId, checkId }: VoiceNoteFields,
  ): Promise<Columns> {
    await ensureLiveParent(
      this.connection,
      transaction,
      mediaId ? 'media' : 'check_record',
      mediaId ?? String(checkId),
    );
    return {};
  }
}
