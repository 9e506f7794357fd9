import { v4 as createUuid } from 'uuid';
import { RecordNotFoundError } from '../../src/database/tables';
import { createTestLibrary } from '../builders/createTestLibrary';
import type { Side } from '../../src/types/records';

afterEach(() => jest.restoreAllMocks());

it('stores emoji, accents, right-to-left text, quotes and slashes', async () => {
  const { database, addCheck } = await createTestLibrary();
  const text = `👂 Zoë מיה "x" '); DROP TABLE media; -- a/b\\c`;
  const { id } = await addCheck();

  await database.checks.update(id, { title: text, notes: text, details: text });

  expect(await database.checks.get(id)).toMatchObject({
    title: text,
    notes: text,
    details: text,
  });
});

it('refuses a title over the limit and keeps the stored one', async () => {
  const { database, addCheck } = await createTestLibrary();
  const check = await addCheck({ title: 'Evening' });

  await expect(
    database.checks.update(check.id, { title: 'a'.repeat(61) }),
  ).rejects.toThrow('60 characters');

  expect(await database.checks.get(check.id)).toEqual(check);
});

it('refuses a Check for an unknown profile', async () => {
  const { addCheck } = await createTestLibrary();

  await expect(addCheck({ profileId: createUuid() })).rejects.toThrow(
    RecordNotFoundError,
  );
});

it('stamps an edit 1 ms after the previous one when the clock went back', async () => {
  const { database, addCheck } = await createTestLibrary();
  const check = await addCheck();
  jest.spyOn(Date, 'now').mockReturnValue(0);

  await database.checks.update(check.id, { notes: 'Itchy' });

  expect((await database.checks.get(check.id))?.updatedAt).toBe(
    new Date(Date.parse(check.updatedAt) + 1).toISOString(),
  );
});

it('does not stamp an update that changes nothing', async () => {
  const { database, addCheck } = await createTestLibrary();
  const check = await addCheck({ title: 'Evening' });

  await database.checks.update(check.id, { title: 'Evening', notes: '' });

  expect(await database.checks.get(check.id)).toEqual(check);
});

it('pages Checks newest first, including equal dates', async () => {
  const { database, addCheck } = await createTestLibrary();
  const { profileId } = await addCheck({
    checkedAt: '2027-01-01T00:00:00.000Z',
  });
  for (let index = 0; index < 3; index++) {
    await addCheck({ checkedAt: '2027-01-02T00:00:00.000Z' });
  }

  const first = await database.checks.listSummaries({
    profileId,
    cursor: null,
    limit: 2,
  });
  const second = await database.checks.listSummaries({
    profileId,
    cursor: first.nextCursor,
    limit: 2,
  });

  const checks = [...first.items, ...second.items];
  expect(new Set(checks.map(({ id }) => id)).size).toBe(4);
  expect(checks[3].checkedAt).toBe('2027-01-01T00:00:00.000Z');
  expect(second.nextCursor).toBeNull();
});

it('filters by side and shows a thumbnail of that side', async () => {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const { id: checkId, profileId } = await addCheck();
  const leftPhoto = await addPhoto({ checkId, side: 'left' });
  await addPhoto({ checkId, side: 'right' });
  await addPhoto({ checkId: (await addCheck()).id, side: 'right' });

  const page = await database.checks.listSummaries({
    profileId,
    side: 'left',
    cursor: null,
    limit: 10,
  });

  expect(page.items).toMatchObject([
    {
      id: checkId,
      mediaCount: 2,
      sides: ['left', 'right'],
      thumbPath: leftPhoto.thumbPath,
    },
  ]);
});

it('swaps left and right, including a pending recording', async () => {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const { id: checkId, checkedAt } = await addCheck();
  for (const side of ['left', 'left', 'right', 'other'] as const) {
    await addPhoto({ checkId, side });
  }
  await database.pendingRecordings.create({
    mediaId: createUuid(),
    checkId,
    side: 'left',
    width: 32,
    height: 32,
    capturedAt: checkedAt,
  });

  await database.checks.swapSides(checkId);

  expect(await database.media.countBySide(checkId)).toEqual({
    left: 1,
    right: 2,
    other: 1,
  });
  expect(await database.pendingRecordings.listByCheck(checkId)).toMatchObject([
    { side: 'right' },
  ]);
});

it('moves a Check with its content to another profile', async () => {
  const { database, addCheck, addPhoto, addVideo, addVoiceNote } =
    await createTestLibrary();
  const { id: checkId, profileId } = await addCheck();
  await addVoiceNote({ mediaId: (await addPhoto({ checkId })).id });
  await addVoiceNote({ checkId });
  await addVideo({ checkId });
  const leo = await database.profiles.create('Leo');

  await database.checks.moveToProfile(checkId, leo.id);

  expect(await database.profiles.getCounts(leo.id)).toEqual({
    checkCount: 1,
    photoCount: 1,
    videoCount: 1,
    voiceNoteCount: 2,
  });
  expect(await database.media.count({ profileId })).toBe(0);
});

describe("a Check's sides", () => {
  async function createLibraryWithLeftPhoto() {
    const library = await createTestLibrary();
    const { id: checkId, profileId } = await library.addCheck();
    const photo = await library.addPhoto({ checkId, side: 'left' });
    async function listCheckIds(side: Side) {
      const { items } = await library.database.checks.listSummaries({
        profileId,
        side,
        cursor: null,
        limit: 10,
      });
      return items.map(({ id }) => id);
    }
    return { ...library, checkId, photo, listCheckIds };
  }

  it('follow a move to another Check and side', async () => {
    const { database, addCheck, photo, listCheckIds } =
      await createLibraryWithLeftPhoto();
    const { id: checkId } = await addCheck();

    await database.media.move([photo.id], { checkId, side: 'other' });

    expect(await listCheckIds('left')).toEqual([]);
    expect(await listCheckIds('other')).toEqual([checkId]);
  });

  it('follow a deletion, a swap and a restore', async () => {
    const { database, checkId, photo, listCheckIds } =
      await createLibraryWithLeftPhoto();
    const deletionId = await database.deletions.deleteMedia([photo.id]);
    await database.checks.swapSides(checkId);
    expect(await listCheckIds('right')).toEqual([]);

    await database.deletions.restore(deletionId);

    expect(await database.checks.getSummary(checkId)).toMatchObject({
      sides: ['right'],
      mediaCount: 1,
    });
  });
});
