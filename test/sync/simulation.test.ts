import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { SYNCED_TABLES } from '../../src/database/tables';
import { UnreachableError } from '../../src/sync/syncErrors';
import { buildAnnotation } from '../builders/buildRecords';
import { FakeSyncServer } from '../fakes/FakeSyncServer';
import {
  createSyncedDevice,
  syncInOrder,
  type SyncedDevice,
} from './support/createSyncedDevice';
import { installFakeClock } from './support/fakeClock';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 365 * DAY_MS, -2 * DAY_MS];
const STEP_INTERVAL_MS = 60_000;

interface StepContext {
  device: SyncedDevice;
  server: FakeSyncServer;
  /** Each is one that the device shows, or `undefined` when it shows none. */
  profileId?: string;
  checkId?: string;
  mediaId?: string;
  deletionId?: string;
  text: string;
}

function syncIgnoringNetworkErrors({ device }: StepContext) {
  return device
    .sync()
    .catch((error) => expect(error).toBeInstanceOf(UnreachableError));
}

function createLossySync(callPrefix: string) {
  return (context: StepContext) => {
    context.server.loseNextResponse(callPrefix);
    return syncIgnoringNetworkErrors(context);
  };
}

/** A device is offline between its sync actions. */
const ACTIONS: Record<string, (context: StepContext) => unknown> = {
  addProfile: ({ device, text }) => device.database.profiles.create(text),
  addCheck: ({ device, profileId }) => device.addCheck({ profileId }),
  addPhoto: ({ device, checkId }) => checkId && device.addPhoto({ checkId }),
  addVideo: ({ device, checkId }) => checkId && device.addVideo({ checkId }),
  addVoiceNote: ({ device, mediaId }) =>
    mediaId && device.addVoiceNote({ mediaId }),
  annotate: ({ device, mediaId }) =>
    mediaId &&
    device.database.annotations.replaceForMedia(mediaId, [buildAnnotation()]),
  editCheck: ({ device, checkId, text }) =>
    checkId && device.database.checks.update(checkId, { notes: text }),
  swapSides: ({ device, checkId }) =>
    checkId && device.database.checks.swapSides(checkId),
  moveCheck: ({ device, checkId, profileId }) =>
    checkId &&
    profileId &&
    device.database.checks.moveToProfile(checkId, profileId),
  moveMedia: ({ device, mediaId, checkId }) =>
    mediaId && checkId && device.database.media.move([mediaId], { checkId }),
  deleteMedia: ({ device, mediaId }) =>
    mediaId && device.database.deletions.deleteMedia([mediaId]),
  deleteCheck: ({ device, checkId }) =>
    checkId && device.database.deletions.deleteCheck(checkId),
  deleteProfile: ({ device, profileId }) =>
    profileId && device.database.deletions.deleteProfile(profileId),
  restore: ({ device, deletionId }) =>
    deletionId && device.database.deletions.restore(deletionId),
  purgeServer: ({ server }) => server.spaces[0]?.purgeDeleted(),
  sync: syncIgnoringNetworkErrors,
  losePull: createLossySync('POST /sync/pull'),
  losePush: createLossySync('POST /sync/push'),
  loseUpload: createLossySync('PUT'),
  loseDownload: createLossySync('GET'),
};

const FREQUENT_ACTIONS = ['sync', 'addPhoto', 'addCheck', 'sync', 'addVideo'];

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.integer({ min: 0, max: 2 }),
    action: fc.oneof(
      fc.constantFrom(...Object.keys(ACTIONS)),
      fc.constantFrom(...FREQUENT_ACTIONS),
    ),
    choice: fc.nat(1000),
  }),
  { minLength: 40, maxLength: 120, size: 'max' },
);

async function selectIds({ database }: SyncedDevice, sql: string) {
  return (await database.connection.query(sql)).map(({ id }) => String(id));
}

async function chooseRecords(device: SyncedDevice, choice: number) {
  const choose = (ids: string[]) => ids[choice % ids.length];
  return {
    profileId: choose(
      (await device.database.profiles.listLive()).map(({ id }) => id),
    ),
    checkId: choose(
      await selectIds(device, 'SELECT id FROM check_record WHERE deleted = 0'),
    ),
    mediaId: choose(await device.database.media.listIds({})),
    deletionId: choose(
      (await device.database.deletions.list()).map(
        ({ deletionId }) => deletionId,
      ),
    ),
  };
}

/** Every record's version, and the content of what the device shows. */
async function readState({ database }: SyncedDevice) {
  const { connection, profiles, checks, media } = database;
  const profileIds = (await profiles.listLive()).map(({ id }) => id).sort();
  return Promise.all([
    ...SYNCED_TABLES.map((table) =>
      connection.query(
        `SELECT id, updatedAtMs, updatedBy, deleted, isPending FROM ${table} ORDER BY id`,
      ),
    ),
    ...profileIds.map((id) => profiles.get(id)),
    ...profileIds.map((profileId) =>
      checks.listSummaries({ profileId, cursor: null, limit: 500 }),
    ),
    media.listPage({ cursor: null, limit: 500 }),
  ]);
}

/** Makes ids, and therefore tie-breaks, repeat for the same seed. */
function seedUuids() {
  let count = 0;
  jest.spyOn(crypto, 'randomUUID').mockImplementation(() => {
    const hex = createHash('sha256').update(String(count++)).digest('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4000-8000-${hex.slice(12, 24)}`;
  });
}

it('converges three devices and loses only the captures that a user deleted', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      installFakeClock();
      seedUuids();
      const startMs = Date.now();
      const server = new FakeSyncServer();
      server.pageSize = 3;
      const devices = await Promise.all(
        CLOCK_OFFSETS_MS.map(() => createSyncedDevice(server)),
      );
      const capturedIds = new Set<string>();
      const userDeletedIds = new Set<string>();

      for (const [index, { deviceIndex, action, choice }] of steps.entries()) {
        const device = devices[deviceIndex];
        jest.setSystemTime(
          startMs + index * STEP_INTERVAL_MS + CLOCK_OFFSETS_MS[deviceIndex],
        );
        const result = await ACTIONS[action]({
          device,
          server,
          text: `Step ${index}`,
          ...(await chooseRecords(device, choice)),
        });
        (await selectIds(device, 'SELECT id FROM media')).forEach((id) =>
          capturedIds.add(id),
        );
        if (action.startsWith('delete')) {
          (
            await selectIds(
              device,
              `SELECT id FROM media WHERE deletionId = '${result}'`,
            )
          ).forEach((id) => userDeletedIds.add(id));
        }
      }
      server.clearInterceptors();
      await syncInOrder(...devices, ...devices, ...devices, ...devices);

      const [expectedState, ...otherStates] = await Promise.all(
        devices.map(readState),
      );
      expect(otherStates).toEqual([expectedState, expectedState]);
      for (const device of devices) {
        const liveIds = await selectIds(
          device,
          'SELECT id FROM media WHERE deleted = 0',
        );
        expect(
          [...capturedIds].filter(
            (id) => !liveIds.includes(id) && !userDeletedIds.has(id),
          ),
        ).toEqual([]);
        for (const id of liveIds) {
          expect(await device.readMediaFile(id)).not.toBeNull();
        }
      }
    }),
    {
      seed: Number(process.env.SIMULATION_SEED ?? 1),
      numRuns: Number(process.env.SIMULATION_RUN_COUNT ?? 20),
      endOnFailure: true,
    },
  );
}, 600_000);
