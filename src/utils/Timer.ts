/** A timeout that replaces its pending callback when started again. */
export class Timer {
  private handle?: ReturnType<typeof setTimeout>;

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.handle = setTimeout(callback, delayMs);
  }

  cancel(): void {
    if (this.handle !== undefined) {
      clearTimeout(this.handle);
      this.handle = undefined;
    }
  }
}
