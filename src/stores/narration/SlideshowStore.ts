import { makeAutoObservable, observableRef } from 'mobx';
import { isolateText } from '../../utils/formatting';
import { SIDE_TITLES } from '../../utils/labels';
import type { Slideshow } from '../../media/narration/encodeSlideshow';
import type { SlideCue } from '../../media/narration/slideshowTimeline';
import type { AppStores } from '../createAppStores';
import type { NarrationSource } from './narrationSource';
import type { Downloaded, MediaSummary } from '../../types/summaries';

export type SlideshowDependencies = Pick<
  AppStores,
  'database' | 'dateFormatter' | 'mediaFiles'
>;

/** The chosen photos, and the times at which the user stepped through them. */
export class SlideshowStore {
  readonly photos: Downloaded<MediaSummary>[];
  /** In the order of `photos`. At first, those of the opened photo's side. */
  slides: Downloaded<MediaSummary>[];
  slideIndex = 0;
  private cues: SlideCue[] = [];
  private startedAtMs = 0;

  constructor(
    private readonly dependencies: SlideshowDependencies,
    { media, photos }: NarrationSource,
  ) {
    this.photos = photos;
    this.slides = photos.filter(({ side }) => side === media.side);
    makeAutoObservable<this, 'dependencies' | 'cues'>(
      this,
      {
        dependencies: false,
        cues: false,
        photos: false,
        slides: observableRef,
      },
      { autoBind: true },
    );
  }

  get currentSlide(): Downloaded<MediaSummary> {
    return this.slides[this.slideIndex];
  }

  get isLastSlide(): boolean {
    return this.slideIndex === this.slides.length - 1;
  }

  togglePhoto(toggled: Downloaded<MediaSummary>): void {
    this.slides = this.photos.filter(
      (photo) => this.slides.includes(photo) !== (photo === toggled),
    );
  }

  /** Shows the first slide. Call it when the narration starts. */
  startTimeline(): void {
    this.startedAtMs = Date.now();
    this.slideIndex = 0;
    this.cues = [{ slideIndex: 0, timestampMs: 0 }];
  }

  step(distance: number): void {
    if (!this.slides[this.slideIndex + distance]) {
      return;
    }
    this.slideIndex += distance;
    // The system clock can be set back during the narration.
    const timestampMs = Math.max(
      Date.now() - this.startedAtMs,
      this.cues.at(-1)?.timestampMs ?? 0,
    );
    this.cues.push({ slideIndex: this.slideIndex, timestampMs });
  }

  async readSlideshow(): Promise<Slideshow> {
    const { database, mediaFiles } = this.dependencies;
    const slides = await Promise.all(
      this.slides.map(async (photo) => ({
        photoPath: mediaFiles.getPath(photo.filePath),
        annotations: await database.annotations.listByMedia(photo.id),
        caption: this.buildCaption(photo),
      })),
    );
    return { slides, cues: this.cues };
  }

  private buildCaption(photo: Downloaded<MediaSummary>): string {
    const { dateFormatter } = this.dependencies;
    const side = `${SIDE_TITLES[photo.side]}${photo.isMirrored ? ' (mirrored)' : ''}`;
    const time = dateFormatter.formatDateTime(photo.capturedAt, 'full');
    return `${isolateText(photo.profileName)} · ${side}\n${time}`;
  }
}
