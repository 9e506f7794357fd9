import { captureState } from '../e2e/support/captureState';
import { getButton, pressButton, pressSwitch } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { openLiveView, showControls } from '../e2e/support/liveViewScreen';

const WITH_VARIANTS = { hasLayoutVariants: true };

/** For a state that ends before `captureState` could finish. */
function captureBriefState(page, name) {
  return page.screenshot({ path: `screenshots/${name}-dark.png` });
}

async function startRecording(app, page) {
  await openLiveView(app);
  await showControls(page);
  await page.getByRole('tab', { name: 'Right ear' }).click();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Record video');
  await page.getByRole('status', { name: /^Recording, 0:(?!00)/ }).waitFor();
}

test('connecting, then no otoscope', async ({ app, page, simulator }) => {
  simulator.otoscope.configure({ isPoweredOn: false });
  await openLiveView(app);
  await page.getByText('Connecting to your otoscope…').waitFor();
  await captureBriefState(page, 'live-view-connecting');
  await page.getByRole('alert').waitFor();
  await captureState(app, 'live-view-no-otoscope');
});

test('hidden controls', async ({ app, page, simulator }) => {
  await openLiveView(app);
  await page.getByText(/tap for controls/).waitFor();
  await page
    .getByText('Connecting to your otoscope…')
    .waitFor({ state: 'hidden' });
  await captureBriefState(page, 'live-view-hint');
  simulator.otoscope.pressButton();
  await getButton(page, /1 capture$/).waitFor();
  await captureBriefState(page, 'live-view-button-photo');
});

test('recording, paused and disconnected', async ({ app, page, simulator }) => {
  await startRecording(app, page);
  await captureState(app, 'live-view-recording', WITH_VARIANTS);
  simulator.otoscope.configure({ isPoweredOn: false });
  await page.getByText('Picture paused').waitFor();
  await captureBriefState(page, 'live-view-paused');
  await page.getByRole('alert').waitFor();
  await captureState(app, 'live-view-disconnected', WITH_VARIANTS);
});

test('zoomed and frozen, with a low battery and a long name', async ({
  app,
  page,
  simulator,
}) => {
  simulator.otoscope.configure({ batteryPercent: 14 });
  await app.open({ isOtoscopeKnown: true });
  await app.evaluate(({ services }) =>
    services.sqlDatabase.executeBatch([
      {
        sql: "UPDATE profile SET name = 'Maximiliana Wolfeschlegelsteinhausen Jr.'",
      },
    ]),
  );
  await app.restart();
  await pressButton(page, /^Live View/);
  await showControls(page);
  await pressButton(page, /Zoom in/);
  await pressSwitch(page, 'Freeze');
  await captureState(app, 'live-view-zoomed', WITH_VARIANTS);
});

test('target and timer', async ({ app, page }) => {
  await openLiveView(app, { data: 'demo' });
  await showControls(page);
  await pressButton(page, /^Saving to/);
  await captureState(app, 'live-view-target', WITH_VARIANTS);
  await page.getByRole('radio', { name: /^New Check/ }).click();
  await pressSwitch(page, 'Timer');
  await captureState(app, 'live-view-timer');
  await pressButton(page, /^Take 5 photos/);
  await page.getByRole('timer').waitFor();
  await captureBriefState(page, 'live-view-countdown');
  await page.getByText(/^Photo \d of 5/).waitFor();
  await captureBriefState(page, 'live-view-timer-photos');
});

test('low storage, then a pending and a failed video', async ({
  app,
  page,
}) => {
  await startRecording(app, page);
  await app.configure({ freeBytes: 1e8 });
  await page.getByText(/less than 200 MB/).waitFor();
  await captureBriefState(page, 'live-view-low-storage');
  // The background state holds the encoder, and with it the progress tile.
  await app.configure({ isForeground: false, isFailingVideoEncoder: true });
  await pressButton(page, /2 captures$/);
  await page.getByText('Saving video…').waitFor();
  await captureState(app, 'pending-recording');
  await app.configure({ isForeground: true });
  await getButton(page, /^Video not saved yet/).waitFor();
  await captureState(app, 'pending-recording-failed', WITH_VARIANTS);
});
