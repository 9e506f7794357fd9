import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { createNativeFileTransfer } from '../../src/platform/nativeFileTransfer';
import { CancelledError } from '../../src/utils/cancellation';
import { hybridObjects } from './support/nitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const transfer = createNativeFileTransfer();

function buildOptions(signal = new AbortController().signal) {
  return {
    url: 'http://127.0.0.1/media/1',
    headers: {},
    path: '/media/1.jpg',
    signal,
    onProgress: () => {},
  };
}

function answerDownload(promise: Promise<object>) {
  (downloadFile as jest.Mock).mockReturnValueOnce({ jobId: 7, promise });
}

it('resolves a download that the server refuses with its status', async () => {
  answerDownload(Promise.resolve({ statusCode: 404 }));

  expect(await transfer.downloadFile(buildOptions())).toEqual({
    status: 404,
    body: '',
  });
});

it('rejects a download that ends without a status', async () => {
  answerDownload(Promise.resolve({}));

  await expect(transfer.downloadFile(buildOptions())).rejects.toThrow(
    'without a response',
  );
});

it('stops and rejects an aborted download that never settles', async () => {
  const controller = new AbortController();
  answerDownload(new Promise(() => {}));
  const download = transfer.downloadFile(buildOptions(controller.signal));

  controller.abort();

  await expect(download).rejects.toThrow(CancelledError);
  expect(stopDownload).toHaveBeenCalledWith(7);
});

it('cancels an aborted upload', async () => {
  const controller = new AbortController();
  const cancel = jest.fn();
  hybridObjects.set('FileUpload', {
    start: () => new Promise(() => {}),
    cancel,
  });
  const upload = transfer.uploadFile(buildOptions(controller.signal));

  controller.abort();

  await expect(upload).rejects.toThrow(CancelledError);
  expect(cancel).toHaveBeenCalled();
});
