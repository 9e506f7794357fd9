import { autorun } from 'mobx';
import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { tryDecodeImage } from '../../media/images/skiaImages';
import {
  getPictureLayout,
  type PictureLayout,
} from '../../media/transform/pictureLayout';
import type { Orientation } from '../../media/transform/viewTransform';
import type { Zoom } from '../../media/transform/zoom';
import type { SizedFrame } from '../../stores/liveView/FeedStore';
import type { LiveViewStore } from '../../stores/liveView/LiveViewStore';
import type { Size } from '../../types/geometry';
import type { SkImage } from '@shopify/react-native-skia';

export interface PictureValues {
  image: SharedValue<SkImage | null>;
  frameSize: SharedValue<Size>;
  zoom: SharedValue<Zoom>;
  layout: DerivedValue<PictureLayout>;
}

/** Only the UI thread may dispose an image, because it draws the image. */
function replaceImage(
  image: PictureValues['image'],
  nextImage: SkImage | null,
): void {
  'worklet';
  const previousImage = image.get();
  image.set(nextImage);
  previousImage?.dispose();
}

/** Carries frames and the transform to the UI thread without a React render. */
export function usePictureValues({ feed, view }: LiveViewStore): PictureValues {
  const image = useSharedValue<SkImage | null>(null);
  const frameSize = useSharedValue<Size>({ width: 1, height: 1 });
  const orientation = useSharedValue(view.getOrientation(null));
  const viewport = useSharedValue(view.viewport);
  const zoom = useSharedValue(view.zoom);
  const layout = useDerivedValue(() =>
    getPictureLayout(
      orientation.get(),
      zoom.get(),
      frameSize.get(),
      viewport.get(),
    ),
  );

  useEffect(() => {
    const disposers = [
      autorun(() => orientation.set(view.getOrientation(feed.displayedFrame))),
      autorun(() => viewport.set(view.viewport)),
      autorun(() => zoom.set(view.requestedZoom)),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [feed, view, orientation, viewport, zoom]);

  useEffect(() => {
    // One frame is in transit at a time, and only the newest one waits.
    let isInTransit = false;
    let waitingFrame: SizedFrame | null = null;

    const handleArrival = (): void => {
      isInTransit = false;
      if (waitingFrame) {
        sendFrame(waitingFrame);
      }
    };
    const showImage = (
      nextImage: SkImage,
      size: Size,
      nextOrientation: Orientation,
    ): void => {
      'worklet';
      frameSize.set(size);
      orientation.set(nextOrientation);
      replaceImage(image, nextImage);
      scheduleOnRN(handleArrival);
    };
    function sendFrame(frame: SizedFrame): void {
      waitingFrame = isInTransit ? frame : null;
      const nextImage = isInTransit ? null : tryDecodeImage(frame.jpeg);
      if (nextImage) {
        isInTransit = true;
        scheduleOnUI(
          showImage,
          nextImage,
          frame.size,
          view.getOrientation(frame),
        );
      }
    }

    feed.events.on('display', sendFrame);
    return () => {
      feed.events.off('display', sendFrame);
      waitingFrame = null;
      scheduleOnUI(replaceImage, image, null);
    };
  }, [feed, view, image, frameSize, orientation]);

  return useMemo(
    () => ({ image, frameSize, zoom, layout }),
    [image, frameSize, zoom, layout],
  );
}
