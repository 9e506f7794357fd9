import { v4 as createUuid } from 'uuid';
import { CheckDraftFile } from '../../src/stores/records/CheckDraftFile';
import { createTestLibrary } from '../builders/createTestLibrary';

async function createLibraryWithRecording() {
  const library = await createTestLibrary();
  const check = await library.addCheck();
  const mediaId = createUuid();
  await library.database.pendingRecordings.create({
    mediaId,
    checkId: check.id,
    side: 'left',
    width: 32,
    height: 32,
    capturedAt: check.checkedAt,
  });
  return { ...library, check, mediaId };
}

it('restores the voice note of a purged photo to its Check, without the photo', async () => {
  const { database, mediaFiles, ...library } = await createTestLibrary();
  const { id: checkId } = await library.addCheck();
  const photo = await library.addPhoto({ checkId });
  const voiceNote = await library.addVoiceNote({ mediaId: photo.id });
  const deletionId = await database.deletions.deleteVoiceNote(voiceNote.id);
  await mediaFiles.deleteNow([
    await database.deletions.deleteMedia([photo.id]),
  ]);

  await database.deletions.restore(deletionId);

  expect(await database.media.get(photo.id)).toBeNull();
  expect(await database.voiceNotes.listByOwner({ checkId })).toMatchObject([
    { id: voiceNote.id, filePath: voiceNote.filePath },
  ]);
});

it('deletes the unsaved text of a purged Check', async () => {
  const { database, mediaFiles, fileStorage, addCheck } =
    await createTestLibrary();
  const { id } = await addCheck();
  await new CheckDraftFile(fileStorage, id).write({ notes: 'Private' });

  await mediaFiles.deleteNow([await database.deletions.deleteCheck(id)]);

  expect(fileStorage.listFilePaths()).toEqual([]);
});

it('discards the pending recording of a purged Check', async () => {
  const { database, mediaFiles, check } = await createLibraryWithRecording();

  await mediaFiles.deleteNow([await database.deletions.deleteCheck(check.id)]);

  expect(await database.pendingRecordings.listAll()).toEqual([]);
});

it('keeps nothing of a recording whose profile was purged during encoding', async () => {
  const { database, mediaFiles, fileStorage, addVideo, check, mediaId } =
    await createLibraryWithRecording();
  await mediaFiles.deleteNow([
    await database.deletions.deleteProfile(check.profileId),
  ]);

  await addVideo({ id: mediaId, checkId: check.id });

  expect(await database.profiles.listLive()).toEqual([]);
  expect(fileStorage.listFilePaths()).toEqual([]);
});
