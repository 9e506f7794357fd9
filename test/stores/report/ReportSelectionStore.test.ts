import { when } from 'mobx';
import { MAX_RANGE_CHECK_COUNT } from '../../../src/stores/report/readReportSource';
import { createRecentRange } from '../../../src/utils/dateRanges';
import {
  createTestStores,
  type TestStores,
} from '../../support/createTestStores';
import { addCheck, openReport, waitForSource } from './openReport';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores({ tier: 'paid' });
});

async function openRange(checkId: string, dayCount?: number) {
  const store = await openReport(stores, checkId);
  store.selection.setScope('range');
  if (dayCount) {
    store.selection.setRange(createRecentRange(dayCount));
  }
  await waitForSource(store);
  return store.selection;
}

describe('a date range', () => {
  it('starts with the last three weeks of the profile, oldest first', async () => {
    const latest = await addCheck(stores, { photoCount: 2 });
    const earlier = await addCheck(stores, { daysAgo: 20 });
    await addCheck(stores, { daysAgo: 21 });
    await addCheck(stores, {
      profileId: (await stores.database.profiles.create('Leo')).id,
    });

    const selection = await openRange(latest.checkId);

    expect([...selection.selectedIds]).toEqual([
      ...earlier.photoIds,
      ...latest.photoIds,
    ]);
  });

  it('has nothing to report without a Check', async () => {
    const { checkId } = await addCheck(stores, { daysAgo: 10 });

    expect((await openRange(checkId, 7)).request).toBeNull();
  });

  it('is refused with too many Checks', async () => {
    const { checkId } = await addCheck(stores);
    for (let index = 0; index < MAX_RANGE_CHECK_COUNT; index += 1) {
      await stores.database.checks.create({ profileId: stores.profile.id });
    }

    const { source } = await openRange(checkId);

    expect(source.value).toMatchObject({ isTooLarge: true, checks: [] });
  });
});

describe('the chosen images', () => {
  it('are the newest 100, and one more is refused', async () => {
    const { checkId, photoIds } = await addCheck(stores, { photoCount: 101 });
    const { selection } = await openReport(stores, checkId);

    selection.toggleMedia(selection.media[0]);

    expect([...selection.selectedIds]).toEqual(photoIds.slice(1));
    expect(stores.snackbarStore.message?.text).toContain('up to 100 images');
  });

  it('exclude a photo that has not been downloaded', async () => {
    const { checkId, photoIds } = await addCheck(stores, { photoCount: 2 });
    await stores.sqlDatabase.executeBatch([
      {
        sql: 'UPDATE media SET filePath = NULL WHERE id = ?',
        parameters: [photoIds[0]],
      },
    ]);
    const { selection } = await openReport(stores, checkId);

    selection.toggleMedia(selection.media[0]);

    expect([...selection.selectedIds]).toEqual([photoIds[1]]);
    expect(stores.snackbarStore.message?.text).toContain('downloaded');
  });

  it('lose a photo that is deleted meanwhile', async () => {
    const { checkId, photoIds } = await addCheck(stores, { photoCount: 3 });
    const { selection } = await openReport(stores, checkId);
    selection.deselect(photoIds[0]);

    await stores.database.deletions.deleteMedia([photoIds[1]]);
    await when(() => selection.media.length === 2);

    expect([...selection.selectedIds]).toEqual([photoIds[2]]);
  });

  it('may be none while the report has text', async () => {
    const { checkId } = await addCheck(stores, { notes: 'Calm' });
    const { selection } = await openReport(stores, checkId);

    selection.selectNone();
    expect(selection.request).not.toBeNull();

    selection.toggleNotes();
    expect(selection.request).toBeNull();
  });
});

describe('one side', () => {
  async function openBothSides() {
    const { checkId, photoIds } = await addCheck(stores, { photoCount: 3 });
    await stores.database.media.move([photoIds[0]], { checkId, side: 'left' });
    const { selection } = await openReport(stores, checkId);
    return { selection, photoIds };
  }

  it('selects only the images of that side', async () => {
    const { selection, photoIds } = await openBothSides();

    selection.toggleSide('right');

    expect([...selection.selectedIds]).toEqual(photoIds.slice(1));
    expect(selection.selectedSide).toBe('right');
  });

  it('selects every image again on a second press', async () => {
    const { selection, photoIds } = await openBothSides();
    selection.toggleSide('right');

    selection.toggleSide('right');

    expect([...selection.selectedIds]).toEqual(photoIds);
  });
});
