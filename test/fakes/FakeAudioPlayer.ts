import type {
  AudioPlaybackOptions,
  AudioPlayer,
} from '../../src/services/AudioPlayer';

export class FakeAudioPlayer implements AudioPlayer {
  /** Call its `onProgress` and `onEnd` to advance the playback. */
  playback?: AudioPlaybackOptions;
  status: 'stopped' | 'playing' | 'paused' = 'stopped';
  positionMs = 0;

  async play(options: AudioPlaybackOptions) {
    this.playback = options;
    this.status = 'playing';
    this.positionMs = 0;
  }

  async pause() {
    this.status = 'paused';
  }

  async resume() {
    this.status = 'playing';
  }

  async seek(positionMs: number) {
    this.positionMs = positionMs;
  }

  async stop() {
    this.playback = undefined;
    this.status = 'stopped';
  }
}
