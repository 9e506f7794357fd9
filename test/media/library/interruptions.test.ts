import { v4 as createUuid } from 'uuid';
import { buildJpeg } from '../../builders/buildJpeg';
import { createTestLibrary } from '../../builders/createTestLibrary';
import {
  expectFilesToMatchRows,
  relaunch,
  terminateAtStep,
} from '../../support/interruptions';

it.each([
  ['the journal row', 1, 0],
  ['the temporary file', 2, 0],
  ['the rename', 3, 1],
  ['the thumbnail', 4, 1],
  ['the record', 5, 1],
])(
  'recovers a first photo that was terminated before %s',
  async (_step, stepNumber, expectedCount) => {
    const library = await createTestLibrary();
    const { id: profileId } = await library.database.profiles.create('Mia');
    terminateAtStep(library, stepNumber);
    await expect(
      library.addPhoto({ checkId: createUuid(), newCheck: { profileId } }),
    ).rejects.toThrow('Terminated');

    const relaunched = await relaunch(library);

    expect(
      await relaunched.database.profiles.getCounts(profileId),
    ).toMatchObject({ checkCount: expectedCount, photoCount: expectedCount });
    await expectFilesToMatchRows(relaunched);
  },
);

it('discards a photo whose file is truncated', async () => {
  const library = await createTestLibrary();
  const { id: checkId } = await library.addCheck();
  terminateAtStep(library, 3);
  await expect(library.addPhoto({ checkId })).rejects.toThrow('Terminated');
  jest.restoreAllMocks();
  const [partialPath] = library.fileStorage.listFilePaths('/media');
  await library.fileStorage.writeFile(partialPath, buildJpeg().slice(0, 100));

  const { database, fileStorage } = await relaunch(library);

  expect(await database.media.count({})).toBe(0);
  expect(fileStorage.listFilePaths()).toEqual([]);
});

it.each([1, 2, 3, 4])(
  'keeps a recording as a video or as pending when terminated at step %i',
  async (stepNumber) => {
    const library = await createTestLibrary();
    const { id: checkId, checkedAt } = await library.addCheck();
    const id = createUuid();
    await library.database.pendingRecordings.create({
      mediaId: id,
      checkId,
      side: 'left',
      width: 32,
      height: 32,
      capturedAt: checkedAt,
    });
    const path = await library.writeTemporaryFile('mp4');
    terminateAtStep(library, stepNumber);
    await expect(library.addVideo({ id, checkId, path })).rejects.toThrow(
      'Terminated',
    );

    const relaunched = await relaunch(library);

    const { media, pendingRecordings } = relaunched.database;
    expect([
      await media.count({}),
      (await pendingRecordings.listAll()).length,
    ]).toEqual(stepNumber === 1 ? [0, 1] : [1, 0]);
    await expectFilesToMatchRows(relaunched);
  },
);

it.each([2, 3])(
  'recovers a voice note that was terminated at step %i',
  async (stepNumber) => {
    const library = await createTestLibrary();
    const owner = { checkId: (await library.addCheck()).id };
    const path = await library.writeTemporaryFile('m4a');
    terminateAtStep(library, stepNumber);
    await expect(
      library.mediaFiles.addVoiceNote({ owner, path, durationMs: 900 }),
    ).rejects.toThrow('Terminated');

    const { database, mediaFiles, fileStorage } = await relaunch(library);

    const voiceNotes = await database.voiceNotes.listByOwner(owner);
    expect(voiceNotes).toMatchObject([{ durationMs: 900 }]);
    expect(fileStorage.listFilePaths()).toEqual([
      mediaFiles.getPath(voiceNotes[0].filePath!),
    ]);
  },
);

it('changes nothing when a move or a delete is terminated', async () => {
  const library = await createTestLibrary();
  const photo = await library.addPhoto({
    checkId: (await library.addCheck()).id,
  });
  const { id: checkId } = await library.addCheck();
  terminateAtStep(library, 1);
  await expect(
    library.database.media.move([photo.id], { checkId }),
  ).rejects.toThrow('Terminated');
  await expect(
    library.database.deletions.deleteMedia([photo.id]),
  ).rejects.toThrow('Terminated');

  const relaunched = await relaunch(library);

  expect(await relaunched.database.media.get(photo.id)).toMatchObject(photo);
  await expectFilesToMatchRows(relaunched);
});

it('recovers a photo after the system moved the media directory', async () => {
  const library = await createTestLibrary();
  const { id: checkId } = await library.addCheck();
  terminateAtStep(library, 3);
  await expect(library.addPhoto({ checkId })).rejects.toThrow('Terminated');
  jest.restoreAllMocks();
  const { fileStorage } = library;
  const [partialPath] = fileStorage.listFilePaths('/media');
  await fileStorage.createDirectory('/moved/media/photos');
  await fileStorage.moveFile(partialPath, `/moved${partialPath}`);
  Object.assign(fileStorage, { mediaDirectory: '/moved/media' });

  const { database } = await relaunch(library);

  expect(await database.media.count({})).toBe(1);
});
