import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { LeaveOtoscopeWifiLink } from '../../../components/LeaveOtoscopeWifiLink';
import { EXPORT_OPTIONS } from '../../../components/mediaActions/SendSheet';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { VideoControls } from '../../../components/video/VideoControls';
import { space } from '../../../theme/metrics';
import { RecordAgainButton } from './RecordAgainButton';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';

export const PreviewControls = observer(function PreviewControls({
  store,
}: {
  store: NarrationStore;
}): JSX.Element {
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { preview } = store;
  return (
    <>
      {preview && !preview.hasFailed && <VideoControls playback={preview} />}
      <View style={styles.row}>
        <RecordAgainButton store={store} style={styles.button} />
        <ActionButton
          label="Export"
          variant="secondary"
          onPress={() => setIsExportOpen(true)}
          style={styles.button}
        />
      </View>
      <ActionButton
        label="Share video"
        icon="share-variant-outline"
        onPress={() => store.send('share')}
      />
      <LeaveOtoscopeWifiLink />
      {isExportOpen && (
        <MenuSheet
          title="Export narrated video"
          items={EXPORT_OPTIONS.map(({ method, title, icon }) => ({
            title,
            icon,
            onPress: () => store.send(method),
          }))}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
