import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';
import { SIDES } from '../../src/types/records';
import { loadStills } from './demoFiles';
import type { SeedContext } from './seedData';

const MEDIA_PER_CHECK = 10;

function getCheckTime(checkIndex: number): string {
  return dayjs(Date.now()).subtract(checkIndex, 'day').toISOString();
}

/**
 * Adds `mediaCount` photos in daily Checks. For speed, all but the first few
 * are rows that share those few files.
 */
export async function addLargeLibrary(
  { database, mediaFiles }: SeedContext,
  profileId: string,
  mediaCount: number,
): Promise<void> {
  const stills = await loadStills();
  let checkId = createUuid();
  const originals = await Promise.all(
    stills.slice(0, mediaCount).map((bytes) =>
      mediaFiles.addPhoto({
        bytes,
        checkId,
        newCheck: { profileId },
        side: 'right',
        source: 'live',
      }),
    ),
  );

  await database.connection.write((transaction) => {
    for (let index = originals.length; index < mediaCount; index += 1) {
      const checkIndex = Math.floor(index / MEDIA_PER_CHECK);
      const capturedAt = getCheckTime(checkIndex);
      if (index % MEDIA_PER_CHECK === 0) {
        checkId = createUuid();
        transaction.insertRecord('check_record', {
          id: checkId,
          profileId,
          title: `Check ${checkIndex}`,
          checkedAt: capturedAt,
          notes: '',
          details: '',
        });
      }
      const original = originals[index % originals.length];
      transaction.insertRecord('media', {
        id: createUuid(),
        checkId,
        capturedAt,
        side: SIDES[index % SIDES.length],
        type: 'photo',
        source: 'live',
        isMirrored: false,
        width: original.width,
        height: original.height,
        filePath: original.filePath,
        thumbPath: original.thumbPath,
        fileSize: original.fileSize,
        fileSha256: original.fileSha256,
      });
    }
  });
}
