import { observer } from 'mobx-react-lite';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import {
  COUNTDOWN_SECONDS,
  TIMER_PHOTO_COUNT,
  TIMER_PHOTO_INTERVAL_MS,
  TIMER_VIDEO_DURATION_MS,
} from '../../../stores/liveView/CaptureTimerStore';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

const COUNTDOWN_TEXT = `after a ${COUNTDOWN_SECONDS}-second countdown`;

interface TimerSheetProps {
  store: LiveViewStore;
  onClose: () => void;
}

export const TimerSheet = observer(function TimerSheet({
  store: { captureTimer, recorder },
  onClose,
}: TimerSheetProps): JSX.Element {
  return (
    <MenuSheet
      title="Hands-free timer"
      onClose={onClose}
      items={[
        {
          icon: 'camera-outline',
          title: `Take ${TIMER_PHOTO_COUNT} photos`,
          subtitle: `${TIMER_PHOTO_INTERVAL_MS / 1000} seconds apart, ${COUNTDOWN_TEXT}`,
          onPress: () => captureTimer.start('photo'),
        },
        {
          icon: 'video-outline',
          title: `Record ${TIMER_VIDEO_DURATION_MS / 1000} seconds`,
          subtitle: recorder.isRecording
            ? 'A video is already recording'
            : `Starts ${COUNTDOWN_TEXT}`,
          isDisabled: recorder.isRecording,
          onPress: () => captureTimer.start('video'),
        },
      ]}
    />
  );
});
