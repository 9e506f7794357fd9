import { makeAutoObservable, observableRef } from 'mobx';
import {
  getPictureLayout,
  type Viewport,
} from '../../media/transform/pictureLayout';
import {
  FULL_COVERAGE,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  type Zoom,
} from '../../media/transform/zoom';
import type { FeedStore, SizedFrame } from './FeedStore';
import type {
  Orientation,
  ViewTransform,
} from '../../media/transform/viewTransform';
import type { Point } from '../../types/geometry';
import type { Preferences } from '../../types/preferences';
import type { PreferenceStore } from '../PreferenceStore';

const ROTATIONS = [0, 90, 180, 270] as const;

interface Dependencies {
  preferenceStore: PreferenceStore;
  feed: FeedStore;
}

/** How the picture is shown. Everything but the zoom is remembered. */
export class ViewTransformStore {
  zoom: Zoom = NO_ZOOM;
  /** The last zoom that a control set. The canvas adopts each new value. */
  requestedZoom: Zoom = NO_ZOOM;
  viewport: Viewport = { width: 1, height: 1, centerY: 0.5 };

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      {
        dependencies: false,
        zoom: observableRef,
        requestedZoom: observableRef,
        viewport: observableRef,
      },
      { autoBind: true },
    );
  }

  get isMirrored(): boolean {
    return this.preferences.isMirrored;
  }

  get isUprightEnabled(): boolean {
    const { identity } = this.dependencies.feed;
    return (
      identity?.hasAccelerometer === true &&
      (this.preferences.isUprightEnabled ?? identity.isUprightConfirmed)
    );
  }

  get isZoomed(): boolean {
    return this.zoom.scale > 1;
  }

  get zoomText(): string {
    return `${this.zoom.scale.toFixed(1)}×`;
  }

  getOrientation(frame: SizedFrame | null): Orientation {
    return {
      rotationDegrees: this.preferences.rotationDegrees,
      isMirrored: this.isMirrored,
      uprightDegrees: this.isUprightEnabled
        ? (frame?.uprightDegrees ?? 0)
        : null,
    };
  }

  /** Returns the transform with which the screen shows `frame` now. */
  getTransform(frame: SizedFrame): ViewTransform {
    const orientation = this.getOrientation(frame);
    return getPictureLayout(orientation, this.zoom, frame.size, this.viewport)
      .transform;
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
  }

  /** Records a zoom that the canvas already shows. */
  setGestureZoom(zoom: Zoom): void {
    this.zoom = zoom;
  }

  resetZoom(): void {
    this.requestZoom({ ...NO_ZOOM });
  }

  scaleZoom(factor: number): void {
    this.requestZoom(
      scaleZoom(this.zoom, factor, { x: 0, y: 0 }, FULL_COVERAGE),
    );
  }

  /** `offset` is in fractions of the picture's size at 1×. */
  panPicture(offset: Point): void {
    this.requestZoom(panZoom(this.zoom, offset, FULL_COVERAGE));
  }

  /** Turns clockwise as seen on screen, around the point in view. */
  rotate(): void {
    const { scale, panX, panY } = this.zoom;
    const stepCount = this.isMirrored ? 3 : 1;
    const index = ROTATIONS.indexOf(this.preferences.rotationDegrees);
    this.updatePreferences({
      rotationDegrees: ROTATIONS[(index + stepCount) % ROTATIONS.length],
    });
    this.requestZoom({ scale, panX: -panY, panY: panX });
  }

  toggleMirror(): void {
    this.updatePreferences({ isMirrored: !this.isMirrored });
    this.requestZoom({ ...this.zoom, panX: -this.zoom.panX });
  }

  toggleUpright(): void {
    this.updatePreferences({ isUprightEnabled: !this.isUprightEnabled });
  }

  private get preferences(): Preferences {
    return this.dependencies.preferenceStore.values;
  }

  private requestZoom(zoom: Zoom): void {
    this.zoom = zoom;
    this.requestedZoom = zoom;
  }

  private updatePreferences(changes: Partial<Preferences>): void {
    this.dependencies.preferenceStore.updateInBackground(changes);
  }
}
