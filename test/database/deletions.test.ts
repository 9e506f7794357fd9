import { buildAnnotation } from '../builders/buildRecords';
import { createTestLibrary } from '../builders/createTestLibrary';
import { insertMediaRows } from '../builders/insertMediaRows';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createFilledLibrary() {
  const library = await createTestLibrary();
  const check = await library.addCheck({ title: 'Evening' });
  const photo = await library.addPhoto({ checkId: check.id });
  const video = await library.addVideo({ checkId: check.id });
  const voiceNote = await library.addVoiceNote({ mediaId: photo.id });
  await library.database.annotations.replaceForMedia(photo.id, [
    buildAnnotation({ text: 'Red' }),
  ]);
  return { ...library, check, photo, video, voiceNote };
}

afterEach(() => jest.restoreAllMocks());

it('deletes a profile with all of its descendants as one entry', async () => {
  const { database, check, photo, video, voiceNote } =
    await createFilledLibrary();

  const deletionId = await database.deletions.deleteProfile(check.profileId);

  expect(await database.checks.get(check.id)).toBeNull();
  expect(await database.media.count({})).toBe(0);
  expect(await database.annotations.listByMedia(photo.id)).toEqual([]);
  expect(await database.voiceNotes.get(voiceNote.id)).toBeNull();
  expect(await database.deletions.list()).toMatchObject([
    {
      deletionId,
      recordType: 'profile',
      profileName: 'Mia',
      checkCount: 1,
      photoCount: 1,
      videoCount: 1,
      voiceNoteCount: 1,
      sizeBytes: photo.fileSize + video.fileSize + voiceNote.fileSize,
    },
  ]);
});

it('names the Check and profile of a deleted voice note', async () => {
  const { database, voiceNote } = await createFilledLibrary();

  await database.deletions.deleteVoiceNote(voiceNote.id);

  expect(await database.deletions.list()).toMatchObject([
    {
      recordType: 'voiceNote',
      profileName: 'Mia',
      check: { title: 'Evening' },
    },
  ]);
});

it('restores exactly what was deleted with a Check', async () => {
  const { database, check, photo, video } = await createFilledLibrary();
  await database.deletions.deleteMedia([video.id]);
  const deletionId = await database.deletions.deleteCheck(check.id);

  await database.deletions.restore(deletionId);

  expect(await database.media.getByIds([photo.id, video.id])).toMatchObject([
    { id: photo.id, hasAnnotations: true, hasVoiceNotes: true },
  ]);
  expect(await database.deletions.list()).toMatchObject([
    { recordType: 'media', videoCount: 1 },
  ]);
});

it('restores the deleted ancestors of an item, but not its siblings', async () => {
  const { database, check, video } = await createFilledLibrary();
  const deletionId = await database.deletions.deleteMedia([video.id]);
  await database.deletions.deleteProfile(check.profileId);

  await database.deletions.restore(deletionId);

  expect(await database.media.listIds({ profileId: check.profileId })).toEqual([
    video.id,
  ]);
});

it('gives a name to a purged profile that a restore needs', async () => {
  const { database, mediaFiles, check, video } = await createFilledLibrary();
  const deletionId = await database.deletions.deleteMedia([video.id]);
  await mediaFiles.deleteNow([
    await database.deletions.deleteProfile(check.profileId),
  ]);

  await database.deletions.restore(deletionId);

  expect(await database.media.get(video.id)).toMatchObject({
    profileName: 'Restored profile',
  });
});

it('removes files and text on Delete now but keeps the tombstones', async () => {
  const { database, mediaFiles, fileStorage, check } =
    await createFilledLibrary();
  const deletionId = await database.deletions.deleteCheck(check.id);

  await mediaFiles.deleteNow([deletionId]);
  await database.deletions.restore(deletionId);

  expect(fileStorage.listFilePaths()).toEqual([]);
  expect(await database.deletions.list()).toEqual([]);
  expect(
    await database.connection.query('SELECT title, deleted FROM check_record'),
  ).toEqual([{ title: '', deleted: 1 }]);
  expect(
    await database.connection.query('SELECT text FROM annotation'),
  ).toEqual([{ text: null }]);
});

it.each([
  [29, true],
  [31, false],
])(
  'at a launch after %i days, has the deleted file: %s',
  async (dayCount, isKept) => {
    const library = await createFilledLibrary();
    await library.database.deletions.deleteMedia([library.video.id]);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

    const { fileStorage, mediaFiles } = await createTestLibrary(library);

    expect(
      await fileStorage.hasFile(mediaFiles.getPath(library.video.filePath!)),
    ).toBe(isKept);
    expect(
      await fileStorage.hasFile(mediaFiles.getPath(library.photo.filePath!)),
    ).toBe(true);
  },
);

it('finishes an interrupted Delete now at the next launch', async () => {
  const library = await createFilledLibrary();
  const deletionId = await library.database.deletions.deleteCheck(
    library.check.id,
  );
  library.fileStorage.faults.add({ operation: 'deletePath', callNumber: 2 });
  await expect(library.mediaFiles.deleteNow([deletionId])).rejects.toThrow(
    'EIO',
  );

  const { fileStorage } = await createTestLibrary(library);

  expect(fileStorage.listFilePaths()).toEqual([]);
});

it('deletes 1,000 items in one transaction', async () => {
  const { database, sqlDatabase } = await createTestLibrary();
  const { mediaIds } = await insertMediaRows(database, 1010);
  const executeBatch = jest.spyOn(sqlDatabase, 'executeBatch');

  await database.deletions.deleteMedia(mediaIds.slice(0, 1000));

  expect(await database.media.count({})).toBe(10);
  expect(executeBatch).toHaveBeenCalledTimes(1);
});
