import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  space,
} from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import type { JSX, ReactNode } from 'react';

interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  /** Takes the position of the title. */
  center?: ReactNode;
  /** Defaults to the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({
  title,
  subtitle,
  center,
  leading,
  trailing,
}: HeaderBarProps): JSX.Element {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.edge}>
        {leading ?? (
          <IconButton
            label="Back"
            icon="chevron-left"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={subtitle ? 'button' : 'subheading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            tone="textMuted"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.edge, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  edge: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  center: { flexShrink: 1, maxWidth: '64%', alignItems: 'center' },
  text: { maxWidth: '100%' },
});
