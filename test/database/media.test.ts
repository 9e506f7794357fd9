import fc from 'fast-check';
import { SIDES } from '../../src/types/records';
import { buildAnnotation } from '../builders/buildRecords';
import { createTestLibrary } from '../builders/createTestLibrary';
import { insertMediaRows } from '../builders/insertMediaRows';
import type { Cursor } from '../../src/database/paging';

function buildOptional<Value>(values: readonly Value[]) {
  return fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
}

it('pages exactly the matching media, newest first, for any filter', async () => {
  const { database } = await createTestLibrary();
  const { profileIds, checkIds, mediaIds } = await insertMediaRows(
    database,
    100,
  );
  const allMedia = (await database.media.getByIds(mediaIds)).reverse();
  const timestamps = allMedia.map(({ capturedAt }) => capturedAt);
  const filters = fc.record({
    profileId: buildOptional(profileIds),
    checkId: buildOptional(checkIds),
    side: buildOptional(SIDES),
    type: buildOptional(['photo', 'video'] as const),
    capturedFrom: buildOptional(timestamps),
    capturedBefore: buildOptional(timestamps),
  });

  await fc.assert(
    fc.asyncProperty(filters, async (filter) => {
      const expectedIds = allMedia
        .filter(
          (media) =>
            (['profileId', 'checkId', 'side', 'type'] as const).every(
              (name) => media[name] === (filter[name] ?? media[name]),
            ) &&
            media.capturedAt >= (filter.capturedFrom ?? '') &&
            media.capturedAt < (filter.capturedBefore ?? '9'),
        )
        .map(({ id }) => id);
      const pagedIds: string[] = [];
      let cursor: Cursor | null = null;
      do {
        const page = await database.media.listPage({
          ...filter,
          cursor,
          limit: 7,
        });
        pagedIds.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);

      expect(pagedIds).toEqual(expectedIds);
      expect(await database.media.listIds(filter)).toEqual(expectedIds);
      expect(await database.media.count(filter)).toBe(expectedIds.length);
    }),
    { seed: 1, numRuns: 150 },
  );
});

it('reports the profile, annotations and voice notes of an item', async () => {
  const { database, addCheck, addPhoto, addVoiceNote } =
    await createTestLibrary();
  const { id: checkId, profileId } = await addCheck();
  const ids = [
    (await addPhoto({ checkId })).id,
    (await addPhoto({ checkId })).id,
  ];
  await database.annotations.replaceForMedia(ids[0], [buildAnnotation()]);
  await addVoiceNote({ mediaId: ids[1] });

  expect(await database.media.getByIds(ids)).toMatchObject([
    {
      profileId,
      profileName: 'Mia',
      hasAnnotations: true,
      hasVoiceNotes: false,
    },
    { hasAnnotations: false, hasVoiceNotes: true },
  ]);
});

it('moves 1,000 items in one transaction', async () => {
  const { database, sqlDatabase, addCheck } = await createTestLibrary();
  const { mediaIds } = await insertMediaRows(database, 1000);
  const { id: checkId, profileId } = await addCheck();
  const executeBatch = jest.spyOn(sqlDatabase, 'executeBatch');

  await database.media.move(mediaIds, { checkId, side: 'left' });

  expect(await database.media.count({ profileId, checkId, side: 'left' })).toBe(
    1000,
  );
  expect(executeBatch).toHaveBeenCalledTimes(1);
});

it('keeps each side when a move names none', async () => {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const photo = await addPhoto({
    checkId: (await addCheck()).id,
    side: 'other',
  });
  const { id: checkId } = await addCheck();

  await database.media.move([photo.id], { checkId });

  expect(await database.media.get(photo.id)).toMatchObject({
    checkId,
    side: 'other',
  });
});

it('counts storage by type, and deleted files separately', async () => {
  const { database, addCheck, addPhoto, addVideo, addVoiceNote } =
    await createTestLibrary();
  const { id: checkId } = await addCheck();
  const photo = await addPhoto({ checkId });
  const video = await addVideo({ checkId });
  const voiceNote = await addVoiceNote({ checkId });

  await database.deletions.deleteMedia([video.id]);

  expect(await database.media.getStorageUsage()).toEqual({
    photoBytes: photo.fileSize,
    videoBytes: 0,
    voiceNoteBytes: voiceNote.fileSize,
    totalBytes: photo.fileSize + voiceNote.fileSize,
    deletedBytes: video.fileSize,
  });
});
