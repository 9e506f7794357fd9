import { ensureLiveParent } from '../ancestors';
import { purgeRecords } from '../purgeRecords';
import { buildDelete, matchId, type Columns } from '../statements';
import { insertCheck, type NewCheck } from './CheckRepository';
import type { Media, VoiceNote } from '../../types/records';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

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

export interface IncomingMedia {
  table: 'media';
  fields: MediaFields;
  newCheck?: NewCheck;
  /** The video replaces the pending recording that has its id. */
  isRecording?: boolean;
}

export interface IncomingVoiceNote {
  table: 'voice_note';
  fields: Pick<VoiceNote, 'mediaId' | 'checkId' | 'durationMs' | 'createdAt'>;
}

/** What is needed to finish storing a file after an interruption. */
export type IncomingFile = (IncomingMedia | IncomingVoiceNote) & {
  id: string;
  /** Absolute. Absent for a file that is written inside the media directory. */
  sourcePath?: string;
  /** Relative to the media directory. */
  filePath: string;
  fileSize: number;
};

/**
 * A recording takes the current side of its pending row, and shares the
 * deletion of its Check if the user deleted that on this device. Any other
 * deleted Check is restored.
 */
async function insertMedia(
  connection: DatabaseConnection,
  transaction: Transaction,
  { id, fields, newCheck, isRecording }: IncomingFile & IncomingMedia,
  fileColumns: Columns,
): Promise<void> {
  const [check] = await connection.query(
    `SELECT check_record.*, pending_recording.side AS pendingSide FROM check_record
    LEFT JOIN pending_recording ON pending_recording.mediaId = ? WHERE check_record.id = ?`,
    [id, fields.checkId],
  );
  const side = check?.pendingSide ?? fields.side;
  const columns = { id, ...fields, ...fileColumns, side };
  transaction.add(buildDelete('pending_recording', matchId(id, 'mediaId')));

  const isDeletedLocally =
    check?.deleted && check.updatedBy === connection.installationId;
  if (isRecording && isDeletedLocally) {
    const { deleted, deletionId, deletedAt } = check;
    const tombstone = { deleted, deletionId, deletedAt };
    transaction.insertRecord('media', { ...columns, ...tombstone });
    if (check.isPurged) {
      purgeRecords(transaction, 'media', matchId(id));
    }
    return;
  }
  await (!check && newCheck
    ? insertCheck(connection, transaction, fields.checkId, newCheck)
    : ensureLiveParent(
        connection,
        transaction,
        'check_record',
        fields.checkId,
      ));
  transaction.insertRecord('media', columns);
}

/** Inserts the record of `file`, under a parent that it creates or restores. */
export async function insertIncomingRecord(
  connection: DatabaseConnection,
  transaction: Transaction,
  file: IncomingFile,
  fileColumns: Columns,
): Promise<void> {
  if (file.table === 'media') {
    return insertMedia(connection, transaction, file, fileColumns);
  }
  const { id, fields } = file;
  await ensureLiveParent(
    connection,
    transaction,
    fields.mediaId ? 'media' : 'check_record',
    fields.mediaId ?? String(fields.checkId),
  );
  transaction.insertRecord('voice_note', { id, ...fields, ...fileColumns });
}
