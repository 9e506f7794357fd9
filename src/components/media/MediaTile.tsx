import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDateFormatter } from '../../hooks/storeHooks';
import { radius, space } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import { MEDIA_TYPE_NAMES, SIDE_TITLES } from '../../utils/labels';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressTarget } from '../buttons/PressTarget';
import { SelectionMark } from './SelectionMark';
import { SideDot } from './SideDot';
import { Thumbnail } from './Thumbnail';
import type { Media } from '../../types/records';
import type { JSX } from 'react';

interface MediaTileProps {
  media: Media & { hasAnnotations?: boolean; hasVoiceNotes?: boolean };
  onPress: () => void;
  onLongPress?: () => void;
  showsSide?: boolean;
  /** Makes the tile a checkbox. Omit it outside of selection mode. */
  isSelected?: boolean;
  /** Makes the tile a radio button, whose parent draws the selection. */
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A square tile that takes its width from `style` or from its parent. */
export function MediaTile({
  media,
  showsSide = false,
  isSelected,
  isCurrent,
  ...pressProps
}: MediaTileProps): JSX.Element {
  const dateFormatter = useDateFormatter();
  const duration =
    media.durationMs === null
      ? undefined
      : formatMinutesAndSeconds(media.durationMs);
  const label = [
    MEDIA_TYPE_NAMES[media.type],
    duration,
    SIDE_TITLES[media.side],
    dateFormatter.formatDateTime(media.capturedAt),
    media.hasAnnotations && 'with marks',
    media.hasVoiceNotes && 'with a voice note',
    media.filePath === null && 'downloading',
  ]
    .filter(Boolean)
    .join(', ');
  const unselectableRole = isCurrent === undefined ? 'button' : 'radio';

  return (
    <PressTarget
      label={label}
      role={isSelected === undefined ? unselectableRole : 'checkbox'}
      aria-checked={isSelected ?? isCurrent}
      {...pressProps}
    >
      <Thumbnail thumbPath={media.thumbPath}>
        {showsSide && (
          <View style={styles.side}>
            <SideDot side={media.side} size={20} />
          </View>
        )}
        {isSelected !== undefined && (
          <View style={styles.selection}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
        {(duration !== undefined ||
          media.hasAnnotations ||
          media.hasVoiceNotes) && (
          <View style={styles.indicators}>
            {duration !== undefined && (
              <>
                <AppIcon
                  name="play"
                  size={13}
                  color={overlayColors.foreground}
                />
                <AppText
                  variant="badge"
                  color={overlayColors.foreground}
                  isTabular
                  allowFontScaling={false}
                >
                  {duration}
                </AppText>
              </>
            )}
            {media.hasAnnotations && (
              <AppIcon name="draw" size={13} color={overlayColors.foreground} />
            )}
            {media.hasVoiceNotes && (
              <AppIcon
                name="microphone"
                size={13}
                color={overlayColors.foreground}
              />
            )}
          </View>
        )}
      </Thumbnail>
    </PressTarget>
  );
}

const CORNER_INSET = 6;

const styles = StyleSheet.create({
  side: { position: 'absolute', top: CORNER_INSET, left: CORNER_INSET },
  selection: { position: 'absolute', top: CORNER_INSET, right: CORNER_INSET },
  indicators: {
    position: 'absolute',
    bottom: CORNER_INSET,
    left: CORNER_INSET,
    height: 19,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs + 1,
    borderRadius: radius.full,
    backgroundColor: overlayColors.scrim,
  },
});
