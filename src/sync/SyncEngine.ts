import pLimit from 'p-limit';
import { CancelledError } from '../utils/cancellation';
import { logHandledError } from '../utils/logging';
import { runSync } from './runSync';
import { connectSyncApi, type SyncServices } from './SyncApi';
import {
  hasErrorCode,
  ServerError,
  SignedOutError,
  UnreachableError,
} from './syncErrors';
import type { SyncOutcome, SyncStatus } from './SyncStatus';
import type { LibraryDependencies } from './transferFile';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/tasks';

export const CHANGE_DEBOUNCE_MS = 1500;
export const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 4000;
export const MAX_RETRY_DELAY_MS = 300_000;

export type SyncDependencies = SyncServices &
  LibraryDependencies &
  Pick<Services, 'systemControls'>;

/** Doubles with each failure; jitter spreads it over its upper half. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (delayMs * (1 + Math.random())) / 2;
}

function getFailureOutcome(error: unknown): SyncOutcome {
  if (error instanceof UnreachableError) {
    return 'offline';
  }
  if (error instanceof SignedOutError) {
    return 'signedOut';
  }
  if (hasErrorCode(error, 'spaceChanged')) {
    return 'spaceChanged';
  }
  if (error instanceof ServerError) {
    return 'serverUnavailable';
  }
  logHandledError(error);
  return 'localFailure';
}

/** Decides when to sync, and runs one sync at a time. */
export class SyncEngine {
  private readonly queue = pLimit(1);
  private removeListeners: Unsubscribe[] = [];
  private isStarted = false;
  private isForeground = true;
  /** True from a request until its sync begins. */
  private isRequested = false;
  /** True while only the user can resolve the last outcome. */
  private isPaused = false;
  private refusedToken: string | null = null;
  private failureCount = 0;
  private exclusiveOperationCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private abortController: AbortController | undefined;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly onStatus: (status: SyncStatus) => void,
  ) {}

  /** Syncs now, after each edit, on foreground and at intervals. */
  start(): void {
    const { database, systemControls } = this.dependencies;
    this.isStarted = true;
    this.isForeground = true;
    this.removeListeners = [
      database.connection.addChangeListener((origin) => {
        if (origin === 'user' && !this.isPaused) {
          this.scheduleSync(CHANGE_DEBOUNCE_MS);
        }
      }),
      systemControls.addForegroundListener((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) {
          this.requestSync();
        }
      }),
    ];
    this.requestSync();
  }

  /** Aborts the running sync. No call is made until `start`. */
  stop(): void {
    this.isStarted = false;
    this.removeListeners.forEach((removeListener) => removeListener());
    this.cancelTimer();
    this.abortController?.abort();
  }

  /** Syncs now, even with a token that the server refused. */
  retry(): void {
    this.refusedToken = null;
    this.failureCount = 0;
    this.requestSync();
  }

  /** Aborts the running sync, runs `operation` alone, then syncs again. */
  async runExclusively(operation: () => Promise<void>): Promise<void> {
    this.exclusiveOperationCount++;
    this.abortController?.abort();
    try {
      await this.queue(operation);
    } finally {
      this.exclusiveOperationCount--;
      this.retry();
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private scheduleSync(delayMs: number): void {
    this.cancelTimer();
    this.timer = setTimeout(() => this.requestSync(), delayMs);
  }

  private requestSync(): void {
    this.cancelTimer();
    if (this.isStarted && !this.isRequested) {
      this.isRequested = true;
      void this.queue(() => this.syncAndReport());
    }
  }

  private async syncAndReport(): Promise<void> {
    this.isRequested = false;
    if (!this.isStarted || this.exclusiveOperationCount > 0) {
      return;
    }
    this.isPaused = false;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const outcome = await this.connectAndSync(signal).catch((error: unknown) =>
      error instanceof CancelledError ? null : getFailureOutcome(error),
    );
    if (outcome === null || signal.aborted || this.isRequested) {
      return;
    }
    this.isPaused = outcome === 'signedOut' || outcome === 'spaceChanged';
    this.failureCount = outcome === 'upToDate' ? 0 : this.failureCount + 1;
    if (this.isPaused) {
      this.cancelTimer();
    } else if (this.timer === undefined && this.isForeground) {
      this.scheduleSync(
        outcome === 'upToDate'
          ? POLL_INTERVAL_MS
          : getRetryDelayMs(this.failureCount),
      );
    }
    this.onStatus({ kind: outcome });
  }

  private async connectAndSync(signal: AbortSignal): Promise<SyncOutcome> {
    this.onStatus({ kind: 'syncing' });
    const api = await connectSyncApi(this.dependencies, signal);
    if (api.token === this.refusedToken) {
      return 'signedOut';
    }
    try {
      return await runSync(api, this.dependencies, {
        onProgress: (progress) => this.onStatus({ kind: 'syncing', progress }),
        shouldYield: () => this.isRequested,
      });
    } catch (error) {
      if (error instanceof SignedOutError) {
        this.refusedToken = api.token;
      }
      throw error;
    }
  }
}
