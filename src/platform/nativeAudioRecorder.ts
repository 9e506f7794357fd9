import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { NativeApplication } from '../../modules/otolog-native/src/NativeApplication.nitro';
import type { AudioRecorder } from '../services/AudioRecorder';
import type { AudioSet } from 'react-native-nitro-sound';

/** AAC in MP4 is the library's default on both platforms. */
const SPEECH_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const SILENCE_DECIBELS = -60;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createNativeAudioRecorder(
  application: Pick<NativeApplication, 'setAudioInterruptionListener'>,
): AudioRecorder {
  const sound = createSound();
  let durationMs = 0;
  let reportInterruption: (() => void) | undefined;

  application.setAudioInterruptionListener(() => {
    const report = reportInterruption;
    reportInterruption = undefined;
    report?.();
  });

  return {
    async start({ outputPath, onProgress, onInterrupted }) {
      durationMs = 0;
      sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
        durationMs = Math.max(durationMs, Math.round(currentPosition));
        onProgress({
          durationMs,
          level: convertDecibelsToLevel(currentMetering),
        });
      });
      // In iOS release builds the library reads garbage from any settings
      // object (margelo/nitro#1319), so iOS records with its 192 kbit/s default.
      const settings = Platform.OS === 'ios' ? undefined : SPEECH_SETTINGS;
      await sound.startRecorder(outputPath, settings, true);
      reportInterruption = onInterrupted;
    },

    async stop() {
      reportInterruption = undefined;
      sound.removeRecordBackListener();
      await sound.stopRecorder();
      return { durationMs };
    },
  };
}
