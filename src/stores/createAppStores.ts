import { openDatabase, type Database } from '../database/Database';
import { MediaFiles } from '../media/library/MediaFiles';
import { combineUnsubscribes } from '../utils/combineUnsubscribes';
import { DateFormatter } from '../utils/DateFormatter';
import { logHandledError } from '../utils/logging';
import { ConnectionStore } from './connection/ConnectionStore';
import { LaunchLinkStore } from './LaunchLinkStore';
import { LiveActivityStore } from './liveView/LiveActivityStore';
import { PreferenceStore } from './PreferenceStore';
import { ProfileStore } from './ProfileStore';
import { RecordingQueueStore } from './recording/RecordingQueueStore';
import { discardAbandonedCheck } from './records/discardAbandonedCheck';
import { BackupStore } from './settings/BackupStore';
import { SnackbarStore } from './SnackbarStore';
import { SubscriptionStore } from './subscription/SubscriptionStore';
import { SyncStore } from './sync/SyncStore';
import { TaskStore } from './TaskStore';
import { createVoiceStores, type VoiceStores } from './voice/createVoiceStores';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/tasks';

/** The app-wide stores, and everything that a store can depend on. */
export interface AppStores extends Services, VoiceStores {
  database: Database;
  mediaFiles: MediaFiles;
  dateFormatter: DateFormatter;
  snackbarStore: SnackbarStore;
  taskStore: TaskStore;
  preferenceStore: PreferenceStore;
  subscriptionStore: SubscriptionStore;
  profileStore: ProfileStore;
  connectionStore: ConnectionStore;
  launchLinkStore: LaunchLinkStore;
  backupStore: BackupStore;
  liveActivityStore: LiveActivityStore;
  recordingQueueStore: RecordingQueueStore;
  syncStore: SyncStore;
}

/** Opens the library and loads what the first screen needs. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const database = await openDatabase(services.sqlDatabase);
  const mediaFiles = new MediaFiles({ ...services, database });
  await mediaFiles.recover();

  const preferenceStore = new PreferenceStore(services);
  const subscriptionStore = new SubscriptionStore({ ...services, database });
  const shared = {
    ...services,
    database,
    mediaFiles,
    dateFormatter: new DateFormatter(services.appInfo),
    snackbarStore: new SnackbarStore(),
    taskStore: new TaskStore(),
    liveActivityStore: new LiveActivityStore(),
    preferenceStore,
    subscriptionStore,
  };
  const stores: AppStores = {
    ...shared,
    ...createVoiceStores(shared),
    profileStore: new ProfileStore(shared),
    connectionStore: new ConnectionStore(shared),
    backupStore: new BackupStore(shared),
    launchLinkStore: new LaunchLinkStore(shared),
    recordingQueueStore: new RecordingQueueStore(shared),
    syncStore: new SyncStore(shared),
  };

  await Promise.all([
    stores.preferenceStore.load(),
    stores.subscriptionStore.load(),
    stores.profileStore.load(),
    stores.connectionStore.load(),
    stores.voiceRecorderStore.recoverUnsaved().catch(logHandledError),
  ]);
  await discardAbandonedCheck(stores).catch(logHandledError);
  return stores;
}

/** Starts the stores' listeners and background work. */
export function startAppStores(stores: AppStores): Unsubscribe {
  return combineUnsubscribes([
    stores.subscriptionStore.start(),
    stores.profileStore.start(),
    stores.connectionStore.start(),
    stores.launchLinkStore.start(),
    stores.recordingQueueStore.start(),
    stores.syncStore.start(),
    stores.mediaFiles.maintainOnForeground(stores.systemControls),
    stores.microphoneStore.start(),
    stores.voicePlayerStore.start(),
    stores.snackbarStore.dismiss,
  ]);
}
