import { autorun } from 'mobx';
import { buildJpeg } from '../../builders/buildJpeg';
import { createFakeVideo } from '../../fakes/FakeVideoCodec';
import { createTestStores } from '../../support/createTestStores';
import type { NewMedia } from '../../../src/media/library/newFiles';

const stopCallbacks: (() => void)[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  stopCallbacks.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Runs every pending promise, which includes the fakes' reads and writes. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Keeps what `read` uses observed, as a mounted screen does. */
export async function observeValues(read: () => unknown) {
  stopCallbacks.push(autorun(read));
  await flushPromises();
}

/** Returns the app's stores with one empty Check of Mia. */
export async function setUpRecords() {
  const stores = await createTestStores();
  const { database, fileStorage, mediaFiles, profile } = stores;
  const check = await database.checks.create({ profileId: profile.id });
  const defaults = {
    checkId: check.id,
    side: 'right',
    source: 'live',
  } as const;
  return {
    stores,
    database,
    check,
    addPhoto: (fields: Partial<NewMedia> = {}) =>
      mediaFiles.addPhoto({ ...defaults, bytes: buildJpeg(), ...fields }),
    async addVideo(fields: Partial<NewMedia> = {}) {
      const path = mediaFiles.createTemporaryPath('mp4');
      await fileStorage.writeFile(path, createFakeVideo({ frameRate: 25 }));
      return mediaFiles.addVideo({ ...defaults, path, ...fields });
    },
    async pressUndo() {
      stores.snackbarStore.runAction();
      await flushPromises();
    },
  };
}
