import { v4 as createUuid } from 'uuid';
import { SIDES } from '../../src/types/records';
import type { Database } from '../../src/database/Database';

const MEDIA_PER_CHECK = 10;
const FIRST_CAPTURE_MS = Date.UTC(2024, 0, 1);
const CAPTURE_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Fills `database` with rows that have no files: two profiles, ten items per
 * Check, every seventh a video, and one capture per hour from 2024-01-01.
 */
export async function insertMediaRows(database: Database, mediaCount: number) {
  const profiles = [
    await database.profiles.create('Mia'),
    await database.profiles.create('Leo'),
  ];
  const checkIds: string[] = [];
  const mediaIds: string[] = [];
  await database.connection.write((transaction) => {
    for (let index = 0; index < mediaCount; index++) {
      const capturedAt = new Date(
        FIRST_CAPTURE_MS + index * CAPTURE_INTERVAL_MS,
      ).toISOString();
      if (index % MEDIA_PER_CHECK === 0) {
        checkIds.push(createUuid());
        transaction.insertRecord('check_record', {
          id: checkIds.at(-1),
          profileId: profiles[checkIds.length % 2].id,
          title: '',
          checkedAt: capturedAt,
          notes: '',
          details: '',
        });
      }
      mediaIds.push(createUuid());
      transaction.insertRecord('media', {
        id: mediaIds[index],
        checkId: checkIds.at(-1),
        side: SIDES[index % SIDES.length],
        type: index % 7 === 0 ? 'video' : 'photo',
        width: 480,
        height: 480,
        capturedAt,
        source: 'live',
        isMirrored: false,
        fileSize: 30_000,
        fileSha256: '0'.repeat(64),
      });
    }
  });
  return { profileIds: profiles.map(({ id }) => id), checkIds, mediaIds };
}
