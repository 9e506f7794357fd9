import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { connectSyncApi } from '../../sync/SyncApi';
import { SyncEngine, type SyncDependencies } from '../../sync/SyncEngine';
import { logHandledError } from '../../utils/logging';
import { LiveQuery } from '../queries/LiveQuery';
import type { FailedItem } from '../../database/sync/TransferRepository';
import type { Services } from '../../services/Services';
import type { SyncStatus } from '../../sync/SyncStatus';
import type { Timestamp } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';
import type { LiveActivityStore } from '../liveView/LiveActivityStore';
import type { PreferenceStore } from '../PreferenceStore';
import type { SnackbarStore } from '../SnackbarStore';
import type { SubscriptionStore } from '../subscription/SubscriptionStore';

interface Dependencies extends SyncDependencies, Pick<Services, 'appInfo'> {
  liveActivityStore: LiveActivityStore;
  preferenceStore: PreferenceStore;
  snackbarStore: SnackbarStore;
  subscriptionStore: SubscriptionStore;
}

export type DisplayedSyncStatus = SyncStatus | { kind: 'off' | 'lapsed' };

export interface SyncSummary {
  /** True once this device has stored or read anything on the server. */
  hasSpace: boolean;
  lastSyncedAt: Timestamp | null;
  failedItems: FailedItem[];
  /** Live records whose file is not on this device yet. */
  missingFileCount: number;
}

/** The sync setting, its status, and the actions that change the space. */
export class SyncStore {
  readonly summary: LiveQuery<SyncSummary>;
  private readonly engine: SyncEngine;
  private engineStatus: SyncStatus = { kind: 'syncing' };
  private hasAnnouncedSpaceChange = false;

  constructor(private readonly dependencies: Dependencies) {
    this.engine = new SyncEngine(dependencies, (status) =>
      this.setEngineStatus(status),
    );
    this.summary = new LiveQuery(dependencies.database, () =>
      this.readSummary(),
    );
    makeAutoObservable<this, 'dependencies' | 'engine' | 'engineStatus'>(
      this,
      {
        dependencies: false,
        engine: false,
        summary: false,
        engineStatus: observableRef,
      },
      { autoBind: true },
    );
  }

  get isEnabled(): boolean {
    return this.dependencies.preferenceStore.values.syncEnabled;
  }

  /** Enabled and paid for. */
  get isActive(): boolean {
    return (
      this.isEnabled && this.dependencies.subscriptionStore.isAllowed('sync')
    );
  }

  /** False while sync is off, lapsed or refused. */
  get canPollServer(): boolean {
    return this.isActive && this.engineStatus.kind !== 'signedOut';
  }

  get status(): DisplayedSyncStatus {
    if (this.isActive) {
      return this.engineStatus;
    }
    return { kind: this.isEnabled ? 'lapsed' : 'off' };
  }

  /** Runs the engine whenever sync is active, except during Live View. */
  start(): Unsubscribe {
    const disposeEngineReaction = reaction(
      () => this.isActive && !this.dependencies.liveActivityStore.isFeedActive,
      (shouldRun) => (shouldRun ? this.engine.start() : this.engine.stop()),
      { fireImmediately: true },
    );
    const disposeRepairReaction = reaction(
      () => this.isActive,
      (isActive) => {
        if (!isActive) {
          this.repairIncompletePull().catch(logHandledError);
        }
      },
    );
    return () => {
      disposeEngineReaction();
      disposeRepairReaction();
      this.engine.stop();
    };
  }

  /** Call only after the user has consented. */
  async enable(): Promise<void> {
    this.dependencies.subscriptionStore.assertAllowed('sync');
    await this.dependencies.preferenceStore.update({ syncEnabled: true });
  }

  async disable(): Promise<void> {
    await this.dependencies.preferenceStore.update({ syncEnabled: false });
  }

  /** Syncs now, including the items that failed. */
  async retry(): Promise<void> {
    await this.dependencies.database.transfers.clearErrors();
    this.engine.retry();
  }

  /** Answers `spaceChanged`: merges this library into the token's new space. */
  adoptCurrentSpace(): Promise<void> {
    return this.engine.runExclusively(() =>
      this.dependencies.database.sync.reset(null),
    );
  }

  /** Joins the space of the device that shows `code`, and merges into it. */
  async joinSpace(code: string): Promise<void> {
    const { appInfo, database, subscriptionStore } = this.dependencies;
    subscriptionStore.assertAllowed('sync');
    await this.engine.runExclusively(async () => {
      const api = await connectSyncApi(this.dependencies);
      const { spaceId } = await api.redeemPairingCode(
        code,
        appInfo.deviceLabel,
      );
      if (spaceId !== (await database.sync.getCursor()).spaceId) {
        await database.sync.reset(spaceId);
      }
    });
  }

  /** Deletes the server's copy and turns sync off. Works in every tier. */
  deleteSyncedData(): Promise<void> {
    return this.engine.runExclusively(async () => {
      const { database } = this.dependencies;
      const api = await connectSyncApi(this.dependencies);
      await api.deleteSpace(await database.sync.getCursor());
      await this.disable();
      await database.sync.reset(null);
    });
  }

  /** An incomplete pull can hide this device's records under a deleted parent. */
  private repairIncompletePull(): Promise<void> {
    return this.engine.runExclusively(() =>
      this.dependencies.database.sync.restoreAncestorsOfOwnRecords(),
    );
  }

  private setEngineStatus(status: SyncStatus): void {
    this.engineStatus = status;
    if (status.kind === 'syncing') {
      return;
    }
    this.summary.reload();
    const hasSpaceChanged = status.kind === 'spaceChanged';
    if (hasSpaceChanged && !this.hasAnnouncedSpaceChange) {
      this.dependencies.snackbarStore.showError(
        'Sync is paused. Choose how to continue in Settings.',
      );
    }
    this.hasAnnouncedSpaceChange = hasSpaceChanged;
  }

  private async readSummary(): Promise<SyncSummary> {
    const { sync, transfers } = this.dependencies.database;
    const { spaceId, lastSyncedAt } = await sync.getCursor();
    return {
      hasSpace: spaceId !== null,
      lastSyncedAt,
      failedItems: await transfers.listFailedItems(),
      missingFileCount: await transfers.countDownloads(),
    };
  }
}
