import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { DisconnectBanner } from './DisconnectBanner';
import { StatusPill } from './StatusPill';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

/** Says why the picture is not live, or shows the timer's countdown. */
export const CenterNotice = observer(function CenterNotice({
  store,
}: {
  store: LiveViewStore;
}): JSX.Element | null {
  const { feed, captureTimer } = store;
  if (feed.status === 'disconnected') {
    return <DisconnectBanner store={store} />;
  }
  if (feed.status === 'paused' && !feed.isFrozen) {
    return <StatusPill icon="pause" text="Picture paused" />;
  }
  if (!feed.canCapturePhoto) {
    return (
      <View style={styles.connecting}>
        <ActivityIndicator aria-hidden color={overlayColors.foreground} />
        <AppText role="status" isCentered>
          Connecting to your otoscope…
        </AppText>
      </View>
    );
  }
  if (captureTimer.phase?.kind === 'countdown') {
    return (
      <View role="timer" style={styles.countdown}>
        <AppText
          aria-live="assertive"
          variant="display"
          color={overlayColors.foreground}
          isTabular
          allowFontScaling={false}
          style={styles.digit}
        >
          {captureTimer.phase.remainingSeconds}
        </AppText>
      </View>
    );
  }
  return null;
});

const styles = StyleSheet.create({
  connecting: { gap: space.md, pointerEvents: 'none' },
  countdown: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: overlayColors.scrim,
    pointerEvents: 'none',
  },
  digit: { fontSize: 52, lineHeight: 62 },
});
