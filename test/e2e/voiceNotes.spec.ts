import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openCheck, selectMenuItem } from './support/recordScreens';
import {
  openDemoMedia,
  startVoiceNote,
  waitForRecordedSeconds,
} from './support/voiceScreens';
import type { PreviewApp } from './support/PreviewApp';

function readAudio(app: PreviewApp) {
  return app.evaluate(({ services }) => {
    const { paused, currentTime } = services.audioPlayer.element;
    return { isPaused: paused, positionSeconds: currentTime };
  });
}

test('acceptance 11: after a lapse, voice notes play and recording is locked', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo', tier: 'lapsed' });
  await openCheck(page, 'Evening check');

  await pressButton(page, 'Play voice note');
  await expect
    .poll(async () => (await readAudio(app)).positionSeconds)
    .toBeGreaterThan(0.2);

  await pressButton(page, 'Record a voice note, needs Otolog Plus');
  await expect(getButton(page, /Restore/)).toBeVisible();
  expect(await app.query('SELECT id FROM voice_note')).toHaveLength(1);
  expect((await readAudio(app)).isPaused).toBe(true);
});

test('shares the file of a recorded note', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'After swimming');
  await startVoiceNote(page);
  await pressButton(page, 'Stop and save');

  await pressButton(page, 'Options for voice note');
  await pressButton(page, 'Share voice note');
  const [file] = await app.acceptShareSheet();
  const [row] = await app.query(
    'SELECT filePath FROM voice_note ORDER BY createdAt DESC',
  );
  expect(file.name).toMatch(/^Mia_voice-note_.*\.m4a$/);
  expect(file.bytes).toEqual(await app.readMediaFile(String(row.filePath)));
});

test('restores a deleted note with Undo', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');

  await pressButton(page, 'Options for voice note');
  await pressButton(page, 'Delete voice note');
  await expect(getButton(page, 'Play voice note')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Play voice note')).toBeVisible();
});

test('plays from a scrubbed position', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');
  await page.getByRole('slider', { name: 'Voice note position' }).tap();
  await expect(page.getByText(/^0:0[23] \/ 0:06$/)).toBeVisible();

  await pressButton(page, 'Play voice note');
  await expect
    .poll(async () => (await readAudio(app)).positionSeconds, {
      intervals: [50],
    })
    .toBeGreaterThan(0);
  expect((await readAudio(app)).positionSeconds).toBeGreaterThan(2);
});

test('keeps a recording when the user leaves a new Check', async ({
  app,
  page,
}) => {
  await app.open({ tier: 'paid' });
  await pressButton(page, 'New Check');
  await startVoiceNote(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('Voice note saved')).toBeVisible();

  await app.restart();
  await pressButton(page, /(Morning|Afternoon|Evening|Night) check/);
  await expect(getButton(page, 'Play voice note')).toBeVisible();
});

test('deletes a running recording together with its Check', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'After swimming');
  await startVoiceNote(page);
  await selectMenuItem(page, 'Delete Check');
  await expect(page.getByText('Voice note saved')).toBeVisible();
  await pressButton(page, 'Delete Check');

  await expect(getButton(page, 'New Check')).toBeVisible();
  expect(
    await app.query('SELECT id FROM voice_note WHERE deleted = 1'),
  ).toHaveLength(1);
});

test('keeps a note on a photo playable after a lapse', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openDemoMedia(page, 'Photo');
  await pressButton(page, /^Voice note$/);
  await startVoiceNote(page);
  // A rotation moves the panel, and must not end the recording.
  await page.setViewportSize({ width: 844, height: 390 });
  await waitForRecordedSeconds(page, 3);
  await app.evaluate(({ services }) => services.audioRecorder.interrupt());
  await expect(page.getByText(/Voice note saved.*interrupted/)).toBeVisible();

  await app.configure({ subscription: 'expired' });
  await app.restart();
  await openCheck(page, 'Evening check', 'Right');
  await pressButton(page, 'with a voice note');
  await pressButton(page, /^Voice note$/);
  await expect(getButton(page, 'Play voice note')).toBeEnabled();
  await expect(getButton(page, 'Record a voice note, needs')).toBeVisible();
});

test('disables recording until a refused microphone is allowed', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo', settings: { microphone: 'denyOnRequest' } });
  await openCheck(page, 'Evening check');
  await pressButton(page, 'Record a voice note');
  await expect(getButton(page, 'Record a voice note')).toBeDisabled();

  await pressButton(page, 'Open Settings');
  expect(
    await app.evaluate(
      ({ services }) => services.permissions.settingsOpenCount,
    ),
  ).toBe(1);
  await app.configure({ isForeground: false, microphone: 'granted' });
  await app.configure({ isForeground: true });
  await expect(getButton(page, 'Record a voice note')).toBeEnabled();
  await expect(page.getByText('Microphone access is off')).toBeHidden();
});

test('saves a recording on a second attempt', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'After swimming');
  await startVoiceNote(page);
  await app.configure({ isFailingDatabaseWrites: true });
  await pressButton(page, 'Stop and save');
  await expect(page.getByText('Voice note not saved yet')).toBeVisible();

  await app.configure({ isFailingDatabaseWrites: false });
  await pressButton(page, 'Save again');
  await expect(getButton(page, 'Play voice note')).toBeVisible();
});
