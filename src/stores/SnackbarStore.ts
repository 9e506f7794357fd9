import { makeAutoObservable, observableRef } from 'mobx';
import { CancelledError } from '../utils/cancellation';
import { logHandledError } from '../utils/logging';
import { Timer } from '../utils/Timer';

const MESSAGE_DURATION_MS = 3000;
const LONG_MESSAGE_DURATION_MS = 7000;

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  text: string;
  isError: boolean;
  action?: SnackbarAction;
}

/** The one brief message that is shown above every screen. */
export class SnackbarStore {
  message: SnackbarMessage | null = null;
  private readonly dismissTimer = new Timer();

  constructor() {
    makeAutoObservable<this, 'dismissTimer'>(
      this,
      { message: observableRef, dismissTimer: false },
      { autoBind: true },
    );
  }

  showMessage(text: string, action?: SnackbarAction): void {
    this.setMessage({ text, action, isError: false });
  }

  showError(text: string, action?: SnackbarAction): void {
    this.setMessage({ text, action, isError: true });
  }

  /**
   * Runs a user's action and returns whether it succeeded. A failure shows
   * `failureText`; a cancellation shows nothing.
   */
  async runOrReport(
    failureText: string,
    operation: () => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        logHandledError(error);
        this.showError(failureText);
      }
      return false;
    }
  }

  runAction(): void {
    const action = this.message?.action;
    this.dismiss();
    action?.onPress();
  }

  dismiss(): void {
    this.dismissTimer.cancel();
    this.message = null;
  }

  private setMessage(message: SnackbarMessage): void {
    this.message = message;
    const isLong = message.isError || message.action !== undefined;
    this.dismissTimer.start(
      isLong ? LONG_MESSAGE_DURATION_MS : MESSAGE_DURATION_MS,
      this.dismiss,
    );
  }
}
