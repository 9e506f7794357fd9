import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useMediaUri } from '../../hooks/storeHooks';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon, type IconName } from '../AppIcon';
import type { JSX, ReactNode } from 'react';

interface ThumbnailProps {
  thumbPath: string | null;
  /** Shown when there is no picture. The default means "not downloaded yet". */
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({
  thumbPath,
  placeholderIcon = 'cloud-download-outline',
  style,
  children,
}: ThumbnailProps): JSX.Element {
  const palette = usePalette();
  const uri = useMediaUri(thumbPath);
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: uri ? overlayColors.backdrop : palette.controlFill },
        style,
      ]}
    >
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppIcon name={placeholderIcon} size={26} color={palette.textMuted} />
      )}
      {palette.isDark && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: palette.controlFill },
          ]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  // The picture's black corners would vanish on a dark background.
  outline: { borderWidth: 1, borderRadius: radius.control },
});
