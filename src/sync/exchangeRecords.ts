import { hasErrorCode } from './syncErrors';
import type { SyncApi } from './SyncApi';
import type { PendingChange } from '../database/sync/pendingChanges';
import type { SyncRepository } from '../database/sync/SyncRepository';

const MAX_PUSH_SIZE = 500;

async function pullAll(
  api: SyncApi,
  repository: SyncRepository,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await api.pullRecords(await repository.getCursor());
    await repository.applyPulledPage(page);
    hasMore = page.hasMore;
  }
}

/** The server applies nothing of a batch that has an invalid record. */
async function pushBatch(
  api: SyncApi,
  repository: SyncRepository,
  changes: PendingChange[],
): Promise<void> {
  try {
    const result = await api.pushRecords(
      await repository.getCursor(),
      changes.map(({ record }) => record),
    );
    await repository.confirmPush(changes, result);
  } catch (error) {
    const invalidIndexes = hasErrorCode(error, 'invalidRecord')
      ? error.recordIndexes
      : [];
    const invalidChanges = changes.filter((_change, index) =>
      invalidIndexes.includes(index),
    );
    if (invalidChanges.length === 0) {
      throw error;
    }
    await repository.markInvalid(invalidChanges);
  }
}

async function pullThenPush(
  api: SyncApi,
  repository: SyncRepository,
): Promise<void> {
  await pullAll(api, repository);
  if ((await repository.getCursor()).lastSyncedAt === null) {
    await repository.removeDuplicateProfiles();
  }
  await repository.restoreAncestorsOfOwnRecords();

  let changes = await repository.listPendingChanges(MAX_PUSH_SIZE);
  while (changes.length > 0) {
    await pushBatch(api, repository, changes);
    changes = await repository.listPendingChanges(MAX_PUSH_SIZE);
  }
  await repository.saveCursor({ lastSyncedAt: new Date().toISOString() });
}

/** Pulls, then pushes. Refills a server that was restored from a backup. */
export async function exchangeRecords(
  api: SyncApi,
  repository: SyncRepository,
): Promise<void> {
  try {
    await pullThenPush(api, repository);
  } catch (error) {
    if (!hasErrorCode(error, 'checkpointUnknown')) {
      throw error;
    }
    await repository.reset((await repository.getCursor()).spaceId);
    await pullThenPush(api, repository);
  }
}
