import {
  expectResult,
  openConnect,
  openJoinSheet,
} from './support/connectScreen';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance 2: a home network shows Wrong network within 6 s', async ({
  app,
  page,
}) => {
  await openConnect(app, { network: 'home' });

  await expectResult(page, 'Wrong network', 6000);
  await expect(
    page.getByText(/Home Wi-Fi.*no otoscope answered/),
  ).toBeVisible();
});

test('a compatible otoscope shows its identity and is stored', async ({
  app,
  page,
}) => {
  await openConnect(app);

  await expectResult(page, 'Compatible');
  await expect(page.getByText('BK7231U-XRH-FBPRO')).toBeVisible();
  await expect(page.getByText('HKV41B')).toBeVisible();
  await expect
    .poll(() => app.query('SELECT firmware, compatible FROM device'))
    .toEqual([{ firmware: 'HKV41B', compatible: 1 }]);
});

test('an otoscope passes after it is switched on', async ({
  app,
  page,
  simulator,
}) => {
  simulator.otoscope.configure({ isPoweredOn: false });
  await openConnect(app);
  await expectResult(page, 'No response');

  simulator.otoscope.configure({ isPoweredOn: true });
  await pressButton(page, 'Check again');

  await expectResult(page, 'Compatible');
});

test('an otoscope without video passes two steps, then shows No picture', async ({
  app,
  page,
  simulator,
}) => {
  simulator.otoscope.configure({ hasPicture: false });
  await openConnect(app);

  await expect(page.getByText('Waiting for a picture…')).toBeVisible();
  await expect(page.getByText('Reached the otoscope')).toBeVisible();
  await expectResult(page, 'No picture');
});

test('another family is named', async ({ app, page, simulator }) => {
  simulator.otoscope.configure({ family: 'earFairy' });
  await openConnect(app, { isSsidKnown: false });

  await expectResult(page, 'Unsupported protocol');
  await expect(page.getByText(/uses the EarFairy protocol/)).toBeVisible();
});

test('a refused permission links to Settings and is checked again on return', async ({
  app,
  page,
}) => {
  await openConnect(app, { localNetworkAccess: 'denied' });
  await pressButton(page, 'Open Settings');
  expect(
    await app.evaluate(
      ({ services }) => services.permissions.settingsOpenCount,
    ),
  ).toBe(1);

  await app.configure({ isForeground: false });
  await app.configureWifi({ localNetworkAccess: 'granted' });
  await app.configure({ isForeground: true });

  await expectResult(page, 'Compatible');
});

test('Android joins a scanned network', async ({ app, page }) => {
  await openJoinSheet(app);
  const network = getButton(page, 'Soulear-4F21');
  await expect(network).toBeVisible();
  await expect(getButton(page, 'Home Wi-Fi')).toBeHidden();

  await network.click();

  await expectResult(page, 'Compatible');
});

test('Android joins through Wi-Fi settings without the location permission', async ({
  app,
  page,
}) => {
  await openJoinSheet(app, {
    scanOutcome: 'permissionDenied',
    isSsidKnown: false,
  });
  await expect(page.getByRole('alert')).toContainText('location permission');

  await pressButton(page, 'Open Wi-Fi settings');
  await app.configureWifi({ network: 'otoscope' });

  await expectResult(page, 'Compatible');
});

test('iOS joins a typed name and offers it next time', async ({
  app,
  page,
}) => {
  await openJoinSheet(app, { platform: 'ios', otoscopeSsid: 'EarCam-77' });
  await pressButton(page, 'Soulear-');
  await expect(page.getByRole('alert')).toContainText('wasn’t found');

  await pressButton(page, 'Another name');
  await page.getByRole('textbox', { name: 'Network name' }).fill(' EarCam ');
  await pressButton(page, /^Join$/);
  await expectResult(page, 'Compatible');

  await app.configureWifi({ network: 'none' });
  await pressButton(page, 'Join otoscope Wi-Fi');
  await expect(getButton(page, 'EarCam, Last used')).toBeVisible();
});

test('leaving Connect closes its sockets', async ({ app, page, simulator }) => {
  simulator.otoscope.configure({ hasPicture: false });
  await openConnect(app);
  await expect.poll(() => app.getOpenSocketCount()).toBe(1);

  await pressButton(page, 'Back');

  await expect.poll(() => app.getOpenSocketCount(), { timeout: 2000 }).toBe(0);
});

test('Live View opens directly once an otoscope has passed', async ({
  app,
  page,
}) => {
  await openConnect(app);
  await pressButton(page, 'Open Live View');
  await expect(page.getByLabel('Live picture')).toBeVisible();
  await app.restart();

  await pressButton(page, /^Live View/);

  await expect(page.getByLabel('Live picture')).toBeVisible();
});

test('Upgrade offers to leave the otoscope network only while on it', async ({
  app,
  page,
}) => {
  await app.open();
  await pressButton(page, 'Add profile');
  const link = getButton(page, 'Leave otoscope Wi-Fi');

  await link.click();

  await expect(link).toBeHidden();
  expect(
    await app.evaluate(({ services }) => services.wifiNetwork.switches.network),
  ).toBe('home');
});
