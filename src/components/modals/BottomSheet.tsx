import { useEffect, type JSX, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_COLUMN_WIDTH,
  radius,
  SCREEN_MARGIN,
  space,
} from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { ModalLayer } from './ModalLayer';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Scrolls when it is taller than the screen. */
  children: ReactNode;
  /** Stays visible below `children`. */
  footer?: ReactNode;
}

/** Visible while mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: (event) => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offsetY.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offsetY.set(withTiming(0));
    },
  });

  useEffect(() => offsetY.set(withTiming(0, { duration: 200 })), [offsetY]);

  return (
    <ModalLayer label={title} onDismiss={onClose} alignment="flex-end">
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: palette.isDark
              ? palette.surfaceMuted
              : palette.backgroundGradient[0],
            marginTop: insets.top + space.sm,
            paddingBottom: Math.max(insets.bottom, space.md),
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View
              style={[styles.handle, { backgroundColor: palette.border }]}
            />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="subheading"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: space.sm,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.sm,
  },
});
