import { openDatabase } from '../../src/database/Database';
import { MediaFiles } from '../../src/media/library/MediaFiles';
import { PreferenceStore } from '../../src/stores/PreferenceStore';
import { FIRMWARES, SIMULATED_SSID } from '../simulator/firmwares';
import { addDemoData } from './addDemoData';
import { addLargeLibrary } from './addLargeLibrary';
import type { Database } from '../../src/database/Database';
import type { Services } from '../../src/services/Services';
import type { ResetOptions } from '../app/launchOptions';

export type SeedContext = Services & {
  database: Database;
  mediaFiles: MediaFiles;
};

/** Fills empty storage through the app's own repositories. */
export async function seedData(
  services: Services,
  { data, mediaCount, isOtoscopeKnown }: ResetOptions,
): Promise<void> {
  if (data === 'fresh') {
    return;
  }
  const database = await openDatabase(services.sqlDatabase);
  const mediaFiles = new MediaFiles({ ...services, database });
  const context = { ...services, database, mediaFiles };
  await mediaFiles.recover();
  await new PreferenceStore(services).acceptDisclaimer();
  const mia = await database.profiles.create('Mia');
  if (isOtoscopeKnown) {
    await database.devices.save({
      id: 'c8:47:8c:10:4f:21',
      model: FIRMWARES.HKV41B.model,
      firmware: 'HKV41B',
      ssid: SIMULATED_SSID,
      lastSeen: new Date().toISOString(),
      compatible: true,
    });
  }
  if (data === 'demo') {
    await addDemoData(context, mia.id);
  }
  if (mediaCount) {
    await addLargeLibrary(context, mia.id, mediaCount);
  }
}
