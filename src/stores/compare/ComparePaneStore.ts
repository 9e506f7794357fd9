import { makeAutoObservable } from 'mobx';
import { createMediaQuery } from '../records/createMediaQuery';
import { PlaybackStore } from '../records/PlaybackStore';
import type { Side } from '../../types/records';
import type { MediaSummary } from '../../types/summaries';
import type { AppStores } from '../createAppStores';
import type { PagedQuery } from '../queries/PagedQuery';

type Dependencies = Pick<
  AppStores,
  'database' | 'fileStorage' | 'mediaFiles' | 'videoCodec'
>;

/** One Check's media on one side, and which item a pane shows. */
export class ComparePaneStore {
  readonly media: PagedQuery<MediaSummary>;
  /** Clockwise, from 0 to 3. It never changes the stored media. */
  quarterTurns = 0;
  private selectedId: string | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    checkId: string,
    side: Side,
  ) {
    this.media = createMediaQuery(dependencies.database, { checkId, side });
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false },
      { autoBind: true },
    );
  }

  /** Defaults to the newest photo that is on this device. */
  get current(): MediaSummary | undefined {
    const items = this.media.items ?? [];
    return (
      items.find(({ id }) => id === this.selectedId) ??
      items.find(({ type, filePath }) => type === 'photo' && filePath) ??
      items[0]
    );
  }

  /** `undefined` unless `current` is a video whose file is present. */
  get playback(): PlaybackStore | undefined {
    const { dependencies, videoFilePath, videoDurationMs } = this;
    if (videoFilePath === null) {
      return undefined;
    }
    const videoPath = dependencies.mediaFiles.getPath(videoFilePath);
    return new PlaybackStore(dependencies, videoPath, videoDurationMs);
  }

  select(mediaId: string): void {
    this.selectedId = mediaId;
  }

  rotate(): void {
    this.quarterTurns = (this.quarterTurns + 1) % 4;
  }

  // Primitive values, so that `playback` outlives a reload of `media`.
  private get videoFilePath(): string | null {
    return this.current?.type === 'video' ? this.current.filePath : null;
  }

  private get videoDurationMs(): number {
    return this.current?.durationMs ?? 0;
  }
}
