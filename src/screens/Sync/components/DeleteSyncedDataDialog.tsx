import { observer } from 'mobx-react-lite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useSnackbarStore, useSyncStore } from '../../../hooks/storeHooks';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { SyncRequest } from '../../../stores/sync/SyncRequest';
import { describeMissingFiles } from '../syncTexts';
import { RequestError } from './RequestError';
import type { JSX } from 'react';

export const DeleteSyncedDataDialog = observer(function DeleteSyncedDataDialog({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const syncStore = useSyncStore();
  const snackbarStore = useSnackbarStore();
  const request = useScreenStore(() => new SyncRequest());

  async function deleteSyncedData(): Promise<void> {
    if (await request.run(syncStore.deleteSyncedData)) {
      onClose();
      snackbarStore.showMessage('Synced data deleted. Sync is off.');
    }
  }

  return (
    <ConfirmDialog
      title="Delete synced data?"
      message={`This permanently deletes your records from Otolog’s server, unlinks your devices and turns sync off. Each device keeps what it already has.${describeMissingFiles(syncStore.summary.value)}`}
      confirmLabel={request.isRunning ? 'Deleting…' : 'Delete from server'}
      isDanger
      isConfirmDisabled={request.isRunning}
      onConfirm={deleteSyncedData}
      onCancel={onClose}
    >
      <RequestError request={request} />
    </ConfirmDialog>
  );
});
