import type { StartForm } from './controlMessages';

/** Requests that arrive within 800 ms restart the encoder; 50 ms covers jitter. */
const MIN_START_INTERVAL_MS = 850;

/** What outlives a session: the form that worked and the last start time. */
export class StartRequestHistory {
  workingForm: StartForm = 'A';
  private lastRequestAtMs = -Infinity;

  constructor(private readonly onFormChange?: (form: StartForm) => void) {}

  /** Returns how long the next start request must wait. */
  getDelayMs(): number {
    const elapsedMs = Math.abs(Date.now() - this.lastRequestAtMs);
    return Math.max(0, MIN_START_INTERVAL_MS - elapsedMs);
  }

  recordRequest(): void {
    this.lastRequestAtMs = Date.now();
  }

  recordWorkingForm(form: StartForm): void {
    if (form !== this.workingForm) {
      this.workingForm = form;
      this.onFormChange?.(form);
    }
  }
}
