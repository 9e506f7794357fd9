import { MediaStreamAudioTrackSource, QUALITY_MEDIUM } from 'mediabunny';
import { createMp4Output, finalizeMp4 } from './mp4Files';
import type {
  AudioRecorder,
  AudioRecordingOptions,
} from '../../../src/services/AudioRecorder';
import type { FileStorage } from '../../../src/services/FileStorage';

const PROGRESS_INTERVAL_MS = 100;

function readLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.max(...samples.map(Math.abs)));
}

/** Records Opus in MP4, since Chromium has no AAC encoder on Linux. */
export class WebAudioRecorder implements AudioRecorder {
  private recording?: {
    onInterrupted: () => void;
    finish: () => Promise<{ durationMs: number }>;
  };

  constructor(private readonly fileStorage: FileStorage) {}

  /** Takes the microphone away, as a phone call does. */
  interrupt(): void {
    this.recording?.onInterrupted();
  }

  async start(options: AudioRecordingOptions): Promise<void> {
    const { outputPath, onProgress, onInterrupted } = options;
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const output = createMp4Output();
    const source = new MediaStreamAudioTrackSource(track, {
      codec: 'opus',
      quality: QUALITY_MEDIUM,
    });
    source.errorPromise.catch(console.error);
    output.addAudioTrack(source);
    await output.start();

    const startedAtMs = Date.now();
    const getDurationMs = (): number => Date.now() - startedAtMs;
    const timer = setInterval(
      () =>
        onProgress({ durationMs: getDurationMs(), level: readLevel(analyser) }),
      PROGRESS_INTERVAL_MS,
    );
    this.recording = {
      onInterrupted,
      finish: async () => {
        clearInterval(timer);
        const durationMs = getDurationMs();
        const bytes = await finalizeMp4(output);
        track.stop();
        await context.close();
        await this.fileStorage.writeFile(outputPath, bytes);
        return { durationMs };
      },
    };
  }

  async stop(): Promise<{ durationMs: number }> {
    const { recording } = this;
    if (!recording) {
      throw new Error('stop was called without a running recording');
    }
    this.recording = undefined;
    return recording.finish();
  }
}
