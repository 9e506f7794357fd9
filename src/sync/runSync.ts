import pLimit from 'p-limit';
import { exchangeRecords } from './exchangeRecords';
import {
  transferFile,
  type LibraryDependencies,
  type TransferOutcome,
} from './transferFile';
import type { SyncApi } from './SyncApi';
import type { SyncOutcome, TransferProgress } from './SyncStatus';

const CONCURRENT_TRANSFER_COUNT = 3;

export interface SyncOptions {
  onProgress?: (progress: TransferProgress) => void;
  /** While true, no further transfer starts, so that new edits go first. */
  shouldYield?: () => boolean;
}

async function transferFiles(
  api: SyncApi,
  dependencies: LibraryDependencies,
  { onProgress, shouldYield }: SyncOptions,
): Promise<SyncOutcome> {
  const transfers = await dependencies.database.transfers.listPending();
  const outcomes = new Set<TransferOutcome>();
  const errors: unknown[] = [];
  let completedCount = 0;

  // Failures are collected, so that no transfer outlives this function.
  await pLimit(CONCURRENT_TRANSFER_COUNT).map(transfers, async (transfer) => {
    const isRefusedUpload =
      transfer.filePath !== null && outcomes.has('serverFull');
    if (errors.length > 0 || isRefusedUpload || shouldYield?.()) {
      outcomes.add('deferred');
      return;
    }
    onProgress?.({ completedCount, totalCount: transfers.length });
    try {
      outcomes.add(await transferFile(api, dependencies, transfer));
      completedCount++;
    } catch (error) {
      errors.push(error);
    }
  });

  if (errors.length > 0) {
    throw errors[0];
  }
  const fullStorage = (['serverFull', 'deviceFull'] as const).find((outcome) =>
    outcomes.has(outcome),
  );
  return (
    fullStorage ?? (outcomes.has('deferred') ? 'waitingForFiles' : 'upToDate')
  );
}

/** Pulls, pushes, then transfers files. */
export async function runSync(
  api: SyncApi,
  dependencies: LibraryDependencies,
  options: SyncOptions = {},
): Promise<SyncOutcome> {
  await exchangeRecords(api, dependencies.database.sync);
  return transferFiles(api, dependencies, options);
}
