export interface AudioPlaybackOptions {
  path: string;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
}

/** Plays one file at a time; `play` replaces the current one. */
export interface AudioPlayer {
  play(options: AudioPlaybackOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}
