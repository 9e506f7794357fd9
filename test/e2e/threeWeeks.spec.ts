import dayjs from 'dayjs';
import {
  addTextMark,
  dragOnPhoto,
  openEditor,
  saveMarks,
} from './support/annotateScreen';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { showControls } from './support/liveViewScreen';
import { selectMenuItem, getTiles } from './support/recordScreens';
import { parsePdf, shareReport } from './support/reportScreen';
import { pickBackup } from './support/settingsScreens';
import {
  expectSyncStatus,
  returnToForeground,
  turnOnSync,
} from './support/syncScreens';
import { startVoiceNote, waitForRecordedSeconds } from './support/voiceScreens';
import type { PreviewApp } from './support/PreviewApp';
import type { Page } from '@playwright/test';

/** In the past, because the sync server keeps the real time. */
const FIRST_DAY = dayjs('2025-03-03T19:00:00Z');
const LONG_NAME = 'Leonardo Maximilian Featherstonehaugh Jr';
const PIN_TEXT = 'Same spot as last week';
const SELECT_MEDIA = `SELECT id, checkId, side, fileSha256 FROM media
  WHERE deleted = 0 AND filePath IS NOT NULL ORDER BY id`;

/** The app stays in memory between the days, as it does on a phone. */
async function advanceToDay(app: PreviewApp, dayIndex: number) {
  await app.page.clock.setSystemTime(FIRST_DAY.add(dayIndex, 'day').toDate());
  await returnToForeground(app);
}

function goBack(page: Page) {
  return pressButton(page, /^Back$/);
}

async function enterFirstProfile(page: Page) {
  await pressButton(page, 'I understand');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await pressButton(page, 'Continue');
}

/** Starts and ends in Live View, whose controls are hidden at first. */
async function takePhotos(page: Page, sides: string[]) {
  await showControls(page);
  for (const [index, side] of sides.entries()) {
    await page.getByRole('tab', { name: side }).click();
    await pressButton(page, 'Take photo');
    await getButton(page, new RegExp(`, ${index + 1} captures?$`)).waitFor();
  }
}

/** Starts and ends on Home. */
async function captureCheck(page: Page, sides: string[]) {
  await pressButton(page, /^Live View/);
  await takePhotos(page, sides);
  await pressButton(page, 'Close Live View');
}

test('a parent follows two children for three weeks', async ({
  app,
  page,
  secondApp,
  simulator,
  syncServer: _startedServer,
}) => {
  test.slow();

  await test.step('day 1: connect and photograph both ears', async () => {
    await page.clock.setSystemTime(FIRST_DAY.toDate());
    await app.open({ data: 'fresh' });
    await enterFirstProfile(page);
    await pressButton(page, /^Live View/);
    await pressButton(page, 'Open Live View');
    await takePhotos(page, ['Right ear', 'Left ear']);
    await pressButton(page, 'Close Live View');
    await expect(getButton(page, /Today.*Left ear, Right ear/)).toBeVisible();
  });

  await test.step('day 2: subscribe and add the second child', async () => {
    await advanceToDay(app, 1);
    await expect(page.getByText('Tuesday 4 March')).toBeVisible();
    await expect(getButton(page, /Yesterday/)).toBeVisible();
    await pressButton(page, 'Add profile');
    await pressButton(page, /^Subscribe/);
    await pressButton(page, 'Continue');
    await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
    await pressButton(page, 'Save');
    await expect(page.getByRole('radio', { name: LONG_NAME })).toBeChecked();
    await captureCheck(page, ['Left ear']);
    await page.getByRole('radio', { name: 'Mia' }).click();
  });

  await test.step('day 5: correct a photo under the wrong ear', async () => {
    await advanceToDay(app, 4);
    await captureCheck(page, ['Left ear']);
    await pressButton(page, /Today.*1\sitem/);
    await getTiles(page).click();
    await selectMenuItem(page, 'Move');
    await page.getByRole('tab', { name: 'Right' }).click();
    await pressButton(page, 'Move here');
    await expect(page.getByText('Moved 1 item to Right ear')).toBeVisible();
    await expect(getButton(page, /^Photo, Right ear/)).toBeVisible();
  });

  await test.step('day 5: keep a video after a disconnect', async () => {
    await pressButton(page, /^Live View/);
    await showControls(page);
    await pressButton(page, 'Record video');
    await page.getByRole('status', { name: /^Recording, 0:0[2-9]/ }).waitFor();
    simulator.otoscope.configure({ isPoweredOn: false });
    await expect(page.getByRole('alert')).toContainText('video was saved');
    await pressButton(page, /2 captures$/);
    await expect(getButton(page, /^Video, 0:.*Right ear/)).toBeVisible({
      timeout: 30_000,
    });
    simulator.otoscope.configure({ isPoweredOn: true });
    await goBack(page);
    await expect(getButton(page, 'New Check')).toBeVisible();
  });

  await test.step('day 9: import a picture from the clinic', async () => {
    await advanceToDay(app, 8);
    await pressButton(page, 'New Check');
    await page.getByLabel('Title').fill('At the clinic');
    await page.getByRole('tab', { name: /^Right/ }).click();
    await app.pickFiles(
      () => pressButton(page, 'Import'),
      ['dev/frames/stills/ear-3.jpg'],
    );
    await expect(getTiles(page)).toHaveCount(1);
    await goBack(page);
  });

  await test.step('days 14 to 21: keep checking, then compare', async () => {
    for (const dayIndex of [13, 17, 20]) {
      await advanceToDay(app, dayIndex);
      await captureCheck(page, ['Left ear', 'Right ear']);
    }
    await pressButton(page, /^Compare right ear/);
    await pressButton(page, /^Earlier Check/);
    await page.getByRole('radio', { name: /^Evening check, 3 March/ }).click();
    await expect(page.getByText('20 days apart')).toBeVisible();
    await goBack(page);
  });

  await test.step('mark the latest photo and add a voice note', async () => {
    await pressButton(page, /Today.*2\sitems/);
    await getTiles(page).click();
    await openEditor(page);
    await dragOnPhoto(page, [0.2, 0.2], [0.45, 0.45]);
    await addTextMark(page, 'Note', [0.6, 0.6], PIN_TEXT);
    await saveMarks(page);
    await pressButton(page, /^Voice note$/);
    await startVoiceNote(page);
    await pressButton(page, 'Stop and save');
    await expect(getButton(page, 'Play voice note')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('narrate the photo and share the video', async () => {
    await pressButton(page, 'Narrate');
    await pressButton(page, 'Start narrating');
    await waitForRecordedSeconds(page, 1);
    await pressButton(page, 'Finish');
    await pressButton(page, 'Share video');
    const [video] = await app.acceptShareSheet();
    expect(video.name).toMatch(/^Mia_slideshow-narrated_2025-03-23/);
    await goBack(page);
    await expect(getButton(page, 'Annotate')).toBeVisible();
    await goBack(page);
  });

  await test.step('report on the right ear from 7 to 23 March', async () => {
    await pressButton(page, 'Report');
    await page.getByRole('tab', { name: 'Date range' }).click();
    await pressButton(page, /– Today$/);
    await pressButton(page, /^7$/);
    await pressButton(page, /^23$/);
    await pressButton(page, 'Use 7 March – Today');
    await page.getByRole('switch', { name: 'Right only' }).click();
    const { images, pageTexts } = await parsePdf(
      (await shareReport(app)).bytes,
    );
    expect(images).toHaveLength(6);
    expect(pageTexts.join(' ')).toMatch(
      new RegExp(`7 March.*Still from a video.*At the clinic.*${PIN_TEXT}`),
    );
    expect(pageTexts.join(' ')).not.toContain('Left ear');
    await goBack(page);
    await goBack(page);
  });

  await test.step('find everything on a second device', async () => {
    await turnOnSync(app);
    await expectSyncStatus(app, 'Up to date');
    await secondApp.open({ data: 'fresh', tier: 'paid' });
    await enterFirstProfile(secondApp.page);
    await turnOnSync(secondApp);
    await expect
      .poll(() => secondApp.query(SELECT_MEDIA), { timeout: 30_000 })
      .toEqual(await app.query(SELECT_MEDIA));
    await goBack(secondApp.page);
    await expect(secondApp.page.getByRole('radio')).toHaveCount(2);
  });

  await test.step('keep capturing for both children after a lapse', async () => {
    await app.configure({ subscription: 'expired' });
    await advanceToDay(app, 21);
    await expectSyncStatus(app, 'Otolog Plus has ended');
    await goBack(page);
    await expect(getButton(page, /^Compare.*needs Otolog Plus/)).toBeVisible();
    await page.getByRole('radio', { name: LONG_NAME }).click();
    await captureCheck(page, ['Right ear']);
  });

  await test.step('move to a new phone with a backup', async () => {
    await pressButton(page, 'Settings');
    await pressButton(page, 'Create a backup');
    await pressButton(page, 'Save to Files');
    const [backup] = await app.answerFilesApp('Save');
    await secondApp.open({ data: 'fresh' });
    await pressButton(secondApp.page, 'I understand');
    await pickBackup(secondApp, backup.bytes);
    await expect(
      secondApp.page.getByText(/Brought back 2 profiles, 8 Checks/),
    ).toBeVisible();
    expect(await secondApp.query(SELECT_MEDIA)).toEqual(
      await app.query(SELECT_MEDIA),
    );
  });
});
