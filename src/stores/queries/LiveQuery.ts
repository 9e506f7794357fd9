import { compareStructural, createAtom, type IAtom } from 'mobx';
import { logHandledError } from '../../utils/logging';
import type { Database } from '../../database/Database';
import type { Unsubscribe } from '../../types/tasks';

export type ChangeSource = Pick<Database, 'addChangeListener'>;

/**
 * The result of a database read. While an observer uses it, it loads, and it
 * reloads after every write. An equal result does not notify observers, so
 * unrelated writes do not render the screens below the current one.
 */
export class LiveQuery<Value> {
  private readonly atom: IAtom;
  private unsubscribe: Unsubscribe | undefined;
  private latestValue: Value | undefined;
  private hasLatestReadFailed = false;
  private isReading = false;
  private isStale = false;

  constructor(
    database: ChangeSource,
    private readonly read: () => Promise<Value>,
  ) {
    this.atom = createAtom(
      'LiveQuery',
      () => {
        this.unsubscribe = database.addChangeListener(this.reload);
        this.reload();
      },
      () => this.unsubscribe?.(),
    );
  }

  /** `undefined` until a read succeeds. It stays during a reload. */
  get value(): Value | undefined {
    this.atom.reportObserved();
    return this.latestValue;
  }

  get hasFailed(): boolean {
    this.atom.reportObserved();
    return this.hasLatestReadFailed;
  }

  /** Calls made during a read are coalesced into one more read. */
  reload = (): void => {
    this.isStale = true;
    if (!this.isReading) {
      void this.readUntilCurrent();
    }
  };

  private async readUntilCurrent(): Promise<void> {
    this.isReading = true;
    while (this.isStale) {
      this.isStale = false;
      try {
        this.setResult(await this.read(), false);
      } catch (error) {
        logHandledError(error);
        this.setResult(this.latestValue, true);
      }
    }
    this.isReading = false;
  }

  private setResult(value: Value | undefined, hasFailed: boolean): void {
    const isUnchanged =
      hasFailed === this.hasLatestReadFailed &&
      compareStructural(value, this.latestValue);
    if (!isUnchanged) {
      this.latestValue = value;
      this.hasLatestReadFailed = hasFailed;
      this.atom.reportChanged();
    }
  }
}
