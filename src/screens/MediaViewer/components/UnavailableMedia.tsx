import { ScrollView, StyleSheet } from 'react-native';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import type { MediaType } from '../../../types/records';
import type { JSX } from 'react';

interface UnavailableMediaProps {
  type: MediaType;
  reason: 'downloading' | 'unreadable';
}

export function UnavailableMedia({
  type,
  reason,
}: UnavailableMediaProps): JSX.Element {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      {reason === 'downloading' ? (
        <StatusPanel
          icon="cloud-download-outline"
          title={`Downloading this ${type}`}
          message="It appears here once sync has fetched it. Sync needs the internet."
        />
      ) : (
        <StatusPanel
          icon="image-broken-variant"
          tone="warning"
          title={`Can’t open this ${type}`}
          message="Its file is damaged or missing. You can try to export it, or delete it."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
