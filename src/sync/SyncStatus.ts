export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

/** How a sync ended. */
export type SyncOutcome =
  | 'upToDate'
  /** Records are current, but a file is not on the server yet or arrived corrupt. */
  | 'waitingForFiles'
  | 'offline'
  | 'serverUnavailable'
  | 'serverFull'
  | 'deviceFull'
  | 'signedOut'
  | 'spaceChanged'
  /** The database or the file system failed. */
  | 'localFailure';

export type SyncStatus =
  /** `progress` is absent while records are exchanged. */
  { kind: 'syncing'; progress?: TransferProgress } | { kind: SyncOutcome };
