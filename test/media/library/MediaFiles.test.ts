import { v4 as createUuid } from 'uuid';
import {
  getImageSize,
  ImageDecodeError,
  withDecodedImage,
} from '../../../src/media/images/skiaImages';
import { buildJpeg } from '../../builders/buildJpeg';
import { createTestLibrary } from '../../builders/createTestLibrary';

async function createPendingRecording() {
  const library = await createTestLibrary();
  const { id: checkId, checkedAt } = await library.addCheck();
  const mediaId = createUuid();
  await library.database.pendingRecordings.create({
    mediaId,
    checkId,
    side: 'right',
    width: 32,
    height: 32,
    capturedAt: checkedAt,
  });
  return { ...library, checkId, mediaId };
}

afterEach(() => jest.restoreAllMocks());

it('stores a photo byte for byte, with its size and a thumbnail', async () => {
  const { mediaFiles, fileStorage, addCheck, addPhoto } =
    await createTestLibrary();
  const bytes = buildJpeg({ width: 800, height: 600 });

  const photo = await addPhoto({ checkId: (await addCheck()).id, bytes });

  const thumbnail = await fileStorage.readFile(
    mediaFiles.getPath(photo.thumbPath!),
  );
  expect(photo).toMatchObject({
    width: 800,
    height: 600,
    fileSize: bytes.length,
    syncState: 'local',
  });
  expect(
    await fileStorage.readFile(mediaFiles.getPath(photo.filePath!)),
  ).toEqual(bytes);
  expect(withDecodedImage(thumbnail, getImageSize)).toEqual({
    width: 480,
    height: 360,
  });
});

it('refuses bytes that are not an image and creates no Check', async () => {
  const { database, addPhoto } = await createTestLibrary();
  const { id: profileId } = await database.profiles.create('Mia');
  const checkId = createUuid();

  await expect(
    addPhoto({ checkId, newCheck: { profileId }, bytes: new Uint8Array(9) }),
  ).rejects.toThrow(ImageDecodeError);

  expect(await database.checks.get(checkId)).toBeNull();
});

it('creates one Check for two concurrent first photos', async () => {
  const { database, addPhoto } = await createTestLibrary();
  const { id: profileId } = await database.profiles.create('Mia');
  const target = { checkId: createUuid(), newCheck: { profileId } };

  await Promise.all([addPhoto(target), addPhoto(target)]);

  expect(await database.profiles.getCounts(profileId)).toMatchObject({
    checkCount: 1,
    photoCount: 2,
  });
});

it('restores a deleted Check that receives a photo', async () => {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const { id: checkId } = await addCheck();
  await database.deletions.deleteCheck(checkId);

  const photo = await addPhoto({ checkId });

  expect(await database.media.listIds({ checkId })).toEqual([photo.id]);
});

it('keeps a photo whose thumbnail fails, and writes it at the next launch', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const library = await createTestLibrary();
  library.fileStorage.faults.add({ pathPart: 'thumbnails/', callNumber: 1 });
  const photo = await library.addPhoto({
    checkId: (await library.addCheck()).id,
  });

  const { database } = await createTestLibrary(library);

  expect(warn).toHaveBeenCalledTimes(1);
  expect((await database.media.get(photo.id))?.thumbPath).toBe(
    `thumbnails/${photo.id}.jpg`,
  );
});

it('stores a voice note once when its failed save is retried', async () => {
  const library = await createTestLibrary();
  const owner = { checkId: (await library.addCheck()).id };
  const voiceNote = {
    owner,
    path: await library.writeTemporaryFile('m4a'),
    durationMs: 900,
  };
  library.fileStorage.faults.add({ operation: 'computeSha256', callNumber: 1 });
  await expect(library.mediaFiles.addVoiceNote(voiceNote)).rejects.toThrow(
    'EIO',
  );

  await library.mediaFiles.addVoiceNote(voiceNote);

  const { database } = await createTestLibrary(library);
  expect(await database.voiceNotes.listByOwner(owner)).toHaveLength(1);
});

it('replaces a pending recording with a video on its current side', async () => {
  const { database, addVideo, checkId, mediaId } =
    await createPendingRecording();
  await database.checks.swapSides(checkId);

  const video = await addVideo({ id: mediaId, checkId, side: 'right' });

  expect(video).toMatchObject({ id: mediaId, side: 'left', durationMs: 2000 });
  expect(await database.pendingRecordings.listAll()).toEqual([]);
});

it('makes a video restorable with the Check that was deleted while it encoded', async () => {
  const { database, addVideo, checkId, mediaId } =
    await createPendingRecording();
  const deletionId = await database.deletions.deleteCheck(checkId);

  await addVideo({ id: mediaId, checkId });
  expect(await database.checks.get(checkId)).toBeNull();
  await database.deletions.restore(deletionId);

  expect(await database.media.listIds({ checkId })).toEqual([mediaId]);
});

it('returns the stored video when its id is added again', async () => {
  const { addVideo, checkId, mediaId } = await createPendingRecording();
  const video = await addVideo({ id: mediaId, checkId });

  expect(await addVideo({ id: mediaId, checkId })).toEqual(video);
});

it('deletes day-old temporary files at launch, but no file in the library', async () => {
  const library = await createTestLibrary();
  await library.writeTemporaryFile('pdf');
  await library.fileStorage.writeFile('/media/photos/no-row.jpg', buildJpeg());
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 60 * 60 * 1000);
  const recentPath = await library.writeTemporaryFile('pdf');

  const { fileStorage } = await createTestLibrary(library);

  expect(fileStorage.listFilePaths().sort()).toEqual([
    recentPath,
    '/media/photos/no-row.jpg',
  ]);
});
