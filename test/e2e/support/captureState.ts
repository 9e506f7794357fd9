import { expect } from '@playwright/test';
import axe from 'axe-core';
import { SCREEN_SIZES } from '../../../dev/panel/screenSizes';
import type { PreviewApp } from './PreviewApp';
import type { Page } from '@playwright/test';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  rules: {
    // Concerns a keyboard in a browser, not a phone's scroll view.
    'scrollable-region-focusable': { enabled: false },
    // Counts icon glyphs and badge letters as words that a label must repeat.
    'label-content-name-mismatch': { enabled: false },
  },
  resultTypes: ['violations'],
};

/** Waits for 6 frames without a DOM change, or for 60 on an animated screen. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    for (let index = 0; index < 60 && stableFrameCount < 6; index += 1) {
      stableFrameCount += 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await Promise.allSettled([...document.images].map((img) => img.decode()));
  });
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForStableLayout(page);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

async function findViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/**
 * Saves `screenshots/<name>-dark.png` and `-light.png`, and fails the test on
 * an accessibility violation in either. `hasLayoutVariants` adds the other
 * screen sizes and 200% text.
 */
export async function captureState(
  app: PreviewApp,
  name: string,
  { hasLayoutVariants = false } = {},
) {
  const { page } = app;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    expect
      .soft(await findViolations(page), `${name}-${colorScheme}`)
      .toEqual([]);
  }
  if (hasLayoutVariants) {
    for (const sizeName of ['small', 'landscape', 'tablet'] as const) {
      await page.setViewportSize(SCREEN_SIZES[sizeName]);
      await saveScreenshot(page, `${name}-${sizeName}`);
    }
    await page.setViewportSize(SCREEN_SIZES.phone);
    await app.configure({ fontScale: 2 });
    await saveScreenshot(page, `${name}-large-text`);
    await app.configure({ fontScale: 1 });
  }
}
