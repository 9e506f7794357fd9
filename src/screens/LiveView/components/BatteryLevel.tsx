import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import type { FeedStore } from '../../../stores/liveView/FeedStore';
import type { JSX } from 'react';

/** By the level rounded to a fifth. */
const LEVEL_ICONS: IconName[] = [
  'battery-outline',
  'battery-20',
  'battery-40',
  'battery-60',
  'battery-80',
  'battery',
];

export const BatteryLevel = observer(function BatteryLevel({
  feed: { batteryPercent, isBatteryLow },
}: {
  feed: FeedStore;
}): JSX.Element | null {
  const palette = usePalette();
  if (batteryPercent === null) {
    return null;
  }
  const color = isBatteryLow ? palette.accentText : palette.text;
  return (
    <View
      accessible
      role="img"
      aria-label={`Otoscope battery ${batteryPercent}%`}
      style={styles.pill}
    >
      <AppIcon
        name={LEVEL_ICONS[Math.round(batteryPercent / 20)]}
        size={19}
        color={color}
      />
      <AppText
        variant="caption"
        color={color}
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {batteryPercent}%
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.full,
    backgroundColor: overlayColors.control,
  },
});
