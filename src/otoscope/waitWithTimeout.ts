import { CancelledError, throwIfCancelled } from '../utils/cancellation';

/**
 * Resolves with the value of `promise`, or with `undefined` after `timeoutMs`.
 * Rejects with `CancelledError` when `signal` is aborted.
 */
export async function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Value | undefined> {
  throwIfCancelled(signal);
  let removeListeners = (): void => {};
  const interruption = new Promise<undefined>((resolve, reject) => {
    const timeout = setTimeout(() => resolve(undefined), timeoutMs);
    const handleAbort = (): void => reject(new CancelledError());
    signal?.addEventListener('abort', handleAbort);
    removeListeners = () => {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', handleAbort);
    };
  });
  try {
    return await Promise.race([promise, interruption]);
  } finally {
    removeListeners();
  }
}
