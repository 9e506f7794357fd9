import { readOptionalText } from '../rows';
import { IS_RESTORABLE } from '../tombstones';
import type { SqlRow } from '../../services/SqlDatabase';
import type { DeletionSummary } from '../../types/summaries';
import type { DatabaseConnection } from '../DatabaseConnection';

const STORED_BYTES = 'CASE WHEN filePath IS NULL THEN 0 ELSE fileSize END';

const SELECT_DELETIONS = `
  SELECT deletion.*, profile.name AS profileName, check_record.title, check_record.checkedAt
  FROM (
    SELECT deletionId, max(deletedAt) AS deletedAt, sum(byteCount) AS sizeBytes,
      max(thumbPath) AS thumbPath, max(profileId) AS profileId, max(checkId) AS checkId,
      sum(kind = 'check') AS checkCount, sum(kind = 'voiceNote') AS voiceNoteCount,
      sum(kind = 'photo') AS photoCount, sum(kind = 'video') AS videoCount
    FROM (
      SELECT deletionId, deletedAt, 'profile' AS kind, 0 AS byteCount,
        NULL AS thumbPath, id AS profileId, NULL AS checkId
      FROM profile WHERE ${IS_RESTORABLE}
      UNION ALL
      SELECT deletionId, deletedAt, 'check', 0, NULL, NULL, id
      FROM check_record WHERE ${IS_RESTORABLE}
      UNION ALL
      SELECT deletionId, deletedAt, type, ${STORED_BYTES}, thumbPath, NULL, checkId
      FROM media WHERE ${IS_RESTORABLE}
      UNION ALL
      SELECT deletionId, deletedAt, 'voiceNote', ${STORED_BYTES}, NULL, NULL,
        coalesce(checkId, (SELECT media.checkId FROM media WHERE media.id = mediaId))
      FROM voice_note WHERE ${IS_RESTORABLE}
    ) WHERE deletionId IS NOT NULL GROUP BY deletionId
  ) AS deletion
  LEFT JOIN check_record ON check_record.id = deletion.checkId
  LEFT JOIN profile ON profile.id = coalesce(deletion.profileId, check_record.profileId)
  ORDER BY deletion.deletedAt DESC, deletion.deletionId`;

function getRecordType(row: SqlRow): DeletionSummary['recordType'] {
  if (row.profileId !== null) {
    return 'profile';
  }
  if (row.checkCount) {
    return 'check';
  }
  return row.photoCount || row.videoCount ? 'media' : 'voiceNote';
}

export async function listDeletionSummaries(
  connection: DatabaseConnection,
): Promise<DeletionSummary[]> {
  const rows = await connection.query(SELECT_DELETIONS);
  return rows.map((row) => ({
    deletionId: String(row.deletionId),
    deletedAt: String(row.deletedAt),
    recordType: getRecordType(row),
    profileName: readOptionalText(row.profileName) || null,
    check:
      row.checkedAt === null || row.profileId !== null
        ? null
        : { title: String(row.title), checkedAt: String(row.checkedAt) },
    thumbPath: readOptionalText(row.thumbPath),
    sizeBytes: Number(row.sizeBytes),
    checkCount: Number(row.checkCount),
    photoCount: Number(row.photoCount),
    videoCount: Number(row.videoCount),
    voiceNoteCount: Number(row.voiceNoteCount),
  }));
}
