import { autorun } from 'mobx';
import { buildJpeg } from '../../builders/buildJpeg';
import { createFakeVideo } from '../../fakes/FakeVideoCodec';
import { advanceTime } from '../../support/advanceTime';
import { createTestStores } from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';
import type { NewMedia } from '../../../src/media/library/newFiles';

const stopCallbacks: (() => void)[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  silenceWarnings();
});

afterEach(() => {
  stopCallbacks.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Keeps what `read` uses observed, as a mounted screen does. */
export async function observeValues(read: () => unknown) {
  stopCallbacks.push(autorun(read));
  await advanceTime();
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
      await advanceTime();
    },
  };
}
