import { createSyncTransport } from '../../../dev/standIns/createSyncTransport';
import { createSettings } from '../../../dev/standIns/standInSettings';
import { runSync } from '../../../src/sync/runSync';
import { connectSyncApi } from '../../../src/sync/SyncApi';
import { createTestLibrary } from '../../builders/createTestLibrary';
import { FakeSyncServer } from '../../fakes/FakeSyncServer';

/** A library whose `sync` runs one complete sync against `server`. */
export async function createSyncedDevice(server: FakeSyncServer) {
  const library = await createTestLibrary();
  const cloudIdentity = { getToken: jest.fn(async () => 'shared-token') };
  const services = {
    cloudIdentity,
    ...createSyncTransport(server, library.fileStorage, createSettings()),
  };
  return {
    ...library,
    cloudIdentity,
    sync: async () => runSync(await connectSyncApi(services), library),
    /** Returns `null` when the item is not shown or has no file. */
    async readMediaFile(id: string) {
      const filePath = (await library.database.media.get(id))?.filePath;
      return filePath
        ? library.fileStorage.readFile(library.mediaFiles.getPath(filePath))
        : null;
    },
  };
}

export type SyncedDevice = Awaited<ReturnType<typeof createSyncedDevice>>;

/** Two devices that both have Mia's Check "Evening" with one photo. */
export async function createSyncedPair() {
  const server = new FakeSyncServer();
  const deviceA = await createSyncedDevice(server);
  const deviceB = await createSyncedDevice(server);
  const check = await deviceA.addCheck({ title: 'Evening' });
  const photo = await deviceA.addPhoto({ checkId: check.id });
  await syncInOrder(deviceA, deviceB);
  return { server, space: server.spaces[0], deviceA, deviceB, check, photo };
}

export async function syncInOrder(...devices: SyncedDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}
