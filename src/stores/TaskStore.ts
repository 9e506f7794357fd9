import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { CancelledError } from '../utils/cancellation';
import type { TaskOptions } from '../types/tasks';

/** A task that ends sooner never shows the dialog. */
const DIALOG_DELAY_MS = 300;

/** Runs one long task at a time behind a progress dialog with Cancel. */
export class TaskStore {
  /** The dialog's title; `null` while no dialog is shown. */
  visibleTitle: string | null = null;
  fraction = 0;
  isCancelling = false;
  /** False for a task that reports no progress and cannot be cancelled. */
  isCancellable = true;
  private abortController: AbortController | null = null;

  constructor() {
    makeAutoObservable<this, 'abortController'>(
      this,
      { abortController: observableRef },
      { autoBind: true },
    );
  }

  /**
   * Rejects with `CancelledError` when the user cancels, and when another task
   * is running, as after a double tap.
   */
  async run<Result>(
    title: string,
    task: (options: Required<TaskOptions>) => Promise<Result>,
  ): Promise<Result> {
    if (this.abortController) {
      throw new CancelledError();
    }
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const dialogTimer = setTimeout(
      () =>
        runInAction(() => {
          this.visibleTitle = title;
        }),
      DIALOG_DELAY_MS,
    );
    try {
      return await task({ signal, onProgress: this.setFraction });
    } catch (error) {
      throw signal.aborted ? new CancelledError() : error;
    } finally {
      clearTimeout(dialogTimer);
      this.reset();
    }
  }

  /** Runs a single transaction, whose dialog has no Cancel. */
  runAtomic<Result>(
    title: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.run(title, () => {
      this.isCancellable = false;
      return task();
    });
  }

  cancel(): void {
    this.isCancelling = true;
    this.abortController?.abort();
  }

  /** Rounds to whole percents, so that the dialog renders at most 100 times. */
  private setFraction(fraction: number): void {
    this.fraction = Math.round(fraction * 100) / 100;
  }

  private reset(): void {
    this.abortController = null;
    this.visibleTitle = null;
    this.fraction = 0;
    this.isCancelling = false;
    this.isCancellable = true;
  }
}
