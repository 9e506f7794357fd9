import { makeAutoObservable, observableRef } from 'mobx';
import {
  filterChecks,
  MAX_REPORT_IMAGE_COUNT,
  type ReportRequest,
} from '../../reports/reportContent';
import { SIDES, type Side } from '../../types/records';
import { isDownloaded, type MediaSummary } from '../../types/summaries';
import { createRecentRange, type DateRange } from '../../utils/dateRanges';
import { LiveQuery } from '../queries/LiveQuery';
import { readReportSource, type ReportSource } from './readReportSource';
import type { AppStores } from '../createAppStores';

const DEFAULT_RANGE_DAY_COUNT = 21;

export type ReportScope = 'check' | 'range';

type Dependencies = Pick<AppStores, 'database' | 'snackbarStore'>;

/** What goes into a report: its Checks, images and texts. */
export class ReportSelectionStore {
  scope: ReportScope = 'check';
  range: DateRange = createRecentRange(DEFAULT_RANGE_DAY_COUNT);
  includesNotes = true;
  includesDetails = true;
  /** `null` until the user chooses: the newest images that fit the limit. */
  private manualSelectionIds: ReadonlySet<string> | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly checkId: string,
  ) {
    makeAutoObservable<this, 'dependencies' | 'checkId' | 'manualSelectionIds'>(
      this,
      {
        dependencies: false,
        checkId: false,
        range: observableRef,
        manualSelectionIds: observableRef,
      },
      { autoBind: true },
    );
  }

  /** A change of scope or range replaces the query. */
  get source(): LiveQuery<ReportSource | null> {
    const { database } = this.dependencies;
    const range = this.scope === 'range' ? this.range : null;
    return new LiveQuery(database, () =>
      readReportSource(database, this.checkId, range),
    );
  }

  get media(): MediaSummary[] {
    return this.source.value?.checks.flatMap(({ media }) => media) ?? [];
  }

  get availableIds(): string[] {
    return this.media.filter(isDownloaded).map(({ id }) => id);
  }

  get selectedIds(): ReadonlySet<string> {
    const { manualSelectionIds, availableIds } = this;
    const ids = availableIds.filter(
      (id) => manualSelectionIds?.has(id) ?? true,
    );
    return new Set(ids.slice(-MAX_REPORT_IMAGE_COUNT));
  }

  get availableSides(): Side[] {
    return SIDES.filter((side) => this.listAvailableIds(side).length > 0);
  }

  /** The side whose images, and no others, are selected. */
  get selectedSide(): Side | undefined {
    const { selectedIds } = this;
    return this.availableSides.find((side) => {
      const ids = this.listAvailableIds(side).slice(-MAX_REPORT_IMAGE_COUNT);
      return (
        ids.length === selectedIds.size &&
        ids.every((id) => selectedIds.has(id))
      );
    });
  }

  /** Whether no further image can be selected. */
  get isFull(): boolean {
    const { length } = this.availableIds;
    return this.selectedIds.size === Math.min(length, MAX_REPORT_IMAGE_COUNT);
  }

  /** `null` while the report would be empty. */
  get request(): ReportRequest | null {
    const source = this.source.value;
    if (!source) {
      return null;
    }
    const request = {
      profileName: source.profileName,
      checks: source.checks,
      mediaIds: this.selectedIds,
      includesNotes: this.includesNotes,
      includesDetails: this.includesDetails,
    };
    return filterChecks(request).length > 0 ? request : null;
  }

  setScope(scope: ReportScope): void {
    if (scope !== this.scope) {
      this.scope = scope;
      this.manualSelectionIds = null;
    }
  }

  setRange(range: DateRange): void {
    this.range = range;
    this.manualSelectionIds = null;
  }

  toggleNotes(): void {
    this.includesNotes = !this.includesNotes;
  }

  toggleDetails(): void {
    this.includesDetails = !this.includesDetails;
  }

  toggleMedia(media: MediaSummary): void {
    const { snackbarStore } = this.dependencies;
    const ids = new Set(this.selectedIds);
    if (ids.has(media.id)) {
      this.deselect(media.id);
    } else if (!isDownloaded(media)) {
      snackbarStore.showMessage('You can add this once it has downloaded.');
    } else if (ids.size >= MAX_REPORT_IMAGE_COUNT) {
      snackbarStore.showMessage(
        `A report holds up to ${MAX_REPORT_IMAGE_COUNT} images. Remove one first.`,
      );
    } else {
      this.manualSelectionIds = ids.add(media.id);
    }
  }

  deselect(mediaId: string): void {
    const ids = [...this.selectedIds].filter((id) => id !== mediaId);
    this.manualSelectionIds = new Set(ids);
  }

  selectAll(): void {
    this.manualSelectionIds = null;
  }

  selectNone(): void {
    this.manualSelectionIds = new Set();
  }

  /** Selects only the images of `side`, or all again when they already are. */
  toggleSide(side: Side): void {
    this.manualSelectionIds =
      side === this.selectedSide ? null : new Set(this.listAvailableIds(side));
  }

  private listAvailableIds(side: Side): string[] {
    return this.media
      .filter((media) => media.side === side && isDownloaded(media))
      .map(({ id }) => id);
  }
}
