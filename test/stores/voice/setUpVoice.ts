import { when } from 'mobx';
import { createTestLibrary } from '../../builders/createTestLibrary';
import { createTestStores } from '../../support/createTestStores';

/** Returns paid stores with one empty Check, and helpers that fill it. */
export async function setUpVoice() {
  const stores = await createTestStores({ tier: 'paid' });
  const library = await createTestLibrary(stores);
  const { id: checkId } = await library.addCheck();

  /** Starts `record`; the returned `completion` resolves when it has ended. */
  async function startRecording(record: () => Promise<void>, durationMs = 0) {
    const completion = record();
    await when(() => stores.microphoneStore.status === 'recording');
    stores.audioRecorder.advanceTo(durationMs);
    return { completion };
  }

  async function expireSubscription() {
    stores.configure({ subscription: 'expired' });
    await stores.subscriptionStore.refresh();
  }

  const listTemporaryFiles = () =>
    stores.fileStorage.listFilePaths(stores.fileStorage.cacheDirectory);

  return {
    stores,
    library,
    checkId,
    startRecording,
    expireSubscription,
    listTemporaryFiles,
  };
}

afterEach(() => jest.restoreAllMocks());
