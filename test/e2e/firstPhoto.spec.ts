import { expectResult } from './support/connectScreen';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { showControls } from './support/liveViewScreen';

const LIVE_VIEW_URL = 'otolog://live';

async function passFirstRun(page) {
  await pressButton(page, 'I understand');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await pressButton(page, 'Continue');
}

test('a newcomer connects, takes a photo and finds it on Home', async ({
  app,
  page,
}) => {
  await app.open({ data: 'fresh' });
  await passFirstRun(page);
  await pressButton(page, /^Live View/);
  await expectResult(page, 'Compatible');
  await pressButton(page, 'Open Live View');
  await showControls(page);
  await page.getByRole('tab', { name: 'Right ear' }).click();

  await pressButton(page, 'Take photo');
  await getButton(page, /1 capture$/).waitFor();
  await pressButton(page, 'Close Live View');

  const card = getButton(page, / check, .*Right/);
  await expect
    .poll(() =>
      card
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('the launch link on a first run waits for the notice and a profile', async ({
  app,
  page,
}) => {
  await app.open({ data: 'fresh', settings: { launchUrl: LIVE_VIEW_URL } });

  await passFirstRun(page);
  await pressButton(page, 'Open Live View');

  await expect(page.getByText(/^Mia · .* tap for controls/)).toBeVisible();
});

test('the launch link on a later run opens the feed and captures nothing', async ({
  app,
  page,
}) => {
  await app.open({
    isOtoscopeKnown: true,
    settings: { launchUrl: LIVE_VIEW_URL },
  });

  await showControls(page);

  expect(await app.query('SELECT id FROM check_record')).toEqual([]);
});

test('the launch link opens Live View in the running app', async ({
  app,
  page,
}) => {
  await app.open({ isOtoscopeKnown: true });
  await pressButton(page, 'Settings');

  await app.evaluate(
    ({ services }, url) => services.systemControls.deliverUrl(url),
    LIVE_VIEW_URL,
  );

  await expect(page.getByText(/tap for controls/)).toBeVisible();
});
