import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { useConnectionStore } from '../../../hooks/storeHooks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePalette } from '../../../hooks/usePalette';
import { useTemporaryFlag } from '../../../hooks/useTemporaryFlag';
import { describeVideo } from '../../../stores/liveView/recordingEndings';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../../theme/metrics';
import { JoinSheet } from '../../Connect/components/JoinSheet';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';

const TITLE = 'Otoscope disconnected';
/** An otoscope that is there answers within this time. */
const RETRY_FEEDBACK_MS = 2000;

export const DisconnectBanner = observer(function DisconnectBanner({
  store: { feed, deferredEnding },
}: {
  store: LiveViewStore;
}): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  const [isRetrying, showRetryFeedback] = useTemporaryFlag(RETRY_FEEDBACK_MS);
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);
  const { needsToJoin, refreshWifiStatus } = useConnectionStore();
  const advice = needsToJoin
    ? 'Switch it on, then join its Wi-Fi.'
    : 'Check that it’s switched on and that your phone is on its Wi-Fi.';
  const detail = deferredEnding ? describeVideo(deferredEnding) : advice;

  useAnnouncement(TITLE);
  useEffect(() => {
    void refreshWifiStatus();
  }, [refreshWifiStatus]);

  function retryConnection(): void {
    showRetryFeedback();
    feed.retry();
  }

  return (
    <>
      <ScrollView
        role="alert"
        alwaysBounceVertical={false}
        style={[
          styles.banner,
          { backgroundColor: palette.surface, borderColor: palette.border },
        ]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.message}>
          <AppIcon name="wifi-off" size={26} color={palette.accentText} />
          <View style={styles.texts}>
            <AppText
              variant="cardTitle"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {TITLE}
            </AppText>
            <AppText
              variant="caption"
              tone="textMuted"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {detail} Trying to reconnect…
            </AppText>
          </View>
        </View>
        {needsToJoin && (
          <ActionButton
            label="Join otoscope Wi-Fi"
            icon="wifi"
            onPress={() => setIsJoinSheetOpen(true)}
            style={styles.joinButton}
          />
        )}
        <ActionButton
          label="Retry"
          variant={needsToJoin ? 'secondary' : 'primary'}
          icon="refresh"
          isBusy={isRetrying}
          onPress={retryConnection}
        />
        <TextButton
          label="Check the connection"
          onPress={() => navigation.navigate('Connect', {})}
        />
      </ScrollView>
      {isJoinSheetOpen && (
        <JoinSheet
          onJoined={retryConnection}
          onClose={() => setIsJoinSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 344,
    flexGrow: 0,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  content: { padding: space.lg, paddingBottom: space.xs },
  message: { flexDirection: 'row', gap: space.md, marginBottom: space.md },
  joinButton: { marginBottom: space.sm },
  texts: { flex: 1, gap: space.xs },
});
