/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns "1 photo" or "3 photos". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString()} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns minutes and whole seconds, such as "0:12" or "75:03". */
export function formatMinutesAndSeconds(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

/** Uses decimal units, as the phone's own storage settings do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  const isGigabytes = byteCount >= 999_500_000;
  const amount = byteCount / (isGigabytes ? 1e9 : 1e6);
  const amountText = amount.toLocaleString(undefined, {
    maximumFractionDigits: amount < 10 ? 1 : 0,
  });
  return `${amountText} ${isGigabytes ? 'GB' : 'MB'}`;
}

/** Isolates users' text, so that right-to-left text cannot reorder its line. */
export function isolateText(text: string): string {
  return /[\u0590-\u08FF]/.test(text) ? `\u2068${text}\u2069` : text;
}
