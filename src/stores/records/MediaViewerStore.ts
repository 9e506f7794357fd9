import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { LiveQuery } from '../queries/LiveQuery';
import { PlaybackStore } from './PlaybackStore';
import {
  readMediaWindow,
  type MediaAnchor,
  type MediaWindow,
} from './readMediaWindow';
import type { MediaFilter, MediaSummary } from '../../types/summaries';
import type { AppStores } from '../createAppStores';

const EMPTY_WINDOW: MediaWindow = { items: [], startIndex: 0, totalCount: 0 };

type Dependencies = Pick<
  AppStores,
  | 'database'
  | 'fileStorage'
  | 'mediaFiles'
  | 'snackbarStore'
  | 'systemControls'
  | 'videoCodec'
>;

/** Steps through a filtered list, holding only the items near the shown one. */
export class MediaViewerStore {
  readonly window: LiveQuery<MediaWindow>;
  /** The sum of all steps. Unlike an index, no write changes it. */
  pageOffset = 0;
  isSavingFrame = false;
  showsMarks = true;
  private anchor: MediaAnchor | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly firstMediaId: string,
    private readonly filter: MediaFilter,
  ) {
    this.window = new LiveQuery(dependencies.database, () => this.readWindow());
    makeAutoObservable<this, 'dependencies' | 'filter' | 'anchor'>(
      this,
      { dependencies: false, filter: false, anchor: observableRef },
      { autoBind: true },
    );
  }

  /** When the shown item leaves the list, the next one takes its position. */
  get current(): MediaSummary | undefined {
    return this.getNeighbor(0);
  }

  /** Counted from 1. */
  get position(): number {
    return (this.window.value?.startIndex ?? 0) + this.windowIndex + 1;
  }

  /** `undefined` unless the shown item is a video whose file is present. */
  get playback(): PlaybackStore | undefined {
    return this.videoPath === undefined
      ? undefined
      : new PlaybackStore(this.dependencies, this.videoPath, this.durationMs);
  }

  getNeighbor(distance: number): MediaSummary | undefined {
    return this.window.value?.items[this.windowIndex + distance];
  }

  step(distance: number): void {
    const neighbor = this.getNeighbor(distance);
    if (neighbor) {
      this.anchor = neighbor;
      this.pageOffset += distance;
      this.window.reload();
    }
  }

  toggleMarks(): void {
    this.showsMarks = !this.showsMarks;
  }

  /** Stores the displayed frame as a photo, dated when it was recorded. */
  async saveFrame(): Promise<void> {
    const { mediaFiles, snackbarStore, systemControls, videoCodec } =
      this.dependencies;
    const { current: video, playback } = this;
    if (!video || !playback || this.isSavingFrame) {
      return;
    }
    this.isSavingFrame = true;
    // The new photo must not take the position of the video.
    this.anchor = video;
    await snackbarStore.runOrReport(
      'Couldn’t save the frame. Free some storage and try again.',
      async () => {
        await playback.pause();
        const { videoPath, frameTimeMs: timeMs } = playback;
        const capturedAtMs = Date.parse(video.capturedAt) + timeMs;
        await mediaFiles.addPhoto({
          bytes: await videoCodec.extractFrame({ videoPath, timeMs }),
          checkId: video.checkId,
          side: video.side,
          source: video.source,
          isMirrored: video.isMirrored,
          capturedAt: new Date(capturedAtMs).toISOString(),
        });
        systemControls.triggerHaptic('capture');
        snackbarStore.showMessage('Frame saved as a photo in this Check');
      },
    );
    runInAction(() => {
      this.isSavingFrame = false;
    });
  }

  private get windowIndex(): number {
    const items = this.window.value?.items ?? [];
    const { id = '', capturedAt = '' } = this.anchor ?? {};
    const index = items.findIndex((item) =>
      item.capturedAt === capturedAt
        ? item.id <= id
        : item.capturedAt < capturedAt,
    );
    return index < 0 ? items.length - 1 : index;
  }

  // `playback` reads these two instead of `current`, so that it outlives a
  // reload of the window.
  private get videoPath(): string | undefined {
    return this.current?.type === 'video' && this.current.filePath
      ? this.dependencies.mediaFiles.getPath(this.current.filePath)
      : undefined;
  }

  private get durationMs(): number {
    return this.current?.durationMs ?? 0;
  }

  private async readWindow(): Promise<MediaWindow> {
    const { database } = this.dependencies;
    if (!this.anchor) {
      const firstMedia = await database.media.get(this.firstMediaId);
      runInAction(() => {
        this.anchor = firstMedia;
      });
    }
    return this.anchor
      ? readMediaWindow(database, this.filter, this.anchor)
      : EMPTY_WINDOW;
  }
}
