import type { BackupRecord } from '../types/backupRecords';

function getParentKey(record: BackupRecord): string | null {
  switch (record.recordType) {
    case 'profile':
      return null;
    case 'check':
      return `profile:${record.profileId}`;
    case 'media':
      return `check:${record.checkId}`;
    case 'annotation':
      return `media:${record.mediaId}`;
    case 'voiceNote':
      return record.mediaId
        ? `media:${record.mediaId}`
        : `check:${record.checkId}`;
  }
}

/** The ids in a backup so far. Each record must be new and follow its parent. */
export class RecordIndex {
  private readonly keys = new Set<string>();

  canAdd(record: BackupRecord): boolean {
    const parentKey = getParentKey(record);
    return (
      !this.keys.has(`${record.recordType}:${record.id}`) &&
      (parentKey === null || this.keys.has(parentKey))
    );
  }

  add(record: BackupRecord): void {
    this.keys.add(`${record.recordType}:${record.id}`);
  }
}
