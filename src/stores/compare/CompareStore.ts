import { makeAutoObservable, observableRef } from 'mobx';
import { LiveQuery } from '../queries/LiveQuery';
import {
  findIneligibilityReason,
  type CheckPair,
  type ComparisonScope,
  type IneligibilityReason,
} from './comparisonRules';
import { findPair } from './findPairs';
import type { Side } from '../../types/records';
import type { CheckSummary } from '../../types/summaries';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  'database' | 'preferenceStore' | 'subscriptionStore'
>;

export interface CompareRequest {
  profileId: string;
  /** Defaults to the side that was used last. */
  side?: Side;
  /** The Check that Compare was opened from. */
  checkId?: string;
}

/** `pair` is `null` while fewer than two Checks have `side`. */
interface Selection {
  side: Side;
  pair: CheckPair | null;
}

/** Two different Checks of one profile and side, and how they are shown. */
export class CompareStore {
  /** Decided on opening, so that a lapse does not close a comparison. */
  readonly isLocked: boolean;
  readonly selection: LiveQuery<Selection>;
  isStacked = false;
  showsMarks = true;
  private scope: ComparisonScope;
  private preferredIds: string[];

  constructor(
    private readonly dependencies: Dependencies,
    { profileId, side, checkId }: CompareRequest,
  ) {
    this.isLocked = !dependencies.subscriptionStore.isAllowed('comparison');
    const { defaultSide } = dependencies.preferenceStore.values;
    this.scope = { profileId, side: side ?? defaultSide };
    this.preferredIds = checkId === undefined ? [] : [checkId];
    this.selection = new LiveQuery(dependencies.database, () =>
      this.readSelection(),
    );
    makeAutoObservable<this, 'dependencies' | 'scope' | 'preferredIds'>(
      this,
      { dependencies: false, scope: observableRef, preferredIds: false },
      { autoBind: true },
    );
  }

  get profileId(): string {
    return this.scope.profileId;
  }

  get side(): Side {
    return this.selection.value?.side ?? this.scope.side;
  }

  /** Keeps the chosen Checks that also have `side`. */
  selectSide(side: Side): void {
    this.scope = { ...this.scope, side };
    this.selection.reload();
  }

  getIneligibilityReason(
    check: CheckSummary,
    otherCheckId: string,
  ): IneligibilityReason | undefined {
    return findIneligibilityReason(check, this.scope, otherCheckId);
  }

  /** Shows `check` opposite `otherCheckId`. Throws if it is not eligible. */
  selectCheck(check: CheckSummary, otherCheckId: string): void {
    const reason = this.getIneligibilityReason(check, otherCheckId);
    if (reason) {
      throw new RangeError(`check ${check.id} is not eligible: ${reason}`);
    }
    this.preferredIds = [check.id, otherCheckId];
    this.selection.reload();
  }

  toggleStacking(): void {
    this.isStacked = !this.isStacked;
  }

  toggleMarks(): void {
    this.showsMarks = !this.showsMarks;
  }

  private async readSelection(): Promise<Selection> {
    const { scope, preferredIds } = this;
    const pair = this.isLocked
      ? null
      : await findPair(this.dependencies.database, scope, preferredIds);
    return { side: scope.side, pair };
  }
}
