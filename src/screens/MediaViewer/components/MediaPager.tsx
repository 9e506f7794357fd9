import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsZoomed, useZoom } from '../../../components/zoom/useZoom';
import { NO_ZOOM } from '../../../media/transform/zoom';
import { space } from '../../../theme/metrics';
import { MediaPage } from './MediaPage';
import type { MediaViewerStore } from '../../../stores/records/MediaViewerStore';

const PAGE_GAP = space.lg;
const ACTIVATION_DISTANCE = 12;
/** The fraction of a page that a swipe must cover, with its momentum. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;
const END_RESISTANCE = 0.3;
const SLIDE_ANIMATION = { duration: 220 };

/** Shows the current item between its two neighbors, and swipes to them. */
export const MediaPager = observer(function MediaPager({
  store,
}: {
  store: MediaViewerStore;
}): JSX.Element {
  const [width, setWidth] = useState(0);
  const zoom = useZoom();
  const isZoomed = useIsZoomed(zoom);
  const { pageOffset, step } = store;
  const currentId = store.current?.id;
  const hasPrevious = store.getNeighbor(-1) !== undefined;
  const hasNext = store.getNeighbor(1) !== undefined;
  const stride = width + PAGE_GAP;
  /** In pages, like `pageOffset`. */
  const scrollOffset = useSharedValue(0);

  useEffect(() => zoom.set(NO_ZOOM), [zoom, currentId]);
  useEffect(
    () => scrollOffset.set(withTiming(pageOffset, SLIDE_ANIMATION)),
    [scrollOffset, pageOffset],
  );

  const swipeGesture = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      const factor = hasNeighbor ? 1 : END_RESISTANCE;
      scrollOffset.set(pageOffset - (translationX / stride) * factor);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = -(translationX + velocityX * MOMENTUM_SECONDS) / stride;
      const hasNeighbor = distance > 0 ? hasNext : hasPrevious;
      const isSwipe = !canceled && Math.abs(distance) > SWIPE_THRESHOLD;
      const direction = isSwipe && hasNeighbor ? Math.sign(distance) : 0;
      scrollOffset.set(withTiming(pageOffset + direction, SLIDE_ANIMATION));
      if (direction !== 0) {
        scheduleOnRN(step, direction);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() * stride }],
  }));
  const pagingActions = [
    { name: 'next', label: 'Next item', run: () => step(1) },
    { name: 'previous', label: 'Previous item', run: () => step(-1) },
  ];

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        {[-1, 0, 1].map((distance) => {
          const media = store.getNeighbor(distance);
          const isCurrent = distance === 0;
          const left = (pageOffset + distance) * stride;
          return (
            media && (
              <Animated.View
                key={media.id}
                aria-hidden={!isCurrent}
                style={[styles.page, { left, width }, slideStyle]}
              >
                <MediaPage
                  media={media}
                  zoom={isCurrent ? zoom : undefined}
                  playback={isCurrent ? store.playback : undefined}
                  showsMarks={store.showsMarks}
                  extraActions={pagingActions}
                />
              </Animated.View>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
