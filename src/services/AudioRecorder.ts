export interface AudioRecordingProgress {
  durationMs: number;
  /** Input level, from 0 (silence) to 1. */
  level: number;
}

export interface AudioRecordingOptions {
  /** An `.m4a` path. */
  outputPath: string;
  onProgress: (progress: AudioRecordingProgress) => void;
  /** A call or another app took the microphone; `stop` keeps the audio. */
  onInterrupted: () => void;
}

/** Records one file at a time. The microphone permission must be granted. */
export interface AudioRecorder {
  start(options: AudioRecordingOptions): Promise<void>;
  /** Completes the file at `outputPath`. */
  stop(): Promise<{ durationMs: number }>;
}
