/**
 * Logs an error that the app has handled. Its other properties are left out,
 * because they can hold records with users' names and notes.
 */
export function logHandledError(error: unknown): void {
  console.warn(error instanceof Error ? error.stack : String(error));
}
