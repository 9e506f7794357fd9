import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/usePalette';
import {
  TIMER_PHOTO_COUNT,
  TIMER_VIDEO_DURATION_MS,
} from '../../../stores/liveView/CaptureTimerStore';
import { space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { formatMinutesAndSeconds } from '../../../utils/formatting';
import { StatusPill } from './StatusPill';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

/** The indicators that show whether or not the controls do. */
export const StatusRow = observer(function StatusRow({
  store: { feed, recorder, captureTimer },
}: {
  store: LiveViewStore;
}): JSX.Element {
  const palette = usePalette();
  const { phase } = captureTimer;
  const elapsed = formatMinutesAndSeconds(recorder.elapsedMs);
  const recordingTime =
    phase?.kind === 'video'
      ? `${elapsed} of ${formatMinutesAndSeconds(TIMER_VIDEO_DURATION_MS)}`
      : elapsed;

  return (
    <View style={styles.row}>
      {recorder.isRecording && (
        <StatusPill
          icon="circle"
          iconSize={10}
          text={recordingTime}
          label={`Recording, ${recordingTime}`}
          backgroundColor={overlayColors.recording}
        />
      )}
      {phase?.kind === 'photo' && (
        <StatusPill
          icon="timer-outline"
          text={`Photo ${phase.photoNumber} of ${TIMER_PHOTO_COUNT}`}
        />
      )}
      {feed.isFrozen && (
        <StatusPill
          icon="snowflake"
          text="Frozen"
          color={palette.textInverse}
          backgroundColor={palette.text}
        />
      )}
      {feed.isBatteryLow && feed.status !== 'disconnected' && (
        <StatusPill
          icon="battery-alert-variant-outline"
          text="Otoscope battery low"
          color={palette.onAccent}
          backgroundColor={palette.accentText}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    pointerEvents: 'none',
  },
});
