import { createTestLibrary } from '../builders/createTestLibrary';
import {
  createBackedUpLibrary,
  restoreArchive,
  snapshotLibrary,
  unzipFiles,
  zipFiles,
} from './backupHelpers';

describe('restoreBackup', () => {
  it('recreates every record, file and thumbnail on a new phone', async () => {
    const { library, bytes } = await createBackedUpLibrary();
    const target = await createTestLibrary();

    const summary = await restoreArchive(target, bytes);

    expect(await snapshotLibrary(await createTestLibrary(target))).toEqual(
      await snapshotLibrary(library),
    );
    expect(summary).toEqual({
      restoredCounts: {
        profileCount: 1,
        checkCount: 1,
        photoCount: 1,
        videoCount: 1,
        voiceNoteCount: 2,
        annotationCount: 1,
      },
      keptCount: 0,
      outcome: 'complete',
    });
  });

  it('keeps a live record as it is', async () => {
    const { library, check, bytes } = await createBackedUpLibrary();
    await library.database.checks.update(check.id, { notes: 'Newer' });
    const expectedCheck = await library.database.checks.get(check.id);

    const { keptCount } = await restoreArchive(library, bytes);

    expect(keptCount).toBe(7);
    expect(await library.database.checks.get(check.id)).toEqual(expectedCheck);
  });

  it.each(['in Recently deleted', 'purged'])(
    'restores a profile that is %s',
    async (state) => {
      const { library, profile, bytes } = await createBackedUpLibrary();
      const expectedSnapshot = await snapshotLibrary(library);
      const deletionId = await library.database.deletions.deleteProfile(
        profile.id,
      );
      if (state === 'purged') {
        await library.mediaFiles.deleteNow([deletionId]);
      }

      await restoreArchive(library, bytes);

      expect(await snapshotLibrary(await createTestLibrary(library))).toEqual(
        expectedSnapshot,
      );
    },
  );

  it('stamps a restored record after its tombstone and marks it pending', async () => {
    const { library, check, bytes } = await createBackedUpLibrary();
    const tombstoneMs = Date.now() + 1e9;
    await library.database.deletions.deleteCheck(check.id);
    await library.sqlDatabase.executeBatch([
      {
        sql: `UPDATE check_record SET isPending = 0, updatedAtMs = ${tombstoneMs}`,
      },
    ]);

    await restoreArchive(library, bytes);

    expect(
      await library.database.connection.query(
        'SELECT deleted, isPending, updatedAtMs FROM check_record',
      ),
    ).toEqual([{ deleted: 0, isPending: 1, updatedAtMs: tombstoneMs + 1 }]);
  });

  it('supplies the file of a live record that sync has not downloaded', async () => {
    const { library, photo, bytes } = await createBackedUpLibrary();
    await library.fileStorage.deletePath(`/media/${photo.filePath}`);
    await library.sqlDatabase.executeBatch([
      {
        sql: "UPDATE media SET filePath = NULL, thumbPath = NULL WHERE type = 'photo'",
      },
    ]);

    await restoreArchive(library, bytes);

    expect(await library.database.media.get(photo.id)).toMatchObject(photo);
    expect(
      await library.fileStorage.computeSha256(`/media/${photo.filePath}`),
    ).toBe(photo.fileSha256);
  });

  it('accepts a backup that a computer unzipped and zipped again', async () => {
    const { library, bytes } = await createBackedUpLibrary();
    const nestedFiles = Object.entries(await unzipFiles(bytes)).flatMap(
      ([name, content]) => [
        [`__MACOSX/My backup/._${name}`, Uint8Array.of(0)],
        [`My backup/${name}`, content],
      ],
    );
    const target = await createTestLibrary();

    await restoreArchive(
      target,
      await zipFiles(Object.fromEntries(nestedFiles)),
    );

    expect(await snapshotLibrary(target)).toEqual(
      await snapshotLibrary(library),
    );
  });
});
