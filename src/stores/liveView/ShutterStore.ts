import { makeAutoObservable } from 'mobx';
import { renderPhoto } from '../../media/capture/renderPhoto';
import type { FeedStore } from './FeedStore';
import type { TargetStore } from './TargetStore';
import type { ViewTransformStore } from './ViewTransformStore';
import type { MediaFiles } from '../../media/library/MediaFiles';
import type { Services } from '../../services/Services';
import type { SnackbarStore } from '../SnackbarStore';

interface Dependencies extends Pick<Services, 'systemControls'> {
  mediaFiles: MediaFiles;
  snackbarStore: SnackbarStore;
  feed: FeedStore;
  view: ViewTransformStore;
  target: TargetStore;
}

/** Saves the displayed picture as a photo. */
export class ShutterStore {
  /** Each increment flashes the screen. */
  captureCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false },
      { autoBind: true },
    );
  }

  /** Resolves to whether a photo was saved. */
  async capturePhoto(): Promise<boolean> {
    const { feed, view, target, mediaFiles, snackbarStore, systemControls } =
      this.dependencies;
    const frame = feed.displayedFrame;
    if (!frame || !feed.canCapturePhoto) {
      return false;
    }
    const transform = view.getTransform(frame);
    const capturedAt = new Date().toISOString();
    this.captureCount += 1;
    systemControls.triggerHaptic('capture');
    const isSaved = await snackbarStore.runOrReport(
      'Couldn’t save the photo. Check your phone’s free storage and try again.',
      () =>
        target.saveCapture((destination) =>
          mediaFiles.addPhoto({
            ...destination,
            bytes: renderPhoto(frame.jpeg, transform),
            source: 'live',
            capturedAt,
            isMirrored: transform.isMirrored,
          }),
        ),
    );
    if (!isSaved) {
      systemControls.triggerHaptic('warning');
    }
    return isSaved;
  }
}
