import type { BackupRecord } from '../types/backupRecords';
import type { ProfileCounts } from '../types/summaries';

export interface RecordCounts extends ProfileCounts {
  profileCount: number;
  annotationCount: number;
}

export function createRecordCounts(): RecordCounts {
  return {
    profileCount: 0,
    checkCount: 0,
    photoCount: 0,
    videoCount: 0,
    voiceNoteCount: 0,
    annotationCount: 0,
  };
}

export function countRecord(counts: RecordCounts, record: BackupRecord): void {
  const kind = record.recordType === 'media' ? record.type : record.recordType;
  counts[`${kind}Count`] += 1;
}
