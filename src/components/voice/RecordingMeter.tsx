import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useMicrophoneStore } from '../../hooks/storeHooks';
import { usePalette } from '../../hooks/usePalette';
import { LEVEL_HISTORY_LENGTH } from '../../stores/voice/MicrophoneStore';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../theme/metrics';
import { MAX_VOICE_NOTE_DURATION_MS } from '../../types/limits';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import { AppText } from '../AppText';
import type { JSX } from 'react';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 22;

/** The timer and the recent input levels of the running recording. */
export const RecordingMeter = observer(function RecordingMeter({
  limitMs = MAX_VOICE_NOTE_DURATION_MS,
}: {
  limitMs?: number;
}): JSX.Element {
  const palette = usePalette();
  const { durationMs, levels } = useMicrophoneStore();
  const barLevels = Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) =>
    levels.at(index - LEVEL_HISTORY_LENGTH),
  );
  return (
    <View style={styles.meter}>
      <View style={styles.status}>
        <View style={[styles.dot, { backgroundColor: palette.danger }]} />
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          Recording
        </AppText>
        <AppText
          role="timer"
          variant="caption"
          tone="textMuted"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {formatMinutesAndSeconds(Math.min(durationMs, limitMs))} /{' '}
          {formatMinutesAndSeconds(limitMs)}
        </AppText>
      </View>
      <View
        accessible
        role="meter"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
        style={styles.bars}
      >
        {barLevels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (level ?? 0) * MAX_BAR_HEIGHT),
                backgroundColor:
                  level === undefined ? palette.border : palette.accent,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  title: { flex: 1 },
  bars: {
    height: MAX_BAR_HEIGHT,
    marginTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, borderRadius: radius.full },
});
