import { makeAutoObservable, runInAction } from 'mobx';
import { describeSyncFailure } from './describeSyncFailure';

/** The progress and failure of a server request that the user started. */
export class SyncRequest {
  isRunning = false;
  errorMessage: string | undefined = undefined;

  constructor() {
    makeAutoObservable(this);
  }

  setErrorMessage(errorMessage: string | undefined): void {
    this.errorMessage = errorMessage;
  }

  /** Returns whether `operation` succeeded. Ignores a repeated press. */
  async run(operation: () => Promise<void>): Promise<boolean> {
    if (this.isRunning) {
      return false;
    }
    this.isRunning = true;
    this.errorMessage = undefined;
    try {
      await operation();
      return true;
    } catch (error) {
      this.setErrorMessage(describeSyncFailure(error));
      return false;
    } finally {
      runInAction(() => {
        this.isRunning = false;
      });
    }
  }
}
