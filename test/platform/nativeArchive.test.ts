import { unzip } from 'react-native-zip-archive';
import { createNativeArchive } from '../../src/platform/nativeArchive';
import { CancelledError } from '../../src/utils/cancellation';

jest.mock('react-native-zip-archive', () => ({
  listContents: async () => [
    { path: 'media/', size: 0, isDirectory: true },
    { path: 'media/1.jpg', size: 9, isDirectory: false },
  ],
  subscribe: () => ({ remove: () => {} }),
  unzip: jest.fn(),
}));

const PATHS = {
  archivePath: '/cache/backup.zip',
  outputDirectory: '/cache/out',
};
const deletePath = jest.fn();
const archive = createNativeArchive({ deletePath });

it('lists files and no directories', async () => {
  expect(await archive.listEntries(PATHS.archivePath)).toEqual([
    { path: 'media/1.jpg', size: 9 },
  ]);
});

it('removes the partial output of a failed extraction', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('Corrupt archive'));

  await expect(archive.extractArchive(PATHS)).rejects.toThrow('Corrupt');
  expect(deletePath).toHaveBeenCalledWith(PATHS.outputDirectory);
});

it("replaces the library's cancellation error with ours", async () => {
  const controller = new AbortController();
  controller.abort();
  jest.mocked(unzip).mockRejectedValueOnce(new Error('Operation cancelled'));

  await expect(
    archive.extractArchive({ ...PATHS, signal: controller.signal }),
  ).rejects.toThrow(CancelledError);
});
