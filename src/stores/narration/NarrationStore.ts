import { makeAutoObservable, observableRef, runInAction, when } from 'mobx';
import { buildFileName, getMediaSubject } from '../../media/export/fileNames';
import { createNarratedVideo } from '../../media/narration/createNarratedVideo';
import { logHandledError } from '../../utils/logging';
import {
  ExportStore,
  type ExportDependencies,
  type SendMethod,
} from '../records/ExportStore';
import { PlaybackStore } from '../records/PlaybackStore';
import {
  MIN_AUDIO_DURATION_MS,
  RECORDING_FAILURE_TEXT,
  TOO_SHORT_TEXT,
} from '../voice/audioEndings';
import { SlideshowStore, type SlideshowDependencies } from './SlideshowStore';
import type { SlideshowServices } from '../../media/narration/encodeSlideshow';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';
import type { NarrationSource } from './narrationSource';
import type { Downloaded, MediaSummary } from '../../types/summaries';
import type { AudioRecording } from '../voice/MicrophoneStore';

/** `recorded` has a narration but no video: not created yet, or cancelled. */
export type NarrationPhase = 'ready' | 'recording' | 'recorded' | 'preview';

type Dependencies = ExportDependencies &
  SlideshowDependencies &
  SlideshowServices &
  Pick<AppStores, 'microphoneStore' | 'subscriptionStore' | 'systemControls'>;

/** One narrated export, from recording to sharing. It never enters the library. */
export class NarrationStore {
  readonly media: Downloaded<MediaSummary>;
  /** What the user sees while speaking. */
  readonly picture: PlaybackStore | SlideshowStore;
  narration: AudioRecording | null = null;
  preview: PlaybackStore | null = null;
  isCreatingVideo = false;
  private isRecording = false;
  private isSent = false;
  private isClosed = false;

  constructor(
    private readonly dependencies: Dependencies,
    source: NarrationSource,
  ) {
    const { type, filePath, durationMs } = source.media;
    const path = dependencies.mediaFiles.getPath(filePath);
    this.media = source.media;
    this.picture =
      type === 'video'
        ? new PlaybackStore(dependencies, path, durationMs ?? 0)
        : new SlideshowStore(dependencies, source);
    makeAutoObservable<this, 'dependencies'>(
      this,
      {
        dependencies: false,
        media: false,
        picture: false,
        narration: observableRef,
        preview: observableRef,
      },
      { autoBind: true },
    );
  }

  get phase(): NarrationPhase {
    if (this.narration) {
      return this.preview ? 'preview' : 'recorded';
    }
    return this.isRecording ? 'recording' : 'ready';
  }

  get canRecord(): boolean {
    return this.picture instanceof SlideshowStore
      ? this.picture.slides.length > 0
      : !this.picture.hasFailed;
  }

  /** Whether `discard` would lose something that the user has nowhere else. */
  get hasUnsentNarration(): boolean {
    return this.phase !== 'ready' && !this.isSent;
  }

  /** The returned function ends a recording and deletes the temporary files. */
  open(): Unsubscribe {
    this.isClosed = false;
    return this.close;
  }

  /** Resolves after the narration has ended and its video has been attempted. */
  async record(): Promise<void> {
    const { microphoneStore, snackbarStore, subscriptionStore } =
      this.dependencies;
    subscriptionStore.assertAllowed('narration');
    if (
      !this.canRecord ||
      this.phase !== 'ready' ||
      microphoneStore.status !== 'idle'
    ) {
      return;
    }
    await snackbarStore.runOrReport(RECORDING_FAILURE_TEXT, async () =>
      this.handleNarrationEnd(await microphoneStore.record(this.startPicture)),
    );
    this.stopPicture();
    // After any other ending the app may be in the background, where iOS fails
    // an encoder, and the user first needs to know why the recording ended.
    if (this.narration?.endReason === 'stopped') {
      await this.createVideo();
    }
  }

  /** A failure or a cancellation keeps the narration for another attempt. */
  async createVideo(): Promise<void> {
    const { snackbarStore } = this.dependencies;
    const { narration } = this;
    if (!narration || this.isCreatingVideo) {
      return;
    }
    this.setIsCreatingVideo(true);
    await snackbarStore.runOrReport(
      'Couldn’t create the video. Free some storage and try again.',
      () => this.createPreview(narration),
    );
    this.setIsCreatingVideo(false);
    if (this.narration !== narration) {
      await this.discard();
    }
  }

  async send(method: SendMethod): Promise<void> {
    const { preview, media } = this;
    if (!preview) {
      return;
    }
    await preview.pause();
    const subject =
      media.type === 'video' ? getMediaSubject(media) : 'slideshow';
    const fileName = buildFileName({
      profileName: media.profileName,
      subject: `${subject}-narrated`,
      timestamp: media.capturedAt,
      extension: 'mp4',
    });
    const isSent = await new ExportStore(this.dependencies)[method]([
      { fileName, mimeType: 'video/mp4', sourcePath: preview.videoPath },
    ]);
    runInAction(() => {
      this.isSent ||= isSent;
    });
  }

  /** Returns to the `ready` phase, with the same choice of photos. */
  async discard(): Promise<void> {
    const paths = [this.narration?.path, this.preview?.videoPath];
    this.narration = null;
    this.preview = null;
    this.isSent = false;
    for (const path of paths) {
      if (path !== undefined) {
        await this.dependencies.fileStorage
          .deletePath(path)
          .catch(logHandledError);
      }
    }
  }

  private close(): void {
    this.isClosed = true;
    this.dependencies.microphoneStore.stop();
    void this.discard();
  }

  /** A video ends the narration when it ends, fails or is covered. */
  private startPicture(): void {
    const { picture } = this;
    this.isRecording = true;
    if (picture instanceof SlideshowStore) {
      picture.startTimeline();
      return;
    }
    picture.play();
    when(() => !picture.isPlaying, this.dependencies.microphoneStore.stop);
  }

  private stopPicture(): void {
    this.isRecording = false;
    if (this.picture instanceof PlaybackStore) {
      this.picture.scrub(0);
    }
  }

  private handleNarrationEnd(narration: AudioRecording | null): void {
    const { snackbarStore } = this.dependencies;
    this.narration = narration;
    if (this.isClosed) {
      void this.discard();
    } else if (narration && narration.durationMs < MIN_AUDIO_DURATION_MS) {
      snackbarStore.showMessage(TOO_SHORT_TEXT);
      void this.discard();
    }
  }

  private async createPreview(narration: AudioRecording): Promise<void> {
    const { dependencies, picture } = this;
    const outputPath = dependencies.mediaFiles.createTemporaryPath('mp4');
    const durationMs = await dependencies.taskStore.run(
      'Creating your video',
      async (taskOptions) =>
        createNarratedVideo(dependencies, {
          picture:
            picture instanceof SlideshowStore
              ? await picture.readSlideshow()
              : { videoPath: picture.videoPath },
          narration,
          outputPath,
          ...taskOptions,
        }),
    );
    runInAction(() => {
      this.preview = new PlaybackStore(dependencies, outputPath, durationMs);
    });
  }

  private setIsCreatingVideo(isCreatingVideo: boolean): void {
    this.isCreatingVideo = isCreatingVideo;
    this.dependencies.systemControls.setKeepAwake(isCreatingVideo);
  }
}
