import { useAppStores } from './useAppStores';
import type { AppStores } from '../stores/createAppStores';

function createStoreHook<Key extends keyof AppStores>(
  key: Key,
): () => AppStores[Key] {
  return function useStore() {
    return useAppStores()[key];
  };
}

export const useBackupStore = createStoreHook('backupStore');
export const useConnectionStore = createStoreHook('connectionStore');
export const useDateFormatter = createStoreHook('dateFormatter');
export const useLaunchLinkStore = createStoreHook('launchLinkStore');
export const useMicrophoneStore = createStoreHook('microphoneStore');
export const usePreferenceStore = createStoreHook('preferenceStore');
export const useProfileStore = createStoreHook('profileStore');
export const useRecordingQueueStore = createStoreHook('recordingQueueStore');
export const useSnackbarStore = createStoreHook('snackbarStore');
export const useSubscriptionStore = createStoreHook('subscriptionStore');
export const useSyncStore = createStoreHook('syncStore');
export const useTaskStore = createStoreHook('taskStore');
export const useVoicePlayerStore = createStoreHook('voicePlayerStore');
export const useVoiceRecorderStore = createStoreHook('voiceRecorderStore');

/** Returns the URI of a library file, or `null` when it has not arrived. */
export function useMediaUri(relativePath: string | null): string | null {
  const { mediaFiles } = useAppStores();
  return relativePath === null ? null : mediaFiles.getUri(relativePath);
}
