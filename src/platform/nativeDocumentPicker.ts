import {
  errorCodes,
  keepLocalCopy,
  pick,
  pickDirectory,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import {
  convertPathToUri,
  convertUriToPath,
  getLastPathComponent,
} from './conversions';
import { getErrorCode } from './nativeErrors';
import type { DocumentTree } from '../../modules/otolog-native/src/DocumentTree.nitro';
import type {
  DocumentPicker,
  PickedDocument,
} from '../services/DocumentPicker';
import type { OutgoingFile } from '../services/ShareSheet';

/** The provider's own file name is untrusted, so the copy does not use it. */
const LOCAL_COPY_NAME = 'picked-document';

async function copyPickedDocument(): Promise<PickedDocument> {
  const [{ uri, name }] = await pick({ mode: 'import' });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return {
    path: convertUriToPath(copy.localUri),
    fileName: name ?? LOCAL_COPY_NAME,
  };
}

async function saveThroughDialog(files: OutgoingFile[]): Promise<void> {
  const results = await saveDocuments({
    sourceUris: files.map((file) => convertPathToUri(file.path)),
    copy: true,
    // Android, which takes one file, reads these two.
    fileName: getLastPathComponent(files[0].path),
    mimeType: files[0].mimeType,
  });
  const failure = results.find((result) => result.error);
  if (failure) {
    throw new Error(`Saving a document failed: ${failure.error}`);
  }
}

async function saveIntoDirectory(files: OutgoingFile[]): Promise<void> {
  const { uri } = await pickDirectory({ requestLongTermAccess: false });
  const tree = NitroModules.createHybridObject<DocumentTree>('DocumentTree');
  for (const { path, mimeType } of files) {
    await tree.copyFileIntoTree(path, mimeType, uri);
  }
}

function rethrowUnlessCancelled(error: unknown): void {
  if (getErrorCode(error) !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      try {
        return await copyPickedDocument();
      } catch (error) {
        rethrowUnlessCancelled(error);
        return null;
      }
    },

    async saveDocuments(files) {
      const needsDirectory = Platform.OS === 'android' && files.length > 1;
      try {
        await (needsDirectory ? saveIntoDirectory : saveThroughDialog)(files);
        return 'saved';
      } catch (error) {
        rethrowUnlessCancelled(error);
        return 'cancelled';
      }
    },
  };
}
