import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FORMAT_VERSION } from '../../src/backup/backupFormat';
import { createTestLibrary } from '../builders/createTestLibrary';
import { restoreArchive } from './backupHelpers';

const VERSIONS = Array.from(
  { length: FORMAT_VERSION },
  (_, index) => index + 1,
);

// Users keep backups for years: add a fixture per version and never change one.
describe.each(VERSIONS)('a backup of format version %i', (version) => {
  it('opens with every record', async () => {
    const library = await createTestLibrary();
    const { database, fileStorage, mediaFiles } = library;

    await restoreArchive(
      library,
      readFileSync(join(__dirname, `fixtures/backup-v${version}.zip`)),
    );

    const [profile] = await database.profiles.listLive();
    const [video, photo] = (
      await database.media.listPage({ cursor: null, limit: 10 })
    ).items;
    const voiceNotes = [
      ...(await database.voiceNotes.listByOwner({ checkId: photo.checkId })),
      ...(await database.voiceNotes.listByOwner({ mediaId: photo.id })),
    ];
    expect(profile.name).toBe('Zoë 👂 ميا');
    expect(await database.checks.get(photo.checkId)).toMatchObject({
      title: 'After "swimming" 1/2',
      checkedAt: '2027-01-10T05:41:23.047Z',
      notes: 'Line one\nשורה <b>two</b> \\',
      details: 'Tugging',
    });
    expect(photo).toMatchObject({
      type: 'photo',
      side: 'right',
      isMirrored: true,
      width: 32,
      thumbPath: expect.any(String),
    });
    expect(video).toMatchObject({
      type: 'video',
      side: 'left',
      durationMs: 2000,
    });
    expect(await database.annotations.listByMedia(photo.id)).toMatchObject([
      { kind: 'note', points: [0.25, 0.5], color: '#FFD84D', text: 'Here ✓' },
    ]);
    expect(voiceNotes.map(({ durationMs }) => durationMs)).toEqual([
      4000, 4000,
    ]);
    for (const { filePath, fileSha256 } of [photo, video, ...voiceNotes]) {
      expect(
        await fileStorage.computeSha256(mediaFiles.getPath(String(filePath))),
      ).toBe(fileSha256);
    }
  });
});
