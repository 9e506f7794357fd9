import { getFileName } from '../../dev/standIns/MemoryFileStorage';
import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { FileStorage } from '../../src/services/FileStorage';
import type { PhotoLibrary } from '../../src/services/PhotoLibrary';
import type { OutgoingFile } from '../../src/services/ShareSheet';

export interface ReceivedFile {
  name: string;
  bytes: Uint8Array;
}

/** Each `receivedFiles` holds what left the app. The pickers cancel. */
export function createFakeFileExchange(fileStorage: FileStorage) {
  const sharedFiles: ReceivedFile[] = [];
  const documents: ReceivedFile[] = [];
  const libraryFiles: ReceivedFile[] = [];

  async function copyFiles(files: { path: string }[], target: ReceivedFile[]) {
    for (const { path } of files) {
      const bytes = await fileStorage.readFile(path);
      target.push({ name: getFileName(path), bytes });
    }
  }

  return {
    shareSheet: {
      receivedFiles: sharedFiles,
      shareFiles: jest.fn(
        async (files: OutgoingFile[]): Promise<'shared' | 'cancelled'> => {
          await copyFiles(files, sharedFiles);
          return 'shared';
        },
      ),
    },
    documentPicker: {
      receivedFiles: documents,
      pickDocument: jest.fn<ReturnType<DocumentPicker['pickDocument']>, []>(
        async () => null,
      ),
      saveDocuments: jest.fn(
        async (files: OutgoingFile[]): Promise<'saved' | 'cancelled'> => {
          await copyFiles(files, documents);
          return 'saved';
        },
      ),
    },
    photoLibrary: {
      receivedFiles: libraryFiles,
      pickMedia: jest.fn<ReturnType<PhotoLibrary['pickMedia']>, []>(
        async () => [],
      ),
      saveMedia: jest.fn((path: string) => copyFiles([{ path }], libraryFiles)),
    },
  };
}
