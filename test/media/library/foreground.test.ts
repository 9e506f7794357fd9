import { createTestLibrary } from '../../builders/createTestLibrary';
import { createTestServices } from '../../fakes/createTestServices';
import {
  advanceClockByDays,
  installFakeClock,
} from '../../sync/support/fakeClock';

beforeEach(installFakeClock);

async function createBackgroundedLibrary() {
  const { systemControls, configure } = await createTestServices();
  const library = await createTestLibrary();
  library.mediaFiles.maintainOnForeground(systemControls);
  configure({ isForeground: false });
  async function returnToForeground() {
    configure({ isForeground: true });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...library, returnToForeground };
}

it('purges on foreground what expired in the background', async () => {
  const library = await createBackgroundedLibrary();
  const photo = await library.addPhoto({
    checkId: (await library.addCheck()).id,
  });
  await library.database.deletions.deleteMedia([photo.id]);
  advanceClockByDays(30);

  await library.returnToForeground();

  expect(library.fileStorage.listFilePaths()).toEqual([]);
});

it('accepts temporary files after the system emptied the cache', async () => {
  const library = await createBackgroundedLibrary();
  await library.fileStorage.deletePath('/cache/temporary');

  await library.returnToForeground();

  expect(
    await library.fileStorage.hasFile(await library.writeTemporaryFile('mp4')),
  ).toBe(true);
});
