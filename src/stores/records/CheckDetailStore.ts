import { makeAutoObservable, reaction, when } from 'mobx';
import { SIDES, type Side, type Timestamp } from '../../types/records';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { isolateText } from '../../utils/formatting';
import { logHandledError } from '../../utils/logging';
import { LiveQuery } from '../queries/LiveQuery';
import { CheckTextStore, type CheckTextDependencies } from './CheckTextStore';
import { createMediaQuery } from './createMediaQuery';
import { SelectionStore } from './SelectionStore';
import { showUndoMessage } from './showUndoMessage';
import type { Check, Profile } from '../../types/records';
import type { MediaFilter, MediaSummary } from '../../types/summaries';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';
import type { PagedQuery } from '../queries/PagedQuery';

/** With the two tiles that add media, this fills rows of 3, 4 or 6. */
const GRID_PAGE_SIZE = 22;
const SAVE_FAILURE_TEXT = 'Couldn’t save the change. Try again.';

export interface CheckDetailOptions {
  checkId: string;
  side?: Side;
  /** New Check made it, so it is discarded if it is left untouched. */
  isNew?: boolean;
}

type Dependencies = CheckTextDependencies &
  Pick<AppStores, 'preferenceStore' | 'snackbarStore'>;

/** One open Check. */
export class CheckDetailStore {
  readonly checkId: string;
  readonly check: LiveQuery<Check | null>;
  /** Includes recordings that are still being encoded. */
  readonly mediaCounts: LiveQuery<Record<Side, number>>;
  readonly texts: CheckTextStore;
  readonly selection: SelectionStore;
  /** `undefined` until the counts show which side has media. */
  side: Side | undefined;
  private isDiscardable: boolean;

  constructor(
    private readonly dependencies: Dependencies,
    { checkId, side, isNew = false }: CheckDetailOptions,
  ) {
    const { database } = dependencies;
    this.checkId = checkId;
    this.side = side;
    this.isDiscardable = isNew;
    this.check = new LiveQuery(database, () => database.checks.get(checkId));
    this.mediaCounts = new LiveQuery(database, () => this.readMediaCounts());
    this.texts = new CheckTextStore(dependencies, checkId, this.check);
    this.selection = new SelectionStore(dependencies, () => this.filter);
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false },
      { autoBind: true },
    );
  }

  get filter(): MediaFilter {
    return { checkId: this.checkId, side: this.side };
  }

  get media(): PagedQuery<MediaSummary> {
    const { database } = this.dependencies;
    return createMediaQuery(database, this.filter, GRID_PAGE_SIZE);
  }

  start(): Unsubscribe {
    return combineUnsubscribes([
      this.texts.start(),
      this.storeDiscardableId(),
      reaction(() => this.mediaCounts.value, this.selectSideWithMedia),
      () => this.close().catch(logHandledError),
    ]);
  }

  selectSide(side: Side): void {
    this.side = side;
    this.selection.clear();
  }

  async setDate(checkedAt: Timestamp): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    this.isDiscardable = false;
    await snackbarStore.runOrReport(SAVE_FAILURE_TEXT, () =>
      database.checks.update(this.checkId, { checkedAt }),
    );
  }

  async swapSides(): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    const writeSwap = (): Promise<void> =>
      database.checks.swapSides(this.checkId);
    if (await snackbarStore.runOrReport(SAVE_FAILURE_TEXT, writeSwap)) {
      showUndoMessage(snackbarStore, 'Swapped left and right', writeSwap);
    }
  }

  async moveToProfile(check: Check, profile: Profile): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    this.isDiscardable = false;
    await snackbarStore.runOrReport(SAVE_FAILURE_TEXT, async () => {
      await database.checks.moveToProfile(check.id, profile.id);
      showUndoMessage(
        snackbarStore,
        `Moved to ${isolateText(profile.name)}`,
        () => database.checks.moveToProfile(check.id, check.profileId),
      );
    });
  }

  /** Resolves to whether the Check was deleted. */
  deleteCheck(): Promise<boolean> {
    const { database, snackbarStore } = this.dependencies;
    return snackbarStore.runOrReport(
      'Couldn’t delete the Check. Try again.',
      async () => {
        await this.texts.save();
        const deletionId = await database.deletions.deleteCheck(this.checkId);
        await this.texts.discardUnsavedText();
        showUndoMessage(snackbarStore, 'Check deleted', () =>
          database.deletions.restore(deletionId),
        );
      },
    );
  }

  /** Brings back a Check that was deleted while open, with the typed text. */
  async restoreCheck(): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    await snackbarStore.runOrReport(
      'Couldn’t restore the Check. Try again.',
      () => database.filing.restoreCheck(this.checkId),
    );
    await this.texts.save();
  }

  private async readMediaCounts(): Promise<Record<Side, number>> {
    const { media, pendingRecordings } = this.dependencies.database;
    const counts = await media.countBySide(this.checkId);
    for (const { side } of await pendingRecordings.listByCheck(this.checkId)) {
      counts[side] += 1;
    }
    return counts;
  }

  /** Opens on a side that has media, and leaves an empty one for new media. */
  private selectSideWithMedia(
    counts: Record<Side, number> | undefined,
    previousCounts: Record<Side, number> | undefined,
  ): void {
    if (!counts || (this.side && (counts[this.side] > 0 || !previousCounts))) {
      return;
    }
    const { defaultSide } = this.dependencies.preferenceStore.values;
    const sideWithNewMedia = [defaultSide, ...SIDES].find(
      (side) => counts[side] > (previousCounts?.[side] ?? 0),
    );
    this.side = sideWithNewMedia ?? this.side ?? defaultSide;
  }

  /** Lets `discardAbandonedCheck` find the Check if the process ends first. */
  private storeDiscardableId(): Unsubscribe {
    const { preferenceStore } = this.dependencies;
    const storeId = (discardableCheckId: string | null): void => {
      preferenceStore.update({ discardableCheckId }).catch(logHandledError);
    };
    if (!this.isDiscardable) {
      return () => {};
    }
    storeId(this.checkId);
    const clearId = (): void => storeId(null);
    return combineUnsubscribes([
      when(() => !this.isDiscardable, clearId),
      clearId,
    ]);
  }

  private async close(): Promise<void> {
    await this.texts.save();
    if (this.isDiscardable && !this.texts.hasUnsavedText) {
      await this.dependencies.database.filing.discardEmptyCheck(this.checkId);
    }
  }
}
