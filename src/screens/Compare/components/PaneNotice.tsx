import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/buttons/TextButton';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme/metrics';
import type { JSX } from 'react';

interface PaneNoticeProps {
  icon: IconName;
  text: string;
  onRetry?: () => void;
}

/** Replaces a picture. A `StatusPanel` does not fit half of a phone's width. */
export function PaneNotice({
  icon,
  text,
  onRetry,
}: PaneNoticeProps): JSX.Element {
  return (
    <View style={styles.notice}>
      <AppIcon name={icon} size={32} />
      <AppText
        tone="textMuted"
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {text}
      </AppText>
      {onRetry && <TextButton label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
});
