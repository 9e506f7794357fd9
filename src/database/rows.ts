import type { SqlRow, SqlValue } from '../services/SqlDatabase';
import type {
  Annotation,
  AnnotationKind,
  Check,
  FileRecord,
  Media,
  MediaSource,
  MediaType,
  Profile,
  Side,
  SyncState,
  SyncedRecord,
  VoiceNote,
} from '../types/records';

/** The select list that `readMedia` expects. */
export const MEDIA_COLUMNS = `media.*, CASE
  WHEN media.syncError IS NOT NULL THEN 'error'
  WHEN NOT EXISTS (SELECT 1 FROM sync_cursor) THEN 'local'
  WHEN media.isPending OR media.needsUpload OR media.filePath IS NULL THEN 'pending'
  ELSE 'synced' END AS syncState`;

export function readOptionalText(value: SqlValue): string | null {
  return value === null ? null : String(value);
}

function readSyncedRecord(row: SqlRow): SyncedRecord {
  return {
    id: String(row.id),
    updatedAt: new Date(Number(row.updatedAtMs)).toISOString(),
    updatedBy: String(row.updatedBy),
    deleted: Boolean(row.deleted),
    deletionId: readOptionalText(row.deletionId),
  };
}

function readFileRecord(row: SqlRow): FileRecord {
  return {
    filePath: readOptionalText(row.filePath),
    fileSize: Number(row.fileSize),
    fileSha256: String(row.fileSha256),
  };
}

export function readProfile(row: SqlRow): Profile {
  return {
    ...readSyncedRecord(row),
    name: String(row.name),
    createdAt: String(row.createdAt),
  };
}

export function readCheck(row: SqlRow): Check {
  return {
    ...readSyncedRecord(row),
    profileId: String(row.profileId),
    title: String(row.title),
    checkedAt: String(row.checkedAt),
    notes: String(row.notes),
    details: String(row.details),
  };
}

export function readMedia(row: SqlRow): Media {
  return {
    ...readSyncedRecord(row),
    ...readFileRecord(row),
    checkId: String(row.checkId),
    side: row.side as Side,
    type: row.type as MediaType,
    thumbPath: readOptionalText(row.thumbPath),
    width: Number(row.width),
    height: Number(row.height),
    durationMs: row.durationMs === null ? null : Number(row.durationMs),
    capturedAt: String(row.capturedAt),
    source: row.source as MediaSource,
    isMirrored: Boolean(row.isMirrored),
    syncState: row.syncState as SyncState,
  };
}

export function readAnnotation(row: SqlRow): Annotation {
  return {
    ...readSyncedRecord(row),
    mediaId: String(row.mediaId),
    kind: row.kind as AnnotationKind,
    points: JSON.parse(String(row.points)),
    color: String(row.color),
    text: readOptionalText(row.text),
    order: Number(row.order),
  };
}

export function readVoiceNote(row: SqlRow): VoiceNote {
  return {
    ...readSyncedRecord(row),
    ...readFileRecord(row),
    mediaId: readOptionalText(row.mediaId),
    checkId: readOptionalText(row.checkId),
    durationMs: Number(row.durationMs),
    createdAt: String(row.createdAt),
  };
}
