import { findLatestComparison, type Comparison } from './compare/findPairs';
import { LiveQuery } from './queries/LiveQuery';
import { PagedQuery } from './queries/PagedQuery';
import type { AppStores } from './createAppStores';
import type { Database } from '../database/Database';
import type { Check } from '../types/records';
import type { CheckSummary } from '../types/summaries';

const PAGE_SIZE = 30;

/** One profile's Checks, newest first. */
export class CheckListStore {
  readonly checks: PagedQuery<CheckSummary>;
  /** `null` until two Checks share a side. */
  readonly latestComparison: LiveQuery<Comparison | null>;
  private readonly database: Database;

  constructor(
    {
      database,
      preferenceStore,
    }: Pick<AppStores, 'database' | 'preferenceStore'>,
    private readonly profileId: string,
  ) {
    this.database = database;
    this.latestComparison = new LiveQuery(database, () =>
      findLatestComparison(
        database,
        profileId,
        preferenceStore.values.defaultSide,
      ),
    );
    this.checks = new PagedQuery(
      database,
      (request) => database.checks.listSummaries({ profileId, ...request }),
      PAGE_SIZE,
    );
  }

  createCheck(): Promise<Check> {
    return this.database.checks.create({ profileId: this.profileId });
  }
}
