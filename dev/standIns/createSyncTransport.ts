import type { MemoryFileStorage } from './MemoryFileStorage';
import type { StandInSettings } from './standInSettings';
import type { Services } from '../../src/services/Services';
import type { SyncServer } from '../../src/services/SyncServer';

/** Sends JSON calls and files through `server`, while it is reachable. */
export function createSyncTransport(
  server: SyncServer,
  fileStorage: MemoryFileStorage,
  settings: StandInSettings,
): Pick<Services, 'syncServer' | 'fileTransfer'> {
  async function sendRequest(request: Request): Promise<Response> {
    if (!settings.isSyncServerReachable) {
      throw new TypeError('Network request failed');
    }
    return server.fetch(request);
  }

  return {
    syncServer: { baseUrl: server.baseUrl, fetch: sendRequest },
    fileTransfer: {
      async uploadFile({ url, headers, path, signal, onProgress }) {
        const body = await fileStorage.readFile(path);
        const response = await sendRequest(
          new Request(url, { method: 'PUT', headers, body, signal }),
        );
        onProgress(body.length);
        return { status: response.status, body: await response.text() };
      },
      async downloadFile({ url, headers, path, signal, onProgress }) {
        const response = await sendRequest(
          new Request(url, { headers, signal }),
        );
        const bytes = new Uint8Array(await response.arrayBuffer());
        await fileStorage.writeFile(path, bytes);
        onProgress(bytes.length);
        return { status: response.status, body: '' };
      },
    },
  };
}
