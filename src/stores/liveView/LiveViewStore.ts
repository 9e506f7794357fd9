import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { CaptureTimerStore } from './CaptureTimerStore';
import { FeedStore } from './FeedStore';
import { RecorderStore } from './RecorderStore';
import {
  describeEnding,
  isInterruption,
  type EndReason,
  type RecordingEnding,
} from './recordingEndings';
import { ShutterStore } from './ShutterStore';
import { TargetStore, type InitialTarget } from './TargetStore';
import { ViewTransformStore } from './ViewTransformStore';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  | 'connectionStore'
  | 'database'
  | 'fileStorage'
  | 'liveActivityStore'
  | 'mediaFiles'
  | 'preferenceStore'
  | 'profileStore'
  | 'recordingQueueStore'
  | 'snackbarStore'
  | 'systemControls'
>;

/** Joins the stores of one Live View screen and ties them to its lifecycle. */
export class LiveViewStore {
  readonly feed: FeedStore;
  readonly view: ViewTransformStore;
  readonly target: TargetStore;
  readonly shutter: ShutterStore;
  readonly recorder: RecorderStore;
  readonly captureTimer: CaptureTimerStore;
  /** An ending that is reported once the user is looking at a picture again. */
  deferredEnding: RecordingEnding | null = null;
  private areControlsRequested = false;

  constructor(
    private readonly dependencies: Dependencies,
    initialTarget: InitialTarget,
  ) {
    const feed = new FeedStore(dependencies);
    const view = new ViewTransformStore({ ...dependencies, feed });
    const target = new TargetStore(dependencies, initialTarget);
    const shared = { ...dependencies, feed, view, target };
    const shutter = new ShutterStore(shared);
    const recorder = new RecorderStore({
      ...shared,
      onEnd: (ending) => this.handleEnding(ending),
    });
    this.feed = feed;
    this.view = view;
    this.target = target;
    this.shutter = shutter;
    this.recorder = recorder;
    this.captureTimer = new CaptureTimerStore({ ...shared, shutter, recorder });
    feed.events.on('buttonPress', shutter.capturePhoto);
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, deferredEnding: observableRef },
      { autoBind: true },
    );
  }

  /** The controls hold Close, which a user without a picture needs. */
  get areControlsVisible(): boolean {
    return this.areControlsRequested || this.feed.status === 'disconnected';
  }

  toggleControls(): void {
    this.areControlsRequested = !this.areControlsVisible;
  }

  /** Runs while the screen is focused. */
  start(): Unsubscribe {
    const { snackbarStore, systemControls } = this.dependencies;
    const { feed, recorder, captureTimer } = this;
    // An earlier screen's Undo would sit directly above the record button.
    snackbarStore.dismiss();
    const stopListening = combineUnsubscribes([
      systemControls.addForegroundListener((isForeground) =>
        isForeground ? this.resumeFeed() : this.suspendFeed('background'),
      ),
      reaction(() => feed.status, this.handleStatusChange),
      reaction(
        () => feed.isBatteryLow,
        (isLow) => isLow && systemControls.triggerHaptic('warning'),
      ),
      reaction(
        () => captureTimer.phase?.kind === 'video' && !recorder.isRecording,
        (hasTimerVideoEnded) => hasTimerVideoEnded && captureTimer.stop(),
      ),
    ]);
    this.resumeFeed();
    return () => {
      stopListening();
      // The user leaves from the disconnect banner, which shows the ending.
      this.clearDeferredEnding();
      this.suspendFeed('leave');
    };
  }

  private resumeFeed(): void {
    this.dependencies.systemControls.setKeepAwake(true);
    this.target.refresh();
    this.feed.open();
    this.reportDeferredEnding();
  }

  private suspendFeed(reason: EndReason): void {
    this.stopCapturing(reason);
    this.feed.close();
    this.dependencies.systemControls.setKeepAwake(false);
  }

  private stopCapturing(reason: EndReason): void {
    void this.recorder.stop(reason);
    this.captureTimer.stop();
  }

  private handleStatusChange(): void {
    if (this.feed.status === 'disconnected') {
      this.dependencies.systemControls.triggerHaptic('warning');
      this.stopCapturing('disconnect');
    } else if (this.feed.status === 'streaming') {
      this.reportDeferredEnding();
    }
  }

  private handleEnding(ending: RecordingEnding): void {
    const isDeferred =
      (ending.reason === 'disconnect' && this.feed.status === 'disconnected') ||
      (ending.reason === 'background' && !this.feed.isOpen);
    if (isDeferred) {
      this.deferredEnding = ending;
    } else {
      this.reportEnding(ending);
    }
  }

  private reportDeferredEnding(): void {
    if (this.deferredEnding) {
      this.reportEnding(this.deferredEnding);
      this.clearDeferredEnding();
    }
  }

  private clearDeferredEnding(): void {
    this.deferredEnding = null;
  }

  private reportEnding(ending: RecordingEnding): void {
    const { snackbarStore, systemControls } = this.dependencies;
    if (isInterruption(ending)) {
      systemControls.triggerHaptic('warning');
      snackbarStore.showError(describeEnding(ending));
    } else {
      snackbarStore.showMessage(describeEnding(ending));
    }
  }
}
