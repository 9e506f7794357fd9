import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppText } from '../AppText';
import { PressTarget } from '../buttons/PressTarget';
import type { JSX } from 'react';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Draws the control as a pill over a picture, selected in this color. */
  overlaySelectionColor?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
  overlaySelectionColor,
}: SegmentedControlProps<Value>): JSX.Element {
  const palette = usePalette();
  const appearance = overlaySelectionColor
    ? {
        track: overlayColors.control,
        selection: overlaySelectionColor,
        selectedText: palette.onAccent,
        text: palette.text,
        borderRadius: radius.full,
      }
    : {
        track: palette.segmentTrack,
        selection: palette.segmentSelection,
        selectedText: palette.text,
        text: palette.textMuted,
        borderRadius: radius.control,
      };
  const selectionStyle = {
    backgroundColor: appearance.selection,
    borderRadius: appearance.borderRadius - SELECTION_INSET,
    boxShadow: palette.cardShadow,
  };

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        {
          backgroundColor: appearance.track,
          borderRadius: appearance.borderRadius,
        },
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? appearance.selectedText : appearance.text;
        return (
          <PressTarget
            key={segment.value}
            role="tab"
            label={
              segment.count === undefined
                ? segment.label
                : `${segment.label}, ${segment.count}`
            }
            aria-selected={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && selectionStyle]}>
              <AppText
                variant="labelStrong"
                color={color}
                isCentered
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </AppText>
              {segment.count !== undefined && (
                <AppText
                  variant="caption"
                  color={color}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {segment.count}
                </AppText>
              )}
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}

const SELECTION_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SELECTION_INSET },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
});
