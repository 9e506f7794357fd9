/** Rejects a task whose `AbortSignal` was aborted. */
export class CancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'CancelledError';
  }
}

/** React Native's `AbortSignal` lacks `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}
