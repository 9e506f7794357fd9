import {
  createTestLibrary,
  type TestLibrary,
} from '../builders/createTestLibrary';
import { silenceWarnings } from './silenceWarnings';

/** From its `stepNumber`th write on, the library changes nothing, as if killed. */
export function terminateAtStep(
  { fileStorage, sqlDatabase }: TestLibrary,
  stepNumber: number,
) {
  let stepCount = 0;
  function guardWrite<Arguments extends unknown[]>(
    write: (...values: Arguments) => Promise<void>,
  ) {
    return (...values: Arguments) =>
      ++stepCount >= stepNumber
        ? Promise.reject(new Error('Terminated'))
        : write(...values);
  }
  const executeBatch = guardWrite(sqlDatabase.executeBatch.bind(sqlDatabase));
  const writeFile = guardWrite(fileStorage.writeFile.bind(fileStorage));
  const moveFile = guardWrite(fileStorage.moveFile.bind(fileStorage));
  silenceWarnings();
  jest.spyOn(sqlDatabase, 'executeBatch').mockImplementation(executeBatch);
  jest.spyOn(fileStorage, 'writeFile').mockImplementation(writeFile);
  jest.spyOn(fileStorage, 'moveFile').mockImplementation(moveFile);
}

export function relaunch(library: TestLibrary) {
  jest.restoreAllMocks();
  return createTestLibrary(library);
}

export async function expectFilesToMatchRows({
  database,
  mediaFiles,
  fileStorage,
}: TestLibrary) {
  const media = await database.media.getByIds(await database.media.listIds({}));
  const expectedPaths = media
    .flatMap((item) => [item.filePath, item.thumbPath])
    .map((path) => mediaFiles.getPath(path!));
  expect(fileStorage.listFilePaths('/media').sort()).toEqual(
    expectedPaths.sort(),
  );
}
