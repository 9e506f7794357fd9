import { CancelledError } from '../../src/utils/cancellation';
import { createTestLibrary } from '../builders/createTestLibrary';
import {
  createBackedUpLibrary,
  exportLibrary,
  parseJson,
  restoreArchive,
  unzipFiles,
} from './backupHelpers';

describe('createBackup', () => {
  it('leaves out deleted records and their files', async () => {
    const { library, video } = await createBackedUpLibrary();
    await library.database.deletions.deleteMedia([video.id]);

    const { bytes, counts, omittedCount } = await exportLibrary(library);

    expect(counts).toMatchObject({ photoCount: 1, videoCount: 0 });
    expect(omittedCount).toBe(0);
    expect(Object.keys(await unzipFiles(bytes))).not.toContain(
      `${video.id}.mp4`,
    );
  });

  it('stores no field that belongs to this device or to sync', async () => {
    const { bytes } = await createBackedUpLibrary();

    const files = await unzipFiles(bytes);

    expect(
      Object.keys(parseJson(files['records-3.json'])[0]).sort().join(' '),
    ).toBe(
      'capturedAt checkId durationMs fileSha256 fileSize height id isMirrored recordType side source type width',
    );
  });

  it('omits a corrupt photo with its children, and the rest restores', async () => {
    const { library, photo } = await createBackedUpLibrary();
    await library.fileStorage.writeFile(
      `/media/${photo.filePath}`,
      new Uint8Array(photo.fileSize),
    );

    const { bytes, omittedCount } = await exportLibrary(library);
    const { restoredCounts } = await restoreArchive(
      await createTestLibrary(),
      bytes,
    );

    expect(omittedCount).toBe(3);
    expect(restoredCounts).toMatchObject({
      photoCount: 0,
      videoCount: 1,
      voiceNoteCount: 1,
    });
  });

  it('refuses to start without enough free space', async () => {
    const { library } = await createBackedUpLibrary();
    library.fileStorage.freeBytes = 1_000_000;

    await expect(exportLibrary(library)).rejects.toMatchObject({
      reason: 'insufficientSpace',
    });
  });

  it('leaves no file behind when it is cancelled', async () => {
    const { library } = await createBackedUpLibrary();
    const controller = new AbortController();

    const backup = exportLibrary(library, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(backup).rejects.toThrow(CancelledError);
    expect(library.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  it('reports progress that rises to 1', async () => {
    const { library } = await createBackedUpLibrary();
    const fractions: number[] = [];

    await exportLibrary(library, {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });
});
