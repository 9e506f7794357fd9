import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useIsCompactWindow, useIsShortWindow } from '../../hooks/windowHooks';
import { radius, space } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import type { JSX, ReactNode } from 'react';

interface StatusPanelProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'neutral' | 'warning';
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  /** Centers the panel in the remaining height. */
  fillsSpace?: boolean;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

/** The ringed icon with a title, for empty, success and failure states. */
export function StatusPanel({
  icon,
  title,
  message,
  tone = 'neutral',
  isBusy = false,
  fillsSpace = false,
  children,
}: StatusPanelProps): JSX.Element {
  const palette = usePalette();
  const isShortWindow = useIsShortWindow();
  const diameter = useIsCompactWindow() ? 112 : 168;
  const backgroundColor =
    tone === 'warning' ? palette.featureGradient[0] : palette.secondary;

  return (
    <View
      style={[
        styles.panel,
        isShortWindow && styles.row,
        fillsSpace && styles.filling,
      ]}
    >
      <View style={[styles.rings, { width: diameter, height: diameter }]}>
        <View style={[styles.outerRing, { backgroundColor }]} />
        <View style={[styles.innerRing, { backgroundColor }]} />
        <View style={[styles.disc, { backgroundColor }]}>
          {isBusy ? (
            <ActivityIndicator
              aria-label={title}
              size="large"
              color={palette.onAccent}
            />
          ) : (
            <AppIcon
              name={icon}
              size={diameter * 0.26}
              color={palette.onAccent}
            />
          )}
        </View>
      </View>
      <View
        style={[
          styles.texts,
          isShortWindow ? styles.besideRings : styles.belowRings,
        ]}
      >
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant="body"
            tone="textMuted"
            isCentered
            style={styles.message}
          >
            {message}
          </AppText>
        )}
        {children !== undefined && (
          <View style={styles.actions}>{children}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', justifyContent: 'center' },
  texts: { alignItems: 'center', gap: space.sm },
  belowRings: { alignSelf: 'stretch' },
  besideRings: { flexBasis: 340, flexShrink: 1 },
  filling: { flexGrow: 1, justifyContent: 'center' },
  rings: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerRing: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.full,
    opacity: 0.18,
  },
  innerRing: {
    position: 'absolute',
    width: '76%',
    height: '76%',
    borderRadius: radius.full,
    opacity: 0.32,
  },
  disc: {
    width: '52%',
    height: '52%',
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, gap: space.sm, marginTop: space.sm },
});
