import type { Database } from '../database/Database';
import type { MediaFiles } from '../media/library/MediaFiles';
import type { Services } from '../services/Services';

export type BackupDependencies = Pick<
  Services,
  'appInfo' | 'archive' | 'fileStorage'
> & {
  database: Database;
  mediaFiles: MediaFiles;
};
