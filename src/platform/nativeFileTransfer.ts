import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { NitroModules } from 'react-native-nitro-modules';
import { CancelledError, throwIfCancelled } from '../utils/cancellation';
import type { FileUpload } from '../../modules/otolog-native/src/FileUpload.nitro';
import type { FileTransfer } from '../services/FileTransfer';

const PROGRESS_INTERVAL_MS = 250;
const CONNECTION_TIMEOUT_MS = 15_000;

/** Rejects directly on abort: a stopped iOS download may never settle. */
function awaitTransfer<Result>(
  transfer: Promise<Result>,
  signal: AbortSignal,
  stopTransfer: () => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      stopTransfer();
      reject(new CancelledError());
    }
    signal.addEventListener('abort', handleAbort);
    transfer
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

export function createNativeFileTransfer(): FileTransfer {
  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      throwIfCancelled(signal);
      const upload = NitroModules.createHybridObject<FileUpload>('FileUpload');
      return awaitTransfer(
        upload.start(url, headers, path, onProgress),
        signal,
        () => upload.cancel(),
      );
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      throwIfCancelled(signal);
      const { jobId, promise } = downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      const { statusCode } = await awaitTransfer(promise, signal, () =>
        stopDownload(jobId),
      );
      if (!statusCode) {
        throw new Error(`The download of ${url} ended without a response`);
      }
      return { status: statusCode, body: '' };
    },
  };
}
