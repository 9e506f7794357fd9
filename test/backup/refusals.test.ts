import { v4 as createUuid } from 'uuid';
import { encodeJson, MANIFEST_NAME } from '../../src/backup/backupFormat';
import { buildJpeg } from '../builders/buildJpeg';
import { createTestLibrary } from '../builders/createTestLibrary';
import {
  createBackedUpLibrary,
  editFirstRecord,
  restoreArchive,
  snapshotLibrary,
  unzipFiles,
  zipFiles,
  type ArchiveFiles,
} from './backupHelpers';

let validBytes: Uint8Array;

beforeAll(async () => {
  validBytes = (await createBackedUpLibrary()).bytes;
});

function findName(files: ArchiveFiles, extension: string) {
  return Object.keys(files).filter((name) => name.endsWith(extension))[0];
}

/** Returns the refusal's reason, having asserted that nothing changed. */
async function getRefusalReason(bytes: Uint8Array, freeBytes = 1e9) {
  const library = await createTestLibrary();
  await library.addPhoto({ checkId: (await library.addCheck()).id });
  library.fileStorage.freeBytes = freeBytes;
  const expectedSnapshot = await snapshotLibrary(library);
  const error = await restoreArchive(library, bytes).catch((cause) => cause);
  expect(await snapshotLibrary(library)).toEqual(expectedSnapshot);
  return error.reason;
}

const EDITS: [
  reason: string,
  defect: string,
  (files: ArchiveFiles) => unknown,
][] = [
  ['foreign', 'no manifest', (files) => delete files[MANIFEST_NAME]],
  [
    'newer',
    'a later version',
    (files) => {
      files['otolog-backup-v2.json'] = files[MANIFEST_NAME];
      delete files[MANIFEST_NAME];
    },
  ],
  [
    'damaged',
    'a manifest that is not JSON',
    (files) => (files[MANIFEST_NAME] = Uint8Array.of(0x7b)),
  ],
  ['damaged', 'a missing page', (files) => delete files['records-2.json']],
  [
    'damaged',
    'an altered page',
    (files) => (files['records-5.json'] = encodeJson([])),
  ],
  [
    'damaged',
    'a missing file',
    (files) => delete files[findName(files, '.m4a')],
  ],
  [
    'damaged',
    'one altered byte',
    (files) => (files[findName(files, '.jpg')][20] ^= 1),
  ],
  [
    'damaged',
    'a wrong file size',
    (files) => editFirstRecord(files, 2, { fileSize: 1 }),
  ],
  [
    'damaged',
    'an invalid field',
    (files) => editFirstRecord(files, 2, { side: 'up' }),
  ],
  [
    'damaged',
    'an id that is a path',
    (files) => editFirstRecord(files, 2, { id: '../../media/x' }),
  ],
  [
    'damaged',
    'a record without its parent',
    (files) => editFirstRecord(files, 3, { mediaId: createUuid() }),
  ],
];

describe('a refused backup changes nothing', () => {
  it.each(EDITS)('%s: %s', async (expectedReason, _defect, editFiles) => {
    const files = await unzipFiles(validBytes);
    editFiles(files);

    expect(await getRefusalReason(await zipFiles(files))).toBe(expectedReason);
  });

  it.each([
    '../x.jpg',
    'a/../../x.jpg',
    '/media/x.jpg',
    '..\\x.jpg',
    'C:x.jpg',
  ])('unsafePath: %s', async (path) => {
    const files = { ...(await unzipFiles(validBytes)), [path]: buildJpeg() };

    expect(await getRefusalReason(await zipFiles(files))).toBe('unsafePath');
  });

  it('foreign: a photo', async () => {
    expect(await getRefusalReason(buildJpeg())).toBe('foreign');
  });

  it('foreign: an empty file', async () => {
    expect(await getRefusalReason(new Uint8Array())).toBe('foreign');
  });

  it('damaged: a truncated download', async () => {
    expect(await getRefusalReason(validBytes.slice(0, 900))).toBe('damaged');
  });

  it('insufficientSpace: a nearly full phone', async () => {
    expect(await getRefusalReason(validBytes, 1e6)).toBe('insufficientSpace');
  });
});
