import { v4 as createUuid } from 'uuid';
import { buildJpeg } from '../builders/buildJpeg';
import {
  createTestLibrary,
  type TestLibrary,
} from '../builders/createTestLibrary';
import {
  computeSha256,
  exportLibrary,
  restoreArchive,
  snapshotLibrary,
} from './backupHelpers';

const CHECK_COUNT = 125;
const PHOTOS_PER_CHECK = 15;

/** Adds copies of one photo in one transaction, which `addPhoto` cannot do. */
async function addPhotos(
  { database, mediaFiles, fileStorage }: TestLibrary,
  checkId: string,
  jpeg: Uint8Array,
) {
  await database.connection.write(async (transaction) => {
    for (let index = 0; index < PHOTOS_PER_CHECK; index++) {
      const id = createUuid();
      // The trailing bytes make each file unique.
      const bytes = Buffer.concat([jpeg, Buffer.from(id)]);
      const paths = {
        filePath: `photos/${id}.jpg`,
        thumbPath: `thumbnails/${id}.jpg`,
      };
      for (const path of Object.values(paths)) {
        await fileStorage.writeFile(mediaFiles.getPath(path), bytes);
      }
      transaction.insertRecord('media', {
        id,
        checkId,
        ...paths,
        side: 'left',
        type: 'photo',
        width: 8,
        height: 8,
        capturedAt: new Date().toISOString(),
        source: 'live',
        isMirrored: false,
        fileSize: bytes.length,
        fileSha256: computeSha256(bytes),
      });
    }
  });
}

it('restores 2,000 items identically', async () => {
  const library = await createTestLibrary();
  const jpeg = buildJpeg({ width: 8, height: 8 });
  for (let index = 0; index < CHECK_COUNT; index++) {
    const { id: checkId } = await library.addCheck();
    await library.addVideo({ checkId });
    await addPhotos(library, checkId, jpeg);
  }
  const target = await createTestLibrary();

  await restoreArchive(target, (await exportLibrary(library)).bytes);

  expect(await target.database.media.count({})).toBe(2000);
  expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(library));
}, 120_000);
