import { makeAutoObservable, observableRef } from 'mobx';
import { createMediaQuery } from './createMediaQuery';
import { SelectionStore, type SelectionDependencies } from './SelectionStore';
import type { MediaFilter, MediaSummary } from '../../types/summaries';
import type { PagedQuery } from '../queries/PagedQuery';

/** All media, newest first, narrowed by the user's filters. */
export class LibraryStore {
  filter: MediaFilter = {};
  readonly selection: SelectionStore;

  constructor(private readonly dependencies: SelectionDependencies) {
    this.selection = new SelectionStore(dependencies, () => this.filter);
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, filter: observableRef },
      { autoBind: true },
    );
  }

  get media(): PagedQuery<MediaSummary> {
    return createMediaQuery(this.dependencies.database, this.filter);
  }

  get isFiltered(): boolean {
    return Object.values(this.filter).some((value) => value !== undefined);
  }

  /** A field that is `undefined` removes that filter. */
  updateFilter(changes: MediaFilter): void {
    this.filter = { ...this.filter, ...changes };
  }

  clearFilter(): void {
    this.filter = {};
  }
}
