import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../services/AudioPlayer';

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();

  async function stop(): Promise<void> {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    async play({ path, onProgress, onEnd }) {
      await stop();
      sound.addPlayBackListener((event) => onProgress(event.currentPosition));
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(path);
    },
    async pause() {
      await sound.pausePlayer();
    },
    async resume() {
      await sound.resumePlayer();
    },
    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    stop,
  };
}
