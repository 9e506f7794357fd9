import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createNativeDocumentPicker } from '../../src/platform/nativeDocumentPicker';
import { hybridObjects } from './support/nitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  pickDirectory: async () => ({ uri: 'content://tree' }),
  saveDocuments: jest.fn(),
}));

const PHOTO = { path: '/cache/ear.jpg', mimeType: 'image/jpeg' };
const VIDEO = { path: '/cache/ear.mp4', mimeType: 'video/mp4' };
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const picker = createNativeDocumentPicker();

afterEach(() => jest.restoreAllMocks());

it('returns no document when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce(CANCELLATION);

  expect(await picker.pickDocument()).toBeNull();
});

it('reports a cancelled save', async () => {
  jest.mocked(saveDocuments).mockRejectedValueOnce(CANCELLATION);

  expect(await picker.saveDocuments([PHOTO])).toBe('cancelled');
});

it('rejects when the provider could not write the file', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValueOnce([{ uri: '', name: null, error: 'No space left' }]);

  await expect(picker.saveDocuments([PHOTO])).rejects.toThrow('No space left');
});

it('saves several files on Android into one picked directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const copyFileIntoTree = jest.fn();
  hybridObjects.set('DocumentTree', { copyFileIntoTree });

  await picker.saveDocuments([PHOTO, VIDEO]);

  expect(copyFileIntoTree.mock.calls).toEqual([
    [PHOTO.path, PHOTO.mimeType, 'content://tree'],
    [VIDEO.path, VIDEO.mimeType, 'content://tree'],
  ]);
});
