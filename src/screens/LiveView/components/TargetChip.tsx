import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { getCheckTitle, SIDE_TITLES } from '../../../utils/labels';
import type { TargetStore } from '../../../stores/liveView/TargetStore';
import type { JSX } from 'react';

interface TargetChipProps {
  target: TargetStore;
  onPress: () => void;
}

export const TargetChip = observer(function TargetChip({
  target: { profile, check, side },
  onPress,
}: TargetChipProps): JSX.Element {
  const checkTitle = check ? getCheckTitle(check) : 'New Check';
  return (
    <PressTarget
      label={`Saving to ${profile?.name}, ${checkTitle}, ${SIDE_TITLES[side]}`}
      accessibilityHint="Chooses the profile and the Check"
      onPress={onPress}
      style={styles.chip}
    >
      <AppText
        variant="labelStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.name}
      >
        {profile?.name}
      </AppText>
      <AppText
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        · {checkTitle}
      </AppText>
      <AppIcon name="chevron-down" size={20} />
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.full,
    backgroundColor: overlayColors.control,
  },
  name: { flexShrink: 0, maxWidth: '50%' },
  title: { flexShrink: 1, marginRight: 'auto' },
});
