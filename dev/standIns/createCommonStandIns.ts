import { reaction } from 'mobx';
import { createCloudIdentity } from './createCloudIdentity';
import { createSyncTransport } from './createSyncTransport';
import { StandInBilling } from './StandInBilling';
import { StandInPermissions } from './StandInPermissions';
import { StandInSystemControls } from './StandInSystemControls';
import { ZipArchive } from './ZipArchive';
import type { MemoryFileStorage } from './MemoryFileStorage';
import type { SqlJsDatabase } from './SqlJsDatabase';
import type { StandInSettings } from './standInSettings';
import type { Services } from '../../src/services/Services';
import type { SyncServer } from '../../src/services/SyncServer';

export interface CommonStandIns extends Pick<
  Services,
  'appInfo' | 'archive' | 'cloudIdentity' | 'fileTransfer' | 'syncServer'
> {
  billing: StandInBilling;
  permissions: StandInPermissions;
  sqlDatabase: SqlJsDatabase;
  systemControls: StandInSystemControls;
}

interface CommonStandInOptions {
  settings: StandInSettings;
  fileStorage: MemoryFileStorage;
  sqlDatabase: SqlJsDatabase;
  syncServer: SyncServer;
}

/** Creates the stand-ins that run both in the browser and under Jest. */
export function createCommonStandIns({
  settings,
  fileStorage,
  sqlDatabase,
  syncServer,
}: CommonStandInOptions): CommonStandIns {
  reaction(
    () => [
      settings.freeBytes,
      settings.isFailingFileWrites,
      settings.isFailingDatabaseWrites,
      settings.isPersistingDatabase,
    ],
    () => {
      fileStorage.freeBytes = settings.freeBytes;
      fileStorage.faults.isFailingWrites = settings.isFailingFileWrites;
      sqlDatabase.isFailingWrites = settings.isFailingDatabaseWrites;
      sqlDatabase.isPersisting = settings.isPersistingDatabase;
    },
    { fireImmediately: true },
  );

  return {
    ...createSyncTransport(syncServer, fileStorage, settings),
    appInfo: {
      version: '1.0.0',
      get deviceLabel() {
        return settings.deviceLabel;
      },
      locale: 'en-GB',
      uses24HourClock: true,
    },
    archive: new ZipArchive(fileStorage),
    billing: new StandInBilling(settings),
    cloudIdentity: createCloudIdentity(settings),
    permissions: new StandInPermissions(settings),
    sqlDatabase,
    systemControls: new StandInSystemControls(settings),
  };
}
