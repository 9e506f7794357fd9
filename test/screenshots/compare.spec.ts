import { captureState } from '../e2e/support/captureState';
import {
  getButton,
  pressButton,
  pressExactButton,
} from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { pinchFingers } from '../e2e/support/gestures';

test('two Checks', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await pressButton(page, /^Compare right ear/);
  await page.getByRole('radio', { name: /with marks/ }).click();
  await captureState(app, 'compare', { hasLayoutVariants: true });
  await pressExactButton(page, 'Stack pictures');
  await pressExactButton(page, 'Rotate earlier photo');
  await captureState(app, 'compare-stacked', { hasLayoutVariants: true });
  await pressExactButton(page, 'Show side by side');
  await pinchFingers(page, { x: 100, y: 400 }, 5, 80);
  await captureState(app, 'compare-zoomed');
  await pressButton(page, /^Earlier Check/);
  await captureState(app, 'compare-choose-check');
  await pressExactButton(page, 'Close');
  await pressButton(page, /change side/);
  await captureState(app, 'compare-choose-side');
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureState(app, 'compare-not-enough');
});

test('a long name, a mirrored video and a download', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await app.query(
    "UPDATE profile SET name = 'Maximiliane Alexandra Wolfeschlegelstein' WHERE name = 'Mia'",
  );
  await app.query("UPDATE media SET isMirrored = 1 WHERE type = 'video'");
  await app.query(
    "UPDATE media SET filePath = NULL, thumbPath = NULL WHERE type = 'photo'",
  );
  await app.evaluate(({ services }) => services.sqlDatabase.executeBatch([]));
  await app.restart();
  await pressButton(page, /^Compare right ear/);
  await page.getByRole('radio', { name: /^Video/ }).click();
  await captureState(app, 'compare-video', { hasLayoutVariants: true });
});

test('the locked card on Home', async ({ app, page }) => {
  await app.open({ data: 'demo', tier: 'free' });
  await getButton(page, /^Compare right ear/).waitFor();
  await captureState(app, 'home-compare-locked');
});
