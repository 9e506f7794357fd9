import { ActionButton } from '../../../components/buttons/ActionButton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useSnackbarStore, useSyncStore } from '../../../hooks/storeHooks';
import type { JSX } from 'react';

export function SyncConsentSheet({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const syncStore = useSyncStore();
  const snackbarStore = useSnackbarStore();

  function enableSync(): void {
    onClose();
    void snackbarStore.runOrReport('Couldn’t turn on sync.', syncStore.enable);
  }

  return (
    <BottomSheet
      title="Turn on sync?"
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Turn on sync" onPress={enableSync} />
          <ActionButton label="Not now" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <ListGroup footnote="Sync uses Wi-Fi or mobile data while Otolog is open.">
        <ListRow
          icon="cloud-upload-outline"
          title="Stored on Otolog’s server"
          subtitle="Your profiles, Checks, notes, photos, videos and voice notes are copied there."
        />
        <ListRow
          icon="shield-lock-outline"
          title="No account to create"
          subtitle="Your device’s cloud account identifies you. You can link other devices with a code."
        />
        <ListRow
          icon="cloud-remove-outline"
          title="Yours to remove"
          subtitle="You can turn sync off or delete the synced data at any time."
        />
      </ListGroup>
    </BottomSheet>
  );
}
