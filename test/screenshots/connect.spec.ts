import { captureState } from '../e2e/support/captureState';
import {
  expectResult,
  openConnect,
  openJoinSheet,
} from '../e2e/support/connectScreen';
import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';

const RESULTS = [
  { name: 'compatible', title: 'Compatible', hasLayoutVariants: true },
  {
    name: 'wrong-network',
    title: 'Wrong network',
    wifi: { network: 'home' },
    hasLayoutVariants: true,
  },
  { name: 'no-wifi', title: 'Wrong network', wifi: { network: 'none' } },
  {
    name: 'no-response',
    title: 'No response',
    settings: { isPoweredOn: false },
  },
  { name: 'no-picture', title: 'No picture', settings: { hasPicture: false } },
  {
    name: 'other-family',
    title: 'Unsupported protocol',
    settings: { family: 'bebird' },
  },
  {
    name: 'malformed',
    title: 'Unsupported protocol',
    settings: { isIdentityMalformed: true },
  },
  {
    name: 'permission',
    title: 'Allow local network access',
    wifi: { localNetworkAccess: 'denied' },
  },
  {
    name: 'vpn',
    title: 'Blocked by a VPN',
    wifi: { isVpnBlocking: true },
  },
];

const JOIN_STATES = [
  { name: 'android', text: 'Soulear-4F21' },
  {
    name: 'empty',
    text: 'No otoscope found',
    wifi: { otoscopeSsid: 'Printer' },
  },
  {
    name: 'permission',
    text: 'location permission',
    wifi: { scanOutcome: 'permissionDenied' },
    hasLayoutVariants: true,
  },
  {
    name: 'location-off',
    text: 'while Location is on',
    wifi: { scanOutcome: 'locationOff' },
  },
  {
    name: 'ios',
    text: 'Another name',
    wifi: { platform: 'ios' },
    hasLayoutVariants: true,
  },
];

for (const { name, title, settings, wifi, hasLayoutVariants } of RESULTS) {
  test(`Connect result: ${name}`, async ({ app, page, simulator }) => {
    simulator.otoscope.configure(settings ?? {});
    await openConnect(app, wifi);
    await expectResult(page, title);
    await captureState(app, `connect-${name}`, { hasLayoutVariants });
  });
}

for (const { name, text, wifi, hasLayoutVariants } of JOIN_STATES) {
  test(`Join sheet: ${name}`, async ({ app, page }) => {
    await openJoinSheet(app, wifi);
    await expect(page.getByText(text)).toBeVisible();
    await captureState(app, `connect-join-${name}`, { hasLayoutVariants });
  });
}

test('Connect while checking', async ({ app, page, simulator }) => {
  simulator.otoscope.configure({ hasPicture: false });
  await openConnect(app);
  await expect(page.getByText('Waiting for a picture…')).toBeVisible();
  await captureState(app, 'connect-checking');
});

test('Join sheet: typed name too short', async ({ app, page }) => {
  await openJoinSheet(app, { platform: 'ios' });
  await pressButton(page, 'Another name');
  await page.getByRole('textbox', { name: 'Network name' }).fill('So');
  await pressButton(page, /^Join$/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(app, 'connect-join-typed');
});
