import { SIGNED_OUT_MESSAGE } from '../../stores/sync/describeSyncFailure';
import { formatCount } from '../../utils/formatting';
import type {
  DisplayedSyncStatus,
  SyncSummary,
} from '../../stores/sync/SyncStore';
import type { DateFormatter } from '../../utils/DateFormatter';

const JUST_NOW_MS = 2 * 60 * 1000;

const TEXT_BY_STATUS: Record<DisplayedSyncStatus['kind'], string> = {
  off: 'Off · records stay on this device',
  lapsed: 'Paused · Otolog Plus has ended',
  syncing: 'Syncing…',
  upToDate: 'Up to date',
  waitingForFiles: 'Waiting for files · keep Otolog open on your other devices',
  offline: 'Offline · will sync when you’re back online',
  serverUnavailable: 'Otolog’s server is unavailable · will try again',
  serverFull: 'Sync storage is full · new files stay on this device',
  deviceFull: 'This device is almost full · free up space to download the rest',
  signedOut: SIGNED_OUT_MESSAGE,
  spaceChanged: 'Paused · your synced data has changed',
  localFailure: 'Couldn’t save to this device · check your free storage',
};

export function describeSyncStatus(
  status: DisplayedSyncStatus,
  summary: SyncSummary | undefined,
  dateFormatter: DateFormatter,
): string {
  if (status.kind === 'syncing' && status.progress) {
    const { completedCount, totalCount } = status.progress;
    return `Syncing · ${completedCount.toLocaleString()} of ${formatCount(totalCount, 'file')}`;
  }
  if (status.kind === 'upToDate' && summary?.lastSyncedAt) {
    const { lastSyncedAt, failedItems } = summary;
    const isRecent = Date.now() - Date.parse(lastSyncedAt) < JUST_NOW_MS;
    const time = isRecent
      ? 'just now'
      : dateFormatter.formatDateTime(lastSyncedAt);
    return `${failedItems.length > 0 ? 'Last synced' : 'Up to date'} · ${time}`;
  }
  return TEXT_BY_STATUS[status.kind];
}

/** Returns a further paragraph for an action that deletes the server's files. */
export function describeMissingFiles(summary: SyncSummary | undefined): string {
  return summary?.missingFileCount
    ? `\n\nThis device has yet to download ${formatCount(summary.missingFileCount, 'file')}, which could be lost unless another device has a copy.`
    : '';
}
