/** Advances the fake timers, and runs the promises that are or become due. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
