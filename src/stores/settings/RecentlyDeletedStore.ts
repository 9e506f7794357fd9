import dayjs from 'dayjs';
import { DELETED_RETENTION_DAYS } from '../../types/limits';
import { clamp } from '../../utils/clamp';
import { LiveQuery } from '../queries/LiveQuery';
import type { Database } from '../../database/Database';
import type { MediaFiles } from '../../media/library/MediaFiles';
import type { DeletionSummary } from '../../types/summaries';

interface Dependencies {
  database: Database;
  mediaFiles: MediaFiles;
}

/** Returns the days until the purge, rounded up and from 1 to the retention. */
export function countRemainingDays(deletedAt: string): number {
  const elapsedDayCount = Math.floor(dayjs().diff(deletedAt, 'hour') / 24);
  return clamp(
    DELETED_RETENTION_DAYS - elapsedDayCount,
    1,
    DELETED_RETENTION_DAYS,
  );
}

/** The deletions that can still be restored, newest first. */
export class RecentlyDeletedStore {
  readonly deletions: LiveQuery<DeletionSummary[]>;

  constructor(private readonly dependencies: Dependencies) {
    const { database } = dependencies;
    this.deletions = new LiveQuery(database, () => database.deletions.list());
  }

  get totalBytes(): number {
    const deletions = this.deletions.value ?? [];
    return deletions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  }

  restore({ deletionId }: DeletionSummary): Promise<void> {
    return this.dependencies.database.deletions.restore(deletionId);
  }

  deleteNow(deletions: DeletionSummary[]): Promise<void> {
    return this.dependencies.mediaFiles.deleteNow(
      deletions.map(({ deletionId }) => deletionId),
    );
  }
}
