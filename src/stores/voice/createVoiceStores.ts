import { MicrophoneStore } from './MicrophoneStore';
import { VoicePlayerStore } from './VoicePlayerStore';
import { VoiceRecorderStore } from './VoiceRecorderStore';
import type { Services } from '../../services/Services';
import type { AppStores } from '../createAppStores';

export interface VoiceStores {
  microphoneStore: MicrophoneStore;
  voicePlayerStore: VoicePlayerStore;
  voiceRecorderStore: VoiceRecorderStore;
}

export function createVoiceStores(
  shared: Services &
    Pick<AppStores, 'mediaFiles' | 'snackbarStore' | 'subscriptionStore'>,
): VoiceStores {
  const voicePlayerStore = new VoicePlayerStore(shared);
  const microphoneStore = new MicrophoneStore({ ...shared, voicePlayerStore });
  return {
    microphoneStore,
    voicePlayerStore,
    voiceRecorderStore: new VoiceRecorderStore({ ...shared, microphoneStore }),
  };
}
