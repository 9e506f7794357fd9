import { makeAutoObservable, observableRef } from 'mobx';
import { LiveQuery } from '../queries/LiveQuery';
import type { MediaFilter } from '../../types/summaries';
import type { AppStores } from '../createAppStores';

export type SelectionDependencies = Pick<
  AppStores,
  'database' | 'systemControls'
>;

/** Multi-selection in a media grid. */
export class SelectionStore {
  isActive = false;
  /** Replaced on change: observing each of thousands of ids is slow. */
  private markedIds: ReadonlySet<string> = new Set();

  constructor(
    private readonly dependencies: SelectionDependencies,
    private readonly getFilter: () => MediaFilter,
  ) {
    makeAutoObservable<this, 'dependencies' | 'getFilter' | 'markedIds'>(
      this,
      { dependencies: false, getFilter: false, markedIds: observableRef },
      { autoBind: true },
    );
  }

  /** Newest first. Items that were deleted or filtered out are excluded. */
  get selectedIds(): string[] {
    const { markedIds } = this;
    return this.selectableIds.filter((id) => markedIds.has(id));
  }

  get isAllSelected(): boolean {
    const { length } = this.selectedIds;
    return length > 0 && length === this.selectableIds.length;
  }

  isSelected(id: string): boolean {
    return this.markedIds.has(id);
  }

  start(firstId?: string): void {
    this.isActive = true;
    if (firstId !== undefined) {
      this.markedIds = new Set(this.markedIds).add(firstId);
      this.dependencies.systemControls.triggerHaptic('selection');
    }
  }

  stop(): void {
    this.isActive = false;
    this.clear();
  }

  clear(): void {
    this.markedIds = new Set();
  }

  toggle(id: string): void {
    const markedIds = new Set(this.markedIds);
    if (!markedIds.delete(id)) {
      markedIds.add(id);
    }
    this.markedIds = markedIds;
  }

  /** Includes the items that the grid has not loaded yet. */
  selectAll(): void {
    this.markedIds = new Set(this.selectableIds);
  }

  private get selectableIds(): string[] {
    return this.isActive ? (this.idQuery.value ?? [...this.markedIds]) : [];
  }

  private get idQuery(): LiveQuery<string[]> {
    const { database } = this.dependencies;
    const filter = this.getFilter();
    return new LiveQuery(database, () => database.media.listIds(filter));
  }
}
