import { makeAutoObservable } from 'mobx';
import { formatCount, isolateText } from '../../utils/formatting';
import { SIDE_TITLES } from '../../utils/labels';
import { showUndoMessage } from './showUndoMessage';
import type { Side } from '../../types/records';
import type { MediaSummary } from '../../types/summaries';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  'database' | 'profileStore' | 'snackbarStore' | 'taskStore'
>;

/** Returns the value that all of `values` share, if there is one. */
function findCommonValue<Value>(values: Value[]): Value | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}

/** The destination of a move. It starts at the location of the items. */
export class MoveStore {
  profileId: string;
  /** `null` is a new Check; `undefined` until the user chooses. */
  checkId: string | null | undefined;
  /** `undefined` keeps the side of each item. */
  side: Side | undefined;
  readonly sourceCheckId: string | undefined;
  readonly hasMixedSides: boolean;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly items: MediaSummary[],
  ) {
    this.profileId = items[0].profileId;
    this.sourceCheckId = findCommonValue(items.map((item) => item.checkId));
    this.checkId = this.sourceCheckId;
    this.side = findCommonValue(items.map((item) => item.side));
    this.hasMixedSides = this.side === undefined;
    makeAutoObservable<this, 'dependencies' | 'items'>(
      this,
      { dependencies: false, items: false },
      { autoBind: true },
    );
  }

  /** Whether a destination is chosen and differs for at least one item. */
  get canMove(): boolean {
    return (
      this.checkId !== undefined &&
      this.items.some(
        ({ checkId, side }) =>
          checkId !== this.checkId || side !== (this.side ?? side),
      )
    );
  }

  selectProfile(profileId: string): void {
    this.profileId = profileId;
    const isSource = profileId === this.items[0].profileId;
    this.checkId = isSource ? this.sourceCheckId : undefined;
  }

  selectCheck(checkId: string | null): void {
    this.checkId = checkId;
  }

  selectSide(side: Side | undefined): void {
    this.side = side;
  }

  /** Resolves to whether the items were moved. */
  move(): Promise<boolean> {
    const { database, snackbarStore, taskStore } = this.dependencies;
    const itemCount = formatCount(this.items.length, 'item');
    return snackbarStore.runOrReport(
      'Couldn’t move. Nothing was changed.',
      async () => {
        const newCheckId = await taskStore.runAtomic(
          `Moving ${itemCount}`,
          this.writeMove,
        );
        showUndoMessage(
          snackbarStore,
          `Moved ${itemCount} to ${this.describeDestination()}`,
          async () => {
            await database.filing.restoreLocations(this.items);
            if (newCheckId !== undefined) {
              await database.filing.discardEmptyCheck(newCheckId);
            }
          },
        );
      },
    );
  }

  private describeDestination(): string {
    const { profileId, checkId, side } = this;
    const profile = this.dependencies.profileStore.findProfile(profileId);
    return [
      profileId !== this.items[0].profileId &&
        profile &&
        isolateText(profile.name),
      checkId !== this.sourceCheckId &&
        (checkId ? 'another Check' : 'a new Check'),
      side && SIDE_TITLES[side],
    ]
      .filter(Boolean)
      .join(' · ');
  }

  /** Returns the id of the Check that it created, if any. */
  private async writeMove(): Promise<string | undefined> {
    const { database } = this.dependencies;
    const { profileId, checkId, side } = this;
    const ids = this.items.map((item) => item.id);
    if (checkId) {
      await database.media.move(ids, { checkId, side });
      return undefined;
    }
    const [checkedAt] = this.items.map((item) => item.capturedAt).sort();
    return database.filing.moveToNewCheck(ids, { profileId, checkedAt }, side);
  }
}
