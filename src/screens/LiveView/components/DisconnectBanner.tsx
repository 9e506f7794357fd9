import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePalette } from '../../../hooks/usePalette';
import { describeVideo } from '../../../stores/liveView/recordingEndings';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../../theme/metrics';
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
  const [isRetrying, setIsRetrying] = useState(false);
  const detail = deferredEnding
    ? describeVideo(deferredEnding)
    : 'Check that it’s switched on and that your phone is on its Wi-Fi.';

  useAnnouncement(TITLE);

  useEffect(() => {
    if (!isRetrying) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsRetrying(false), RETRY_FEEDBACK_MS);
    return () => clearTimeout(timeout);
  }, [isRetrying]);

  function retry(): void {
    setIsRetrying(true);
    feed.retry();
  }

  return (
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
      <ActionButton
        label="Retry"
        icon="refresh"
        isBusy={isRetrying}
        onPress={retry}
      />
      <TextButton
        label="Check the connection"
        onPress={() => navigation.navigate('Connect', {})}
      />
    </ScrollView>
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
  texts: { flex: 1, gap: space.xs },
});
