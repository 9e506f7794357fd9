import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useSnackbarStore, useSyncStore } from '../../../hooks/storeHooks';
import type { JSX } from 'react';

export function SpaceChangedSheet({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const syncStore = useSyncStore();
  const snackbarStore = useSnackbarStore();

  function applyChoice(operation: () => Promise<void>): void {
    onClose();
    snackbarStore.dismiss();
    void snackbarStore.runOrReport('Couldn’t save your choice.', operation);
  }

  return (
    <BottomSheet
      title="Upload this device’s records?"
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label="Upload and keep syncing"
            onPress={() => applyChoice(syncStore.adoptCurrentSpace)}
          />
          <ActionButton
            label="Turn off sync"
            variant="secondary"
            onPress={() => applyChoice(syncStore.disable)}
          />
        </>
      }
    >
      <AppText tone="textMuted">
        This device no longer reaches the data it synced with. It may be on
        another cloud account, it may have been unlinked, or the synced data was
        deleted.
      </AppText>
      <AppText tone="textMuted">
        Everything on this device is safe. If you upload, your records are
        shared with every device on the cloud account that is signed in now.
      </AppText>
    </BottomSheet>
  );
}
