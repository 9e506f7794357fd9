import type { BrowserContext } from '@playwright/test';

/** Messages about the DOM or the network, which say nothing about a phone. */
const BROWSER_ONLY_MESSAGES = [
  /React does not recognize the .* prop on a DOM element/,
  /for a non-boolean attribute/,
  /Unknown event handler property/,
  /Invalid DOM property/,
  /cannot (be a descendant of|contain a nested)/,
  /BackHandler is not supported on web/,
  /Failed to load resource: the server responded/,
];

/** Appends the uncaught errors and console errors of `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => {
    errors.push(webError.error().stack || webError.error().message);
  });
  context.on('console', (message) => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
}
