import { pathToFileURL } from 'node:url';
import { LOOPBACK_ADDRESS } from '../simulator/loopback';

export const DEVELOPMENT_POSTGRESQL_URL = `postgresql://postgres@${LOOPBACK_ADDRESS}:5432`;

interface SyncServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
}

/** Returns the environment variables of a development or test sync server. */
export function getSyncServerEnvironment(
  options: SyncServerOptions,
): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    MEDIA_STORAGE_URL: pathToFileURL(options.mediaDirectory).href,
    HOST: LOOPBACK_ADDRESS,
    PORT: String(options.port),
    MAX_NEW_SPACES_PER_HOUR: '100000',
  };
}
