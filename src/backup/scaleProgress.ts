import type { TaskOptions } from '../types/tasks';

/** Returns options for a step that spans `start` to `end` of the progress. */
export function scaleProgress(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(start + Math.min(1, fraction) * (end - start)),
  };
}
