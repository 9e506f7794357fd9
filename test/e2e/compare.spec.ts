import { getButton, pressButton, pressExactButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { pinchFingers } from './support/gestures';
import type { PreviewApp } from './support/PreviewApp';
import type { Page } from '@playwright/test';

async function openCompare(app: PreviewApp) {
  await app.open({ data: 'demo' });
  await pressButton(app.page, /^Compare right ear/);
}

function getPane(page: Page, name: 'Earlier' | 'Later') {
  return page.getByRole('img', { name: `${name} photo` });
}

async function getBox(page: Page, name: 'Earlier' | 'Later') {
  return (await getPane(page, name).boundingBox())!;
}

/** The photo's displayed width divided by its pane's. */
async function getScale(page: Page, name: 'Earlier' | 'Later') {
  const photo = await getPane(page, name).locator('img').boundingBox();
  return photo!.width / (await getBox(page, name)).width;
}

async function zoomEarlierPane(page: Page) {
  const { x, y, width, height } = await getBox(page, 'Earlier');
  await pinchFingers(page, { x: x + width / 2, y: y + height / 2 }, 3, 80);
  await expect.poll(() => getScale(page, 'Earlier')).toBeGreaterThan(1.3);
}

test('acceptance 7: two right-ear Checks show side by side, and a left-ear Check cannot be chosen', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await app.query(
    `UPDATE media SET side = 'left' WHERE checkId IN
      (SELECT id FROM check_record WHERE title = 'Tugging at her ear')`,
  );

  await pressButton(page, /^Compare right ear/);

  await expect(getButton(page, /^Earlier Check.*After swimming/)).toBeVisible();
  await expect(getButton(page, /^Later Check.*Evening check/)).toBeVisible();
  await expect(page.getByText('2 days apart')).toBeVisible();
  const earlier = await getBox(page, 'Earlier');
  const later = await getBox(page, 'Later');
  expect(later.y).toBe(earlier.y);
  expect(later.x).toBeGreaterThanOrEqual(earlier.x + earlier.width);

  await pressButton(page, /^Later Check/);
  const leftCheck = page.getByRole('radio', { name: /^Tugging at her ear/ });
  await expect(leftCheck).toBeDisabled();
  await expect(leftCheck).toContainText('No pictures of the right ear');
  await expect(
    page.getByRole('radio', { name: /^After swimming/ }),
  ).toBeDisabled();
});

test('the earlier Check stays first when an older one is chosen for the later pane', async ({
  app,
  page,
}) => {
  await openCompare(app);

  await pressButton(page, /^Later Check/);
  await page.getByRole('radio', { name: /^First look/ }).click();

  await expect(getButton(page, /^Earlier Check.*First look/)).toBeVisible();
  await expect(getButton(page, /^Later Check.*After swimming/)).toBeVisible();
});

test('Check detail compares its Check with the one before', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await pressButton(page, /^After swimming/);

  await pressExactButton(page, 'Compare');

  await expect(getButton(page, /^Earlier Check.*Tugging/)).toBeVisible();
  await expect(getButton(page, /^Later Check.*After swimming/)).toBeVisible();
});

test('zoom is linked, and Fit resets it', async ({ app, page }) => {
  await openCompare(app);

  await zoomEarlierPane(page);
  expect(await getScale(page, 'Later')).toBeCloseTo(
    await getScale(page, 'Earlier'),
  );
  await pressExactButton(page, 'Fit');

  await expect.poll(() => getScale(page, 'Later')).toBeCloseTo(1);
});

test('an unlinked pane zooms alone', async ({ app, page }) => {
  await openCompare(app);
  await page.getByRole('switch', { name: 'Link zoom' }).click();

  await zoomEarlierPane(page);

  expect(await getScale(page, 'Later')).toBeCloseTo(1);
});

test('stacking shows larger pictures, the earlier above', async ({
  app,
  page,
}) => {
  await openCompare(app);
  const sideBySide = await getBox(page, 'Earlier');

  await pressExactButton(page, 'Stack pictures');

  const earlier = await getBox(page, 'Earlier');
  expect(Math.min(earlier.width, earlier.height)).toBeGreaterThan(
    1.3 * sideBySide.width,
  );
  expect((await getBox(page, 'Later')).y).toBeGreaterThan(earlier.y);
});

test('Marks hides the annotations of the chosen photo', async ({
  app,
  page,
}) => {
  await openCompare(app);
  await page.getByRole('radio', { name: /with marks/ }).click();
  await expect(page.getByText('Same area')).toBeVisible();

  await page.getByRole('switch', { name: 'Marks' }).click();

  await expect(page.getByText('Same area')).toBeHidden();
});

test('a video plays in its pane', async ({ app, page }) => {
  await openCompare(app);
  await page.getByRole('radio', { name: /^Video/ }).click();

  await pressExactButton(page, 'Play later video');

  await expect(page.getByRole('slider')).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('a side with one Check explains what is needed', async ({ app, page }) => {
  await openCompare(app);

  await pressButton(page, /change side/);
  await page.getByRole('radio', { name: 'Other' }).click();

  await expect(page.getByText('Two Checks needed')).toBeVisible();
});

test('the card on Home opens Upgrade in the free tier', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo', tier: 'free' });

  await pressButton(page, /^Compare right ear/);

  await expect(page.getByText('Follow every ear')).toBeVisible();
});
