import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import type { JSX } from 'react';

interface IconTileProps {
  /** An icon, or the number of a step. */
  content: IconName | number;
  isDanger?: boolean;
}

/** The tinted square at the start of a list row. */
export function IconTile({
  content,
  isDanger = false,
}: IconTileProps): JSX.Element {
  const palette = usePalette();
  const color = isDanger ? palette.danger : palette.secondaryText;
  const backgroundColor = isDanger
    ? palette.sides.right.fill
    : palette.secondaryFill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      {typeof content === 'number' ? (
        <AppText variant="captionStrong" color={color} allowFontScaling={false}>
          {content}
        </AppText>
      ) : (
        <AppIcon name={content} size={20} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
