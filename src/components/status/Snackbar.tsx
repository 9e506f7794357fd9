import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarStore } from '../../hooks/storeHooks';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_COLUMN_WIDTH,
  radius,
  SCREEN_MARGIN,
  space,
} from '../../theme/metrics';
import { PaletteContext } from '../../theme/PaletteContext';
import { darkPalette, lightPalette } from '../../theme/palettes';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';

/** Keeps the message above a screen's footer. */
const FOOTER_CLEARANCE = 92;

/** Shows the current message of `SnackbarStore` above every screen. */
export const Snackbar = observer(function Snackbar(): JSX.Element | null {
  const snackbarStore = useSnackbarStore();
  const insets = useSafeAreaInsets();
  const inversePalette = usePalette().isDark ? lightPalette : darkPalette;
  const { message } = snackbarStore;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message.text);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <PaletteContext value={inversePalette}>
      <View
        style={[styles.anchor, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
      >
        <Animated.View
          entering={FadeIn.duration(150)}
          role="status"
          style={[
            styles.bar,
            {
              backgroundColor: inversePalette.surface,
              borderColor: inversePalette.border,
            },
          ]}
        >
          {message.isError && (
            <AppIcon
              name="alert-circle-outline"
              color={inversePalette.danger}
            />
          )}
          <AppText style={styles.text} maxFontSizeMultiplier={1.6}>
            {message.text}
          </AppText>
          {message.action && (
            <TextButton
              label={message.action.label}
              onPress={snackbarStore.runAction}
            />
          )}
        </Animated.View>
      </View>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    boxShadow: '0px 4px 16px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
});
