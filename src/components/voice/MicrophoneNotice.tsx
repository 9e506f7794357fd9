import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useMicrophoneStore } from '../../hooks/storeHooks';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';
import type { JSX } from 'react';

/** Explains a disabled record button while the microphone is refused. */
export const MicrophoneNotice = observer(
  function MicrophoneNotice(): JSX.Element | null {
    const { isRefused, openSettings } = useMicrophoneStore();
    if (!isRefused) {
      return null;
    }
    return (
      <View style={styles.notice}>
        <AppText
          role="alert"
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          Microphone access is off. Allow it to record your voice.
        </AppText>
        <TextButton label="Open Settings" onPress={openSettings} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
