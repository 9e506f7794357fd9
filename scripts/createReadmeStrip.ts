import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../dev/tooling/chromiumOptions';

/** Files that `npm run screenshots` writes. */
const SCREENSHOT_NAMES = [
  'home-light',
  'live-view-recording-light',
  'check-light',
  'annotate-light',
  'compare-zoomed-light',
  'report-preview-light',
];
const OUTPUT_PATH = 'docs/screens.jpg';
const STYLE = `
  main { display: inline-flex; gap: 20px; padding: 20px; background: #cfc7bb }
  img { width: 260px; border-radius: 28px }`;

function renderImage(name: string): string {
  const base64 = readFileSync(`screenshots/${name}.png`, 'base64');
  return `<img src="data:image/png;base64,${base64}">`;
}

async function createReadmeStrip(): Promise<void> {
  const images = SCREENSHOT_NAMES.map(renderImage).join('');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({
    viewport: { width: 1800, height: 700 },
    deviceScaleFactor: 1.25,
  });
  await page.setContent(`<style>${STYLE}</style><main>${images}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH, quality: 85 });
  await browser.close();
}

void createReadmeStrip();
