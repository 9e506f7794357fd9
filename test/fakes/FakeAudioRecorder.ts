import type {
  AudioRecorder,
  AudioRecordingOptions,
} from '../../src/services/AudioRecorder';
import type { FileStorage } from '../../src/services/FileStorage';

export class FakeAudioRecorder implements AudioRecorder {
  /** The options of the running recording. */
  recording?: AudioRecordingOptions;
  private durationMs = 0;

  constructor(private readonly fileStorage: FileStorage) {}

  /** Reports that the recording is now `durationMs` long. */
  advanceTo(durationMs: number, level = 0.5) {
    this.durationMs = durationMs;
    this.recording?.onProgress({ durationMs, level });
  }

  interrupt() {
    this.recording?.onInterrupted();
  }

  async start(options: AudioRecordingOptions) {
    this.recording = options;
    this.durationMs = 0;
  }

  async stop() {
    const { recording, durationMs } = this;
    if (!recording) {
      throw new Error('stop was called without a running recording');
    }
    this.recording = undefined;
    await this.fileStorage.writeFile(
      recording.outputPath,
      new TextEncoder().encode(`${durationMs} ms of audio`),
    );
    return { durationMs };
  }
}
