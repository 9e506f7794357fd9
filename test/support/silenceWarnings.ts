/** Hides what `logHandledError` prints for a failure that a test injects. */
export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
