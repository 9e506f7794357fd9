/** Removes the listener that a registration call added. */
export type Unsubscribe = () => void;

/** Progress reporting and cancellation for work that can exceed a second. */
export interface TaskOptions {
  /** Aborting rejects the task and removes its partial output. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
