import { observer } from 'mobx-react-lite';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { useSinglePress } from '../../../hooks/useSinglePress';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { LastCapture, SIDE_BUTTON_SIZE } from './LastCapture';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

interface CaptureBarProps {
  store: LiveViewStore;
  style: StyleProp<ViewStyle>;
}

/** The last capture, the shutter and the record button. */
export const CaptureBar = observer(function CaptureBar({
  store: { feed, target, shutter, recorder },
  style,
}: CaptureBarProps): JSX.Element {
  const recordProps = useSinglePress(recorder.toggle);
  const canRecord = recorder.isRecording || feed.isStreaming;
  return (
    <View style={style}>
      <LastCapture target={target} />
      <PressTarget
        label="Take photo"
        isDisabled={!feed.canCapturePhoto}
        onPress={shutter.capturePhoto}
        style={[styles.ring, styles.shutterRing]}
      >
        <View style={styles.shutter} />
      </PressTarget>
      <PressTarget
        label={recorder.isRecording ? 'Stop recording' : 'Record video'}
        isDisabled={!canRecord || recordProps.isDisabled}
        isDimmed={!canRecord}
        onPress={recordProps.onPress}
        style={[styles.ring, styles.recordRing]}
      >
        <View style={[styles.record, recorder.isRecording && styles.stop]} />
      </PressTarget>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderColor: overlayColors.foreground,
    backgroundColor: overlayColors.scrim,
  },
  shutterRing: { width: 80, height: 80, borderWidth: 4 },
  shutter: {
    width: 64,
    height: 64,
    borderRadius: radius.full,
    backgroundColor: overlayColors.foreground,
  },
  recordRing: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    borderWidth: 3,
  },
  record: {
    width: 38,
    height: 38,
    borderRadius: radius.full,
    backgroundColor: overlayColors.recordButton,
  },
  stop: { width: 20, height: 20, borderRadius: space.xs },
});
