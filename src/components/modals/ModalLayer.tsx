import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { overlayColors } from '../../theme/palettes';
import type { JSX, ReactNode } from 'react';

interface ModalLayerProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for the backdrop, Android's Back button and VoiceOver's escape. */
  onDismiss: () => void;
  alignment: 'flex-end' | 'center';
  children: ReactNode;
}

/** Shows `children` above the whole app, on a scrim and clear of the keyboard. */
export function ModalLayer({
  label,
  onDismiss,
  alignment,
  children,
}: ModalLayerProps): JSX.Element {
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const content = (
    <GestureHandlerRootView
      style={styles.fill}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.fill}
        />
      </Animated.View>
      {/* React Native's own gets no keyboard events in an Android Modal. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.content,
          { justifyContent: alignment, paddingLeft, paddingRight },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );

  // On iOS a Modal is a view controller, and nothing else (another dialog, the
  // share sheet, a picker) can be presented while it is being dismissed.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: overlayColors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
