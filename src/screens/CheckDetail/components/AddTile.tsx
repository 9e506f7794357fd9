import { StyleSheet } from 'react-native';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { usePalette } from '../../../hooks/usePalette';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../../theme/metrics';
import type { JSX } from 'react';

interface AddTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled: boolean;
}

/** A dashed grid tile that adds media. */
export function AddTile({ icon, ...pressProps }: AddTileProps): JSX.Element {
  const palette = usePalette();
  return (
    <PressTarget
      {...pressProps}
      style={[styles.tile, { borderColor: palette.featureGradient[1] }]}
    >
      <AppIcon name={icon} size={26} color={palette.accentText} />
      <AppText
        variant="captionStrong"
        tone="accentText"
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {pressProps.label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
