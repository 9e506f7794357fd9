import { CancelledError, throwIfCancelled } from '../utils/cancellation';
import { UnreachableError } from './syncErrors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestControls {
  signal: AbortSignal;
  /** Restarts the timeout. */
  onProgress: () => void;
}

/**
 * Runs a network request. Rejects with `UnreachableError` when it fails or
 * makes no progress in time, and with `CancelledError` when `signal` aborts.
 */
export async function sendWithTimeout<Result>(
  send: (controls: RequestControls) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timeout = setTimeout(abort, REQUEST_TIMEOUT_MS);
  const onProgress = (): void => {
    clearTimeout(timeout);
    timeout = setTimeout(abort, REQUEST_TIMEOUT_MS);
  };
  const abortPromise = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`No progress for ${REQUEST_TIMEOUT_MS} ms`)),
    ),
  );
  signal?.addEventListener('abort', abort);
  try {
    return await Promise.race([
      abortPromise,
      send({ signal: controller.signal, onProgress }),
    ]);
  } catch (cause) {
    throw signal?.aborted ? new CancelledError() : new UnreachableError(cause);
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abort);
  }
}
