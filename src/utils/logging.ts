/** Logs an error that the app has handled. Never pass users' text. */
export function logHandledError(error: unknown): void {
  console.warn(error);
}
