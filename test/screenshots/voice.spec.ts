import { captureState } from '../e2e/support/captureState';
import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openCheck } from '../e2e/support/recordScreens';
import {
  openDemoMedia,
  openNarrate,
  startVoiceNote,
  waitForRecordedSeconds,
} from '../e2e/support/voiceScreens';
import type { PreviewApp } from '../e2e/support/PreviewApp';

const ALL_LAYOUTS = { hasLayoutVariants: true };

/** Scrolls Check detail to its voice notes first. */
async function captureCheckEnd(app: PreviewApp, name: string) {
  await getButton(app.page, /Record a voice note|Stop and save/).evaluate(
    (button) => button.scrollIntoView({ block: 'center' }),
  );
  await captureState(app, name);
}

test('voice notes of a Check', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check', 'Right');
  await page.getByRole('slider').tap();
  await captureCheckEnd(app, 'voice-paused');
  await pressButton(page, 'Options for voice note');
  await captureState(app, 'voice-menu');
  await pressButton(page, 'Close');

  await startVoiceNote(page);
  await captureCheckEnd(app, 'voice-recording');
  await app.configure({ isFailingDatabaseWrites: true });
  await pressButton(page, 'Stop and save');
  await captureCheckEnd(app, 'voice-unsaved');
});

test('unavailable voice notes', async ({ app, page }) => {
  await app.open({ data: 'demo', settings: { microphone: 'blocked' } });
  await app.evaluate(({ services }) =>
    services.sqlDatabase.executeBatch([
      { sql: 'UPDATE voice_note SET filePath = NULL' },
    ]),
  );
  await openCheck(page, 'Evening check', 'Right');
  await captureCheckEnd(app, 'voice-downloading-and-refused');

  await app.open({ data: 'demo', tier: 'lapsed' });
  await openCheck(page, 'Evening check', 'Right');
  await captureCheckEnd(app, 'voice-locked');
});

test('voice notes of a media item', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openDemoMedia(page, 'Video');
  await pressButton(page, /^Voice note$/);
  await startVoiceNote(page);
  await captureState(app, 'voice-viewer-recording');
  await pressButton(page, 'Stop and save');
  await expect(page.getByText('Voice note saved')).toBeVisible();
  await expect(page.getByText('Voice note saved')).toBeHidden();
  await captureState(app, 'voice-viewer', ALL_LAYOUTS);
});

test('narrated slideshow', async ({ app, page }) => {
  test.slow();
  await app.open({ data: 'demo' });
  await openNarrate(page, 'Photo');
  await captureState(app, 'narrate-choose', ALL_LAYOUTS);
  await pressButton(page, 'Start narrating');
  await pressButton(page, 'Next');
  await waitForRecordedSeconds(page, 1);
  await captureState(app, 'narrate-speaking', ALL_LAYOUTS);
  await app.evaluate(({ services }) => services.audioRecorder.interrupt());
  await getButton(page, 'Create video').waitFor();
  await captureState(app, 'narrate-interrupted');
  await pressButton(page, 'Create video');
  await getButton(page, 'Share video').waitFor();
  await page.getByRole('slider').tap();
  await captureState(app, 'narrate-preview', ALL_LAYOUTS);
  await pressButton(page, 'Back');
  await captureState(app, 'narrate-discard');
});

test('narrated video', async ({ app, page }) => {
  await app.open({ data: 'demo', settings: { microphone: 'denyOnRequest' } });
  await openNarrate(page, 'Video');
  await captureState(app, 'narrate-video');
  await pressButton(page, 'Start narrating');
  await captureState(app, 'narrate-refused');
});
