import { getButton, pressExactButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  enterLinkCode,
  expectSyncStatus,
  getSyncSwitch,
  returnToForeground,
  showLinkCode,
  turnOnSync,
} from './support/syncScreens';
import type { PreviewApp } from './support/PreviewApp';

const CONTENT_QUERIES = [
  'SELECT id, name FROM profile ORDER BY id',
  'SELECT id, profileId, title, checkedAt, notes, details FROM check_record ORDER BY id',
  'SELECT id, checkId, side, type, durationMs, filePath, thumbPath FROM media ORDER BY id',
  'SELECT id, mediaId, kind, points, color, text FROM annotation ORDER BY id',
  'SELECT id, checkId, durationMs, filePath FROM voice_note ORDER BY id',
];

function readContent(app: PreviewApp) {
  return Promise.all(CONTENT_QUERIES.map((sql) => app.query(sql)));
}

function getEveningCheck({ page }: PreviewApp) {
  return getButton(page, /Evening check/);
}

// Requesting the fixture starts the server.
test.beforeEach(({ syncServer: _startedServer }) => {});

test('acceptance 12: a Check made on device A appears on device B after both go online', async ({
  app,
  secondApp,
}) => {
  const settings = { isSyncServerReachable: false };
  await app.open({ data: 'demo', settings });
  await secondApp.open({ tier: 'paid', settings });
  for (const device of [app, secondApp]) {
    await turnOnSync(device);
    await expectSyncStatus(device, 'Offline');
    await pressExactButton(device.page, 'Back');
  }
  await pressExactButton(app.page, 'New Check');
  await app.page.getByLabel('Title').fill('Made offline 👂');
  await pressExactButton(app.page, 'Back');
  await expect(getButton(app.page, /Made offline/)).toBeVisible();
  await pressExactButton(app.page, 'Settings');

  await app.configure({ isSyncServerReachable: true });
  await returnToForeground(app);
  await expectSyncStatus(app, 'Up to date');
  await secondApp.configure({ isSyncServerReachable: true });
  await returnToForeground(secondApp);

  await expect(getButton(secondApp.page, /Made offline 👂/)).toBeVisible();
  await expect(getEveningCheck(secondApp)).toBeVisible();
  const expectedContent = await readContent(app);
  expect(expectedContent.every((rows) => rows.length > 0)).toBe(true);
  await expect
    .poll(() => readContent(secondApp), { timeout: 30_000 })
    .toEqual(expectedContent);
  const paths = await app.listMediaFiles();
  for (const directory of ['photos/', 'videos/', 'voice-notes/']) {
    const path = paths.find((candidate) => candidate.startsWith(directory))!;
    expect(
      (await secondApp.readMediaFile(path)).equals(
        await app.readMediaFile(path),
      ),
      path,
    ).toBe(true);
  }
});

test('links a device on another account with a code, then unlinks it', async ({
  app,
  secondApp,
}) => {
  await app.open({ data: 'demo' });
  await secondApp.open({
    tier: 'paid',
    settings: { cloudAccount: 'second', deviceLabel: 'Pixel 8' },
  });
  for (const device of [app, secondApp]) {
    await turnOnSync(device);
    await expectSyncStatus(device, 'Up to date');
    await pressExactButton(device.page, 'Link another device');
  }

  await enterLinkCode(secondApp, (await showLinkCode(app)).toLowerCase());
  await pressExactButton(secondApp.page, 'Link and combine');
  await expect(app.page.getByText('Pixel 8', { exact: true })).toBeVisible();
  await expect
    .poll(() => readContent(secondApp), { timeout: 30_000 })
    .toEqual(await readContent(app));

  await pressExactButton(app.page, 'Unlink');
  await pressExactButton(app.page, 'Unlink device');
  await expect(app.page.getByText('Pixel 8')).toHaveCount(0, {
    timeout: 10_000,
  });
  await pressExactButton(secondApp.page, 'Back');
  await returnToForeground(secondApp);
  await expectSyncStatus(secondApp, 'Paused');
});

test('deleting synced data keeps both libraries, and the other device asks before it uploads', async ({
  app,
  secondApp,
}) => {
  await app.open({ data: 'demo' });
  await secondApp.open({ tier: 'paid' });
  for (const device of [app, secondApp]) {
    await turnOnSync(device);
    await expectSyncStatus(device, 'Up to date');
  }
  const expectedContent = await readContent(app);

  await pressExactButton(app.page, 'Delete synced data');
  await pressExactButton(app.page, 'Delete from server');
  await expect(getSyncSwitch(app)).not.toBeChecked();
  await returnToForeground(secondApp);
  await pressExactButton(secondApp.page, 'Choose how to continue');
  await pressExactButton(secondApp.page, 'Upload and keep syncing');

  await expectSyncStatus(secondApp, 'Up to date');
  expect(await readContent(app)).toEqual(expectedContent);
  expect(await readContent(secondApp)).toEqual(expectedContent);
});

test('the sync switch opens Upgrade for a free user', async ({ app, page }) => {
  await app.open();
  await pressExactButton(app.page, 'Settings');

  await getSyncSwitch(app).click();

  await expect(getButton(page, /^Subscribe/)).toBeVisible();
});
