import { advanceTime } from '../../support/advanceTime';
import { createTestStores } from '../../support/createTestStores';
import { openTestLiveView } from '../../support/openTestLiveView';

const MINUTE_MS = 60_000;

async function listChecks({ database, profile }) {
  const page = await database.checks.listSummaries({
    profileId: profile.id,
    cursor: null,
    limit: 10,
  });
  return page.items;
}

/** Opens Live View after `minuteCount` minutes, takes a photo and leaves. */
async function takePhotoAfter(stores, minuteCount, target = {}) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  const { takePhoto, closeLiveView } = await openTestLiveView({
    stores,
    target,
  });
  const photo = await takePhoto();
  closeLiveView();
  return photo;
}

it('creates nothing without a capture', async () => {
  const { store, stores, closeLiveView } = await openTestLiveView();

  store.target.selectNewCheck();
  closeLiveView();

  expect(await listChecks(stores)).toEqual([]);
});

it('creates one Check for rapid first captures', async () => {
  const { store, stores } = await openTestLiveView();

  store.recorder.toggle();
  await Promise.all([
    store.shutter.capturePhoto(),
    store.shutter.capturePhoto(),
  ]);

  expect(await listChecks(stores)).toMatchObject([{ mediaCount: 2 }]);
});

it('reuses the Check until 60 minutes after its last capture', async () => {
  const stores = await createTestStores();
  const { checkId } = await takePhotoAfter(stores, 0);

  expect((await takePhotoAfter(stores, 59)).checkId).toBe(checkId);
  expect((await takePhotoAfter(stores, 59)).checkId).toBe(checkId);
  expect((await takePhotoAfter(stores, 60)).checkId).not.toBe(checkId);
});

it('saves to a chosen Check, and does not reuse it later', async () => {
  const stores = await createTestStores();
  const { id } = await stores.database.checks.create({
    profileId: stores.profile.id,
  });

  expect((await takePhotoAfter(stores, 600, { checkId: id })).checkId).toBe(id);
  expect((await takePhotoAfter(stores, 1)).checkId).not.toBe(id);
});

it('does not bring back a deleted Check', async () => {
  const stores = await createTestStores();
  const { checkId } = await takePhotoAfter(stores, 0);
  await stores.database.deletions.deleteCheck(checkId);

  expect((await takePhotoAfter(stores, 1, { checkId })).checkId).not.toBe(
    checkId,
  );
});

it('does not reuse a Check that moved to another profile', async () => {
  const stores = await createTestStores();
  const { checkId } = await takePhotoAfter(stores, 0);
  const leo = await stores.database.profiles.create('Leo');
  await stores.database.checks.moveToProfile(checkId, leo.id);

  expect((await takePhotoAfter(stores, 1)).profileName).toBe('Mia');
});

it('starts one new Check on request', async () => {
  const { store, stores, takePhoto } = await openTestLiveView();
  await takePhoto();

  store.target.selectNewCheck();
  await takePhoto();
  await takePhoto();

  expect(await listChecks(stores)).toMatchObject([
    { mediaCount: 2 },
    { mediaCount: 1 },
  ]);
});

it('keeps a separate Check for each profile', async () => {
  const { store, stores, takePhoto } = await openTestLiveView();
  const first = await takePhoto();
  const leo = await stores.database.profiles.create('Leo');
  await advanceTime();

  store.target.selectProfile(leo.id);
  expect((await takePhoto()).profileName).toBe('Leo');

  store.target.selectProfile(stores.profile.id);
  expect((await takePhoto()).checkId).toBe(first.checkId);
});

it('files a photo under the side at the moment of the shutter', async () => {
  const { store, listMedia } = await openTestLiveView({
    target: { side: 'left' },
  });

  const saved = store.shutter.capturePhoto();
  store.target.selectSide('right');
  await saved;

  expect(await listMedia()).toMatchObject([{ side: 'left' }]);
});

it('opens on the last side used', async () => {
  const stores = await createTestStores();
  await takePhotoAfter(stores, 0, { side: 'other' });

  expect((await takePhotoAfter(stores, 1)).side).toBe('other');
});
