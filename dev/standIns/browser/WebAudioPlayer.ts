import type {
  AudioPlaybackOptions,
  AudioPlayer,
} from '../../../src/services/AudioPlayer';
import type { FileStorage } from '../../../src/services/FileStorage';

export class WebAudioPlayer implements AudioPlayer {
  readonly element = new Audio();

  constructor(private readonly fileStorage: FileStorage) {}

  async play({ path, onProgress, onEnd }: AudioPlaybackOptions): Promise<void> {
    const { element } = this;
    element.ontimeupdate = () => onProgress(element.currentTime * 1000);
    element.onended = onEnd;
    element.src = this.fileStorage.getFileUri(path);
    await element.play();
  }

  async pause(): Promise<void> {
    this.element.pause();
  }

  async resume(): Promise<void> {
    await this.element.play();
  }

  async seek(positionMs: number): Promise<void> {
    this.element.currentTime = positionMs / 1000;
  }

  async stop(): Promise<void> {
    this.element.ontimeupdate = null;
    this.element.onended = null;
    this.element.pause();
  }
}
