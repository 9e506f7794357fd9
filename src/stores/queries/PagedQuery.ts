import { LiveQuery, type ChangeSource } from './LiveQuery';
import type { Cursor, Page } from '../../database/paging';

export interface PageRequest {
  cursor: Cursor | null;
  limit: number;
}

/** A live list that grows by keyset pages as the user scrolls. */
export class PagedQuery<Item> {
  private readonly query: LiveQuery<Page<Item>>;
  private itemLimit: number;
  /** The last result, until a write makes it outdated. */
  private reusablePage: Page<Item> | undefined;
  private changeCount = 0;

  constructor(
    database: ChangeSource,
    private readonly readPage: (request: PageRequest) => Promise<Page<Item>>,
    private readonly pageSize = 60,
  ) {
    this.itemLimit = pageSize;
    const changeSource: ChangeSource = {
      addChangeListener: (listener) => {
        this.invalidate();
        return database.addChangeListener(() => {
          this.invalidate();
          listener();
        });
      },
    };
    this.query = new LiveQuery(changeSource, () => this.readItems());
  }

  /** `undefined` until the first page has loaded. */
  get items(): Item[] | undefined {
    return this.query.value?.items;
  }

  get hasMore(): boolean {
    return Boolean(this.query.value?.nextCursor);
  }

  get hasFailed(): boolean {
    return this.query.hasFailed;
  }

  reload = (): void => this.query.reload();

  loadNextPage = (): void => {
    if (this.hasMore) {
      this.itemLimit = (this.items?.length ?? 0) + this.pageSize;
      this.query.reload();
    }
  };

  private invalidate(): void {
    this.reusablePage = undefined;
    this.changeCount += 1;
  }

  /** Appends to the last result, or rereads every shown item after a write. */
  private async readItems(): Promise<Page<Item>> {
    const { reusablePage, changeCount } = this;
    const keptItems = reusablePage?.items ?? [];
    const limit = this.itemLimit - keptItems.length;
    if (reusablePage && (limit <= 0 || !reusablePage.nextCursor)) {
      return reusablePage;
    }
    const { items, nextCursor } = await this.readPage({
      cursor: reusablePage?.nextCursor ?? null,
      limit,
    });
    const page = { items: [...keptItems, ...items], nextCursor };
    if (changeCount === this.changeCount) {
      this.reusablePage = page;
    }
    return page;
  }
}
