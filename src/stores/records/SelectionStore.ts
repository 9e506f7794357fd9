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
  private toggledIds: ReadonlySet<string> = new Set();

  constructor(
    private readonly dependencies: SelectionDependencies,
    private readonly getFilter: () => MediaFilter,
  ) {
    makeAutoObservable<this, 'dependencies' | 'getFilter' | 'toggledIds'>(
      this,
      { dependencies: false, getFilter: false, toggledIds: observableRef },
      { autoBind: true },
    );
  }

  /** Newest first. Items that were deleted or filtered out are excluded. */
  get selectedIds(): string[] {
    const { toggledIds } = this;
    return this.selectableIds.filter((id) => toggledIds.has(id));
  }

  get isAllSelected(): boolean {
    const { length } = this.selectedIds;
    return length > 0 && length === this.selectableIds.length;
  }

  isSelected(id: string): boolean {
    return this.toggledIds.has(id);
  }

  start(firstId?: string): void {
    this.isActive = true;
    if (firstId !== undefined) {
      this.toggledIds = new Set(this.toggledIds).add(firstId);
      this.dependencies.systemControls.triggerHaptic('selection');
    }
  }

  stop(): void {
    this.isActive = false;
    this.clear();
  }

  clear(): void {
    this.toggledIds = new Set();
  }

  toggle(id: string): void {
    const toggledIds = new Set(this.toggledIds);
    if (!toggledIds.delete(id)) {
      toggledIds.add(id);
    }
    this.toggledIds = toggledIds;
  }

  /** Includes the items that the grid has not loaded yet. */
  selectAll(): void {
    this.toggledIds = new Set(this.selectableIds);
  }

  private get selectableIds(): string[] {
    return this.isActive ? (this.idQuery.value ?? [...this.toggledIds]) : [];
  }

  private get idQuery(): LiveQuery<string[]> {
    const { database } = this.dependencies;
    const filter = this.getFilter();
    return new LiveQuery(database, () => database.media.listIds(filter));
  }
}
