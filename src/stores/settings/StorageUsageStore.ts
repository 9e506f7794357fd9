import { LiveQuery } from '../queries/LiveQuery';
import type { Database } from '../../database/Database';
import type { StorageUsage } from '../../types/summaries';

export class StorageUsageStore {
  readonly usage: LiveQuery<StorageUsage>;

  constructor({ database }: { database: Database }) {
    this.usage = new LiveQuery(database, () =>
      database.media.getStorageUsage(),
    );
  }
}
