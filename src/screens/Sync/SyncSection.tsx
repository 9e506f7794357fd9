import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ProgressBar } from '../../components/status/ProgressBar';
import {
  useDateFormatter,
  useSnackbarStore,
  useSyncStore,
} from '../../hooks/storeHooks';
import { usePlusFeature } from '../../hooks/usePlusFeature';
import { space } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';
import { DeleteSyncedDataDialog } from './components/DeleteSyncedDataDialog';
import { FailedItemsSheet } from './components/FailedItemsSheet';
import { SpaceChangedSheet } from './components/SpaceChangedSheet';
import { SyncConsentSheet } from './components/SyncConsentSheet';
import { describeSyncStatus } from './syncTexts';
import type { DisplayedSyncStatus } from '../../stores/sync/SyncStore';

const OVERLAYS = {
  consent: SyncConsentSheet,
  failedItems: FailedItemsSheet,
  spaceChanged: SpaceChangedSheet,
  deleteSyncedData: DeleteSyncedDataDialog,
};

const RETRYABLE_STATUSES: DisplayedSyncStatus['kind'][] = [
  'waitingForFiles',
  'offline',
  'serverUnavailable',
  'serverFull',
  'deviceFull',
  'signedOut',
  'localFailure',
];

/** The Sync group of Settings. */
export const SyncSection = observer(function SyncSection(): JSX.Element {
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const snackbarStore = useSnackbarStore();
  const dateFormatter = useDateFormatter();
  const [overlayName, setOverlayName] = useState<keyof typeof OVERLAYS>();
  const plusControl = usePlusFeature('sync', () => setOverlayName('consent'));

  const { status, isEnabled, isActive } = syncStore;
  const summary = syncStore.summary.value;
  const failedCount = summary?.failedItems.length ?? 0;
  const progress = status.kind === 'syncing' ? status.progress : undefined;
  const Overlay = overlayName && OVERLAYS[overlayName];
  const toggleProps = isEnabled
    ? {
        onPress: () =>
          snackbarStore.runOrReport(
            'Couldn’t save this setting.',
            syncStore.disable,
          ),
      }
    : plusControl;

  return (
    <>
      <ListGroup title="Sync">
        <View>
          <ListRow
            kind="switch"
            icon="cloud-sync-outline"
            title="Sync across devices"
            subtitle={describeSyncStatus(status, summary, dateFormatter)}
            isChecked={isEnabled}
            {...toggleProps}
          />
          {progress && (
            <View style={styles.progress}>
              <ProgressBar
                label="Files synced"
                fraction={progress.completedCount / progress.totalCount}
              />
            </View>
          )}
        </View>
        {status.kind === 'lapsed' && (
          <ListRow
            icon="star-outline"
            title="Renew to resume sync"
            {...plusControl}
          />
        )}
        {status.kind === 'spaceChanged' && (
          <ListRow
            icon="alert-outline"
            title="Choose how to continue"
            onPress={() => setOverlayName('spaceChanged')}
          />
        )}
        {RETRYABLE_STATUSES.includes(status.kind) && (
          <ListRow
            kind="action"
            icon="refresh"
            title="Retry now"
            onPress={() =>
              snackbarStore.runOrReport('Couldn’t start sync.', syncStore.retry)
            }
          />
        )}
        {isActive && failedCount > 0 && (
          <ListRow
            icon="cloud-alert-outline"
            title={`${formatCount(failedCount, 'item')} couldn’t sync`}
            subtitle="Kept on this device"
            onPress={() => setOverlayName('failedItems')}
          />
        )}
        {isActive && (
          <ListRow
            icon="devices"
            title="Link another device"
            onPress={() => navigation.navigate('LinkDevice')}
          />
        )}
        {summary?.hasSpace && (
          <ListRow
            kind="action"
            icon="cloud-remove-outline"
            title="Delete synced data"
            isDanger
            onPress={() => setOverlayName('deleteSyncedData')}
          />
        )}
      </ListGroup>
      {Overlay && <Overlay onClose={() => setOverlayName(undefined)} />}
    </>
  );
});

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
