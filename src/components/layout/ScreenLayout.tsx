import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, space } from '../../theme/metrics';
import { GradientFill } from './GradientFill';
import type { JSX, ReactNode } from 'react';

interface ScreenLayoutProps {
  /** Usually a `HeaderBar`. */
  header?: ReactNode;
  /** Stays at the bottom, in the centered column. */
  footer?: ReactNode;
  /** `bar` lays the footer out as a row on a surface; `plain` as a column. */
  footerVariant?: 'plain' | 'bar';
  /**
   * By default `children` scroll in a centered column that avoids the keyboard.
   * When false they fill the body, as a virtualized list or a picture needs.
   */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  footerVariant = 'plain',
  isScrollable = true,
  children,
}: ScreenLayoutProps): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const isBar = footerVariant === 'bar';

  return (
    <View
      style={[styles.fill, { backgroundColor: palette.backgroundGradient[0] }]}
    >
      <GradientFill colors={palette.backgroundGradient} />
      <View style={[styles.fill, sideInsets, { paddingTop: insets.top }]}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={space.xxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: space.lg + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            sideInsets,
            { paddingBottom: Math.max(insets.bottom, space.md) },
            isBar && [
              styles.bar,
              { backgroundColor: palette.surface, borderColor: palette.border },
            ],
          ]}
        >
          <View style={[styles.column, styles.footer, isBar && styles.row]}>
            {footer}
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingTop: space.md },
  bar: { borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
