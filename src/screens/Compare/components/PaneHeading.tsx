import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { countDaysBetween } from '../../../stores/compare/comparisonRules';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  space,
} from '../../../theme/metrics';
import { getCheckTitle } from '../../../utils/labels';
import type { CheckSummary } from '../../../types/summaries';
import type { JSX } from 'react';

interface PaneHeadingProps {
  name: string;
  check: CheckSummary;
  otherCheck: CheckSummary;
  isNarrow: boolean;
  onPress: () => void;
}

/** The Check's date and title, with its time when both Checks share a day. */
export function PaneHeading({
  name,
  check,
  otherCheck,
  isNarrow,
  onPress,
}: PaneHeadingProps): JSX.Element {
  const dateFormatter = useDateFormatter();
  const date = dateFormatter.formatDate(check.checkedAt);
  const title = getCheckTitle(check);
  const caption =
    countDaysBetween(check, otherCheck) === 0
      ? `${dateFormatter.formatTime(check.checkedAt)} · ${title}`
      : title;
  return (
    <PressTarget
      label={`${name} Check, ${date}, ${caption}`}
      accessibilityHint="Chooses another Check"
      onPress={onPress}
      style={[styles.heading, isNarrow && styles.narrow]}
    >
      <AppText
        variant="cardTitle"
        numberOfLines={isNarrow ? 3 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_CONTROL_FONT_SCALE}
      >
        {date}
      </AppText>
      <View style={styles.captionRow}>
        <AppText
          variant="caption"
          tone="textMuted"
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={isNarrow ? 1.1 : MAX_CONTROL_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
        <AppIcon name="chevron-down" size={18} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  narrow: { paddingLeft: 2, paddingRight: 0 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  caption: { flexShrink: 1 },
});
