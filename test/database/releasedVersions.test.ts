import { readFileSync } from 'node:fs';
import { openDatabase } from '../../src/database/Database';
import { SCHEMA_VERSION } from '../../src/database/migrations/migrateDatabase';
import { createTestSqlDatabase } from '../fakes/createTestSqlDatabase';

const VERSIONS = Array.from(
  { length: SCHEMA_VERSION },
  (_, index) => index + 1,
);
const SELECT_SCHEMA = 'SELECT name, sql FROM sqlite_master ORDER BY name';

describe.each(VERSIONS)('a database file of version %i', (version) => {
  async function openFixture() {
    const bytes = readFileSync(
      `${__dirname}/fixtures/version-${version}.sqlite`,
    );
    return openDatabase(await createTestSqlDatabase(new Uint8Array(bytes)));
  }

  it('migrates to the schema of a new database', async () => {
    const migrated = await openFixture();
    const created = await openDatabase(await createTestSqlDatabase());

    expect(await migrated.connection.query(SELECT_SCHEMA)).toEqual(
      await created.connection.query(SELECT_SCHEMA),
    );
  });

  it('opens with every record', async () => {
    const database = await openFixture();

    const [profile] = await database.profiles.listLive();
    const checks = await database.checks.listSummaries({
      profileId: profile.id,
      cursor: null,
      limit: 10,
    });
    const [video, photo] = await database.media.getByIds(
      await database.media.listIds({}),
    );
    expect(profile.name).toBe('Mia');
    expect(checks.items).toMatchObject([
      {
        title: 'Evening 👂',
        notes: 'Zoë said "ow"',
        details: 'מיה',
        sides: ['left', 'right'],
      },
    ]);
    expect(video).toMatchObject({
      type: 'video',
      durationMs: 2000,
      filePath: `videos/${video.id}.mp4`,
    });
    expect(photo).toMatchObject({
      type: 'photo',
      isMirrored: true,
      capturedAt: '2027-01-10T09:00:00.000Z',
    });
    expect(await database.annotations.listByMedia(photo.id)).toMatchObject([
      { kind: 'label', points: [0.25, 0.5], text: 'Here' },
    ]);
    expect(
      await database.voiceNotes.listByOwner({ mediaId: photo.id }),
    ).toMatchObject([{ durationMs: 4000 }]);
    expect(await database.deletions.list()).toMatchObject([
      { check: { title: 'Mistake' } },
    ]);
    expect(await database.devices.getLastCompatible()).toMatchObject({
      model: 'M9',
    });
    expect(await database.entitlements.get()).toMatchObject({ active: true });
  });

  it('opens with its unfinished work', async () => {
    const { sync, transfers, pendingRecordings, files } = await openFixture();

    expect(await sync.getCursor()).toMatchObject({
      since: '2027-01-10T09:01:00.000Z',
      checkpoint: '2027-01-10T09:02:00.000Z',
    });
    expect(await sync.listPendingChanges(10)).toMatchObject([
      { record: { recordType: 'check', deleted: true } },
    ]);
    expect(await transfers.listPending()).toMatchObject([{ kind: 'photo' }]);
    expect(await pendingRecordings.listAll()).toMatchObject([
      { side: 'right', width: 480 },
    ]);
    expect(await files.listIncoming()).toMatchObject([
      { table: 'voice_note', fields: { durationMs: 900 } },
    ]);
  });
});
