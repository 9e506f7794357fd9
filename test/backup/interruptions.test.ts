import { CancelledError } from '../../src/utils/cancellation';
import {
  createTestLibrary,
  type TestLibrary,
} from '../builders/createTestLibrary';
import {
  createBackedUpLibrary,
  restoreArchive,
  snapshotLibrary,
} from './backupHelpers';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Makes every file move and commit fail from the `stepNumber`th on. */
function failFromStep(
  { fileStorage, sqlDatabase }: TestLibrary,
  stepNumber: number,
) {
  let stepCount = 0;
  function guardStep<Arguments extends unknown[]>(
    step: (...values: Arguments) => Promise<void>,
  ) {
    return async (...values: Arguments) => {
      if (++stepCount >= stepNumber) {
        throw new Error(`interrupted at step ${stepNumber}`);
      }
      await step(...values);
    };
  }
  const moveFile = guardStep(fileStorage.moveFile.bind(fileStorage));
  const executeBatch = guardStep(sqlDatabase.executeBatch.bind(sqlDatabase));
  const spies = [
    jest.spyOn(fileStorage, 'moveFile').mockImplementation(moveFile),
    jest.spyOn(sqlDatabase, 'executeBatch').mockImplementation(executeBatch),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
}

async function listRecordedPaths({ database }: TestLibrary) {
  const rows = await database.connection.query(
    `SELECT filePath AS path FROM media UNION ALL SELECT thumbPath FROM media
    UNION ALL SELECT filePath FROM voice_note ORDER BY path`,
  );
  return rows.map(({ path }) => `/media/${path}`);
}

/** Five page commits, two reservations and four file moves. */
const STEP_NUMBERS = Array.from({ length: 11 }, (_, index) => index + 1);

describe.each(STEP_NUMBERS)(
  'a restore interrupted at step %i',
  (stepNumber) => {
    async function interruptRestore(target: TestLibrary, bytes: Uint8Array) {
      const stopFailing = failFromStep(target, stepNumber);
      const summary = await restoreArchive(target, bytes).catch(() => null);
      stopFailing();
      expect(summary?.outcome).not.toBe('complete');
      return createTestLibrary(target);
    }

    it('leaves no row without a file and no file without a row', async () => {
      const { bytes } = await createBackedUpLibrary();

      const relaunched = await interruptRestore(
        await createTestLibrary(),
        bytes,
      );

      expect(relaunched.fileStorage.listFilePaths('/media')).toEqual(
        await listRecordedPaths(relaunched),
      );
    });

    it('is finished by restoring again', async () => {
      const { library, bytes } = await createBackedUpLibrary();
      const relaunched = await interruptRestore(
        await createTestLibrary(),
        bytes,
      );

      await restoreArchive(relaunched, bytes);

      expect(await snapshotLibrary(relaunched)).toEqual(
        await snapshotLibrary(library),
      );
    });

    it('keeps the files of records in Recently deleted', async () => {
      const { library, profile, bytes } = await createBackedUpLibrary();
      const expectedPaths = library.fileStorage.listFilePaths('/media');
      await library.database.deletions.deleteProfile(profile.id);

      await interruptRestore(library, bytes);

      expect(library.fileStorage.listFilePaths('/media')).toEqual(
        expectedPaths,
      );
    });
  },
);

describe('a cancelled restore', () => {
  function createCancellingOptions(threshold: number) {
    const controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: (fraction: number) =>
        fraction > threshold && controller.abort(),
    };
  }

  it('changes nothing during validation', async () => {
    const { bytes } = await createBackedUpLibrary();
    const target = await createTestLibrary();

    await expect(
      restoreArchive(target, bytes, createCancellingOptions(0)),
    ).rejects.toThrow(CancelledError);

    expect(await snapshotLibrary(target)).toEqual({ rows: [], files: {} });
  });

  it('reports what it restored during the merge', async () => {
    const { bytes } = await createBackedUpLibrary();

    const summary = await restoreArchive(
      await createTestLibrary(),
      bytes,
      createCancellingOptions(0.5),
    );

    expect(summary).toMatchObject({
      outcome: 'cancelled',
      restoredCounts: { profileCount: 1, checkCount: 0 },
    });
  });
});
