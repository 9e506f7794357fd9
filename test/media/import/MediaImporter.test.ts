import { createSettings } from '../../../dev/standIns/standInSettings';
import { MediaImporter } from '../../../src/media/import/MediaImporter';
import { addExif } from '../../builders/buildImageFiles';
import { buildJpeg } from '../../builders/buildJpeg';
import { createTestLibrary } from '../../builders/createTestLibrary';
import { FakeFileStorage } from '../../fakes/FakeFileStorage';
import { createFakeVideo, FakeVideoCodec } from '../../fakes/FakeVideoCodec';
import {
  expectFilesToMatchRows,
  relaunch,
  terminateAtStep,
} from '../../support/interruptions';
import type { PickedMedia } from '../../../src/services/PhotoLibrary';
import type { TaskOptions } from '../../../src/types/tasks';

const FILE_TIME = '2022-08-14T11:12:31.000Z';
const PICKER_TIME = '2023-01-02T03:04:05.000Z';

async function setUpImport() {
  const fileStorage = new FakeFileStorage();
  const videoCodec = new FakeVideoCodec(fileStorage, createSettings());
  const library = await createTestLibrary({ fileStorage, videoCodec });
  const { id: checkId } = await library.addCheck();
  const importer = new MediaImporter({ ...library, videoCodec });
  return {
    library,
    fileStorage,
    videoCodec,
    async pickFile(
      fileName: string,
      bytes: Uint8Array,
      capturedAt: string | null = null,
    ): Promise<PickedMedia> {
      const path = `/cache/${fileName}`;
      await fileStorage.writeFile(path, bytes);
      const type = fileName.endsWith('.mov') ? 'video' : 'photo';
      return { path, fileName, type, capturedAt };
    },
    importFiles: (files: PickedMedia[], options?: TaskOptions) =>
      importer.importFiles(files, { checkId, side: 'left' }, options),
    listMedia: async () =>
      (await library.database.media.listPage({ cursor: null, limit: 9 })).items,
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

const DATED_FILES: [string, () => Uint8Array][] = [
  [
    'a.jpg',
    () =>
      addExif(buildJpeg(), {
        dateTime: '2022:08:14 14:12:31',
        offset: '+03:00',
      }),
  ],
  ['a.mov', () => createFakeVideo({ createdAt: FILE_TIME })],
];

describe.each(DATED_FILES)('%s', (fileName, buildFile) => {
  it.each([
    ['the picker time first', PICKER_TIME, PICKER_TIME],
    ['its own time otherwise', null, FILE_TIME],
  ])('takes %s', async (_source, pickerTime, capturedAt) => {
    const { pickFile, importFiles, listMedia } = await setUpImport();

    await importFiles([await pickFile(fileName, buildFile(), pickerTime)]);

    expect(await listMedia()).toMatchObject([
      { capturedAt, side: 'left', source: 'import' },
    ]);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'leaves no row without a file when terminated at write %i',
    async (stepNumber) => {
      const { library, pickFile, importFiles } = await setUpImport();
      const file = await pickFile(fileName, buildFile());
      terminateAtStep(library, stepNumber);
      const { importedCount } = await importFiles([file]);

      const relaunched = await relaunch(library);

      await expectFilesToMatchRows(relaunched);
      expect(await relaunched.database.media.count({})).toBeGreaterThanOrEqual(
        importedCount,
      );
    },
  );
});

it('dates a file without any time at its import', async () => {
  const { pickFile, importFiles, listMedia } = await setUpImport();
  jest.useFakeTimers({ now: new Date(PICKER_TIME), advanceTimers: false });

  await importFiles([await pickFile('a.jpg', buildJpeg())]);

  jest.useRealTimers();
  expect(await listMedia()).toMatchObject([{ capturedAt: PICKER_TIME }]);
});

it('names each failed file and imports the others', async () => {
  const { pickFile, importFiles } = await setUpImport();
  const files = [
    await pickFile('corrupt.jpg', new Uint8Array(64).fill(7)),
    await pickFile('first.jpg', buildJpeg()),
    await pickFile('empty.jpg', new Uint8Array()),
    await pickFile('truncated.jpg', buildJpeg().slice(0, -4)),
    await pickFile('large.jpg', new Uint8Array(50_000_001)),
    await pickFile('corrupt.mov', new Uint8Array(64)),
    await pickFile('last.mov', createFakeVideo()),
  ];

  expect(await importFiles(files)).toEqual({
    importedCount: 2,
    failures: [
      { fileName: 'corrupt.jpg', reason: 'unreadable' },
      { fileName: 'empty.jpg', reason: 'empty' },
      { fileName: 'truncated.jpg', reason: 'incomplete' },
      { fileName: 'large.jpg', reason: 'tooLarge' },
      { fileName: 'corrupt.mov', reason: 'unreadable' },
    ],
  });
});

it('refuses a video that is shorter than its header states', async () => {
  const { fileStorage, videoCodec, pickFile, importFiles } =
    await setUpImport();
  const file = await pickFile('a.mov', createFakeVideo({ durationMs: 9000 }));
  jest
    .spyOn(videoCodec, 'remux')
    .mockImplementation(({ outputPath }) =>
      fileStorage.writeFile(outputPath, createFakeVideo({ durationMs: 4000 })),
    );

  const { failures } = await importFiles([file]);

  expect(failures).toEqual([{ fileName: 'a.mov', reason: 'incomplete' }]);
  expect(fileStorage.listFilePaths('/cache')).toEqual([]);
});

it('refuses a file that exceeds the free storage', async () => {
  const { fileStorage, pickFile, importFiles } = await setUpImport();
  const file = await pickFile('a.jpg', buildJpeg());
  fileStorage.freeBytes = 10;

  const { failures } = await importFiles([file]);

  expect(failures).toEqual([{ fileName: 'a.jpg', reason: 'storageFull' }]);
});

it('keeps finished files and deletes all copies when cancelled', async () => {
  const { fileStorage, pickFile, importFiles, listMedia } = await setUpImport();
  const controller = new AbortController();
  const files = [
    await pickFile('a.jpg', buildJpeg()),
    await pickFile('b.jpg', buildJpeg()),
  ];

  await importFiles(files, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(await listMedia()).toHaveLength(1);
  expect(fileStorage.listFilePaths('/cache')).toEqual([]);
});
