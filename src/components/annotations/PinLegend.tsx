import { StyleSheet, View } from 'react-native';
import { PIN_TEXT_COLOR } from '../../media/annotations/annotationGeometry';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PressTarget } from '../buttons/PressTarget';
import type { LegendEntry } from '../../media/annotations/legend';
import type { JSX } from 'react';

interface PinLegendProps {
  entries: LegendEntry[];
  /** Makes each row a button. */
  onSelect?: (annotationId: string) => void;
}

/** The notes of a photo's pins, each beside its number. */
export function PinLegend({ entries, onSelect }: PinLegendProps): JSX.Element {
  return (
    <>
      {entries.map(({ id, number, color, text }) => {
        const content = (
          <>
            <View style={[styles.pin, { backgroundColor: color }]}>
              <AppText
                variant="captionStrong"
                color={PIN_TEXT_COLOR}
                allowFontScaling={false}
              >
                {number}
              </AppText>
            </View>
            <AppText style={styles.text}>{text}</AppText>
          </>
        );
        return onSelect ? (
          <PressTarget
            key={id}
            label={`Note ${number}: ${text}`}
            onPress={() => onSelect(id)}
            style={styles.row}
          >
            {content}
          </PressTarget>
        ) : (
          <View key={id} accessible style={styles.row}>
            {content}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  pin: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1 },
});
