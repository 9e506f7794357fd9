import { captureState } from '../e2e/support/captureState';
import {
  getButton,
  pressButton,
  pressExactButton,
} from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  enterLinkCode,
  expectSyncStatus,
  getSyncSwitch,
  returnToForeground,
  showLinkCode,
  turnOnSync,
} from '../e2e/support/syncScreens';

test('sync statuses', async ({ app, page, syncServer }) => {
  await app.open({ data: 'demo' });
  await app.evaluate(async ({ services: { fileStorage } }) => {
    const [path] = fileStorage.listFilePaths(
      `${fileStorage.mediaDirectory}/photos`,
    );
    await fileStorage.deletePath(path);
  });
  await pressExactButton(app.page, 'Settings');
  await getSyncSwitch(app).click();
  await captureState(app, 'sync-consent', { hasLayoutVariants: true });

  let releaseUploads = () => {};
  const uploadGate = new Promise<void>((resolve) => (releaseUploads = resolve));
  let uploadCount = 0;
  await page.route('**/media/*', async (route) => {
    if (route.request().method() === 'PUT' && ++uploadCount > 8) {
      await uploadGate;
    }
    await route.continue();
  });
  await pressExactButton(app.page, 'Turn on sync');
  await expect.poll(() => uploadCount).toBeGreaterThan(8);
  await captureState(app, 'sync-progress');
  releaseUploads();

  await expectSyncStatus(app, 'Last synced');
  await captureState(app, 'sync-failed-count', { hasLayoutVariants: true });
  await pressButton(app.page, /1 item couldn’t sync/);
  await captureState(app, 'sync-failed-items');
  await pressExactButton(app.page, 'Close');

  await app.configure({ isSyncServerReachable: false });
  await returnToForeground(app);
  await expectSyncStatus(app, 'Offline');
  await captureState(app, 'sync-offline');
  await pressExactButton(app.page, 'Delete synced data');
  await pressExactButton(app.page, 'Delete from server');
  await expect(page.getByText(/Can’t reach/)).toBeVisible();
  await captureState(app, 'sync-delete', { hasLayoutVariants: true });
  await pressExactButton(app.page, 'Cancel');

  await app.configure({
    isSyncServerReachable: true,
    cloudAccount: 'signedOut',
  });
  await returnToForeground(app);
  await expectSyncStatus(app, 'Sign in');
  await captureState(app, 'sync-signed-out');

  await syncServer.stop();
  await syncServer.start({ MAX_SPACE_SIZE: '50000' });
  await app.configure({ cloudAccount: 'second' });
  await returnToForeground(app);
  await expectSyncStatus(app, 'Paused');
  await captureState(app, 'sync-space-changed');
  await pressExactButton(app.page, 'Choose how to continue');
  await captureState(app, 'sync-space-changed-question');
  await pressExactButton(app.page, 'Upload and keep syncing');
  await expectSyncStatus(app, 'Sync storage is full');
  await captureState(app, 'sync-storage-full');

  await app.configure({ subscription: 'expired' });
  await returnToForeground(app);
  await expectSyncStatus(app, 'has ended');
  await captureState(app, 'sync-lapsed');
});

test('sync failures', async ({
  app,
  page,
  secondApp,
  syncServer: _startedServer,
}) => {
  await secondApp.open({ data: 'demo' });
  await turnOnSync(secondApp);
  await expectSyncStatus(secondApp, 'Up to date');
  await app.open({ tier: 'paid', settings: { freeBytes: 300_000_000 } });
  await turnOnSync(app);
  await expectSyncStatus(app, 'This device is almost full');
  await captureState(app, 'sync-device-full');

  await app.configure({ isFailingDatabaseWrites: true });
  await returnToForeground(app);
  await expectSyncStatus(app, 'Couldn’t save to this device');
  await captureState(app, 'sync-local-failure');

  await app.configure({ isFailingDatabaseWrites: false });
  await page.route('**/sync/*', (route) => route.fulfill({ status: 503 }));
  await returnToForeground(app);
  await expectSyncStatus(app, 'server is unavailable');
  await captureState(app, 'sync-server-unavailable');
});

test('link another device', async ({
  app,
  page,
  secondApp,
  syncServer: _startedServer,
}) => {
  await app.open({ tier: 'paid' });
  await secondApp.open({
    tier: 'paid',
    settings: { cloudAccount: 'second', deviceLabel: 'Pixel 8' },
  });
  await turnOnSync(app);
  await expectSyncStatus(app, 'Up to date');
  await captureState(app, 'sync-up-to-date');

  await app.configure({ isSyncServerReachable: false });
  await pressExactButton(app.page, 'Link another device');
  await expect(page.getByText(/Can’t reach/)).toBeVisible();
  await captureState(app, 'link-offline');
  await app.configure({ isSyncServerReachable: true });
  const code = await showLinkCode(app);
  await captureState(app, 'link-code', { hasLayoutVariants: true });

  await turnOnSync(secondApp);
  await pressExactButton(secondApp.page, 'Link another device');
  await enterLinkCode(secondApp, 'ZZZZ-ZZZZ');
  await captureState(secondApp, 'link-confirm');
  await pressExactButton(secondApp.page, 'Link and combine');
  await expect(
    secondApp.page.getByText(/wrong, used or expired/),
  ).toBeVisible();
  await captureState(secondApp, 'link-wrong-code');
  await enterLinkCode(secondApp, code);
  await pressExactButton(secondApp.page, 'Link and combine');

  await expect(page.getByText('Pixel 8', { exact: true })).toBeVisible();
  await captureState(app, 'link-devices', { hasLayoutVariants: true });
  await pressExactButton(app.page, 'Unlink');
  await captureState(app, 'link-unlink');
});

test('media that has not arrived yet', async ({
  app,
  secondApp,
  syncServer: _startedServer,
}) => {
  await app.open({ data: 'demo' });
  await app.page.route('**/media/*', (route) => route.fulfill({ status: 500 }));
  await turnOnSync(app);
  await expectSyncStatus(app, 'Waiting for files');
  await secondApp.open({ tier: 'paid' });
  await turnOnSync(secondApp);
  await expectSyncStatus(secondApp, 'Waiting for files');
  await captureState(secondApp, 'sync-waiting');

  await pressExactButton(secondApp.page, 'Back');
  await captureState(secondApp, 'sync-downloading-home');
  await pressButton(secondApp.page, /Evening check/);
  await captureState(secondApp, 'sync-downloading-check');
  await getButton(secondApp.page, /^Photo/)
    .first()
    .click();
  await captureState(secondApp, 'sync-downloading-viewer');
});
