import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMicrophoneStore, useVoicePlayerStore } from './storeHooks';

/**
 * Stops playback and ends a recording, which keeps it, when the screen is left
 * or `ownerId` changes. Pass `undefined` while the screen shows no audio control.
 */
export function useStopAudioOnLeave(ownerId: string | undefined): void {
  const microphone = useMicrophoneStore();
  const player = useVoicePlayerStore();
  useFocusEffect(
    useCallback(
      () => () => {
        if (ownerId !== undefined) {
          microphone.stop();
          void player.stop();
        }
      },
      [microphone, ownerId, player],
    ),
  );
}
