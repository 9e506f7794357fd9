import type { SyncServer } from '../services/SyncServer';

/**
 * Without a usable `serverUrl` every call fails like an unreachable server, and
 * the rest of the app works.
 */
export function createNativeSyncServer(serverUrl: string): SyncServer {
  const isUsable = (__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(serverUrl);
  return {
    baseUrl: isUsable ? serverUrl.replace(/\/+$/, '') : '',
    async fetch(request) {
      if (!isUsable) {
        throw new TypeError(
          `OTOLOG_SERVER_URL must be an HTTPS URL, got "${serverUrl}"`,
        );
      }
      return fetch(request);
    },
  };
}
