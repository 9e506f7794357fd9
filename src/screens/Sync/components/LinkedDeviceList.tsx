import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { RequestError } from './RequestError';
import type { LinkDeviceStore } from '../../../stores/sync/LinkDeviceStore';
import type { LinkedToken } from '../../../sync/SyncApi';

function getDeviceName(token: LinkedToken): string {
  return token.isCurrent
    ? 'This device'
    : (token.deviceLabel ?? 'Another device');
}

export const LinkedDeviceList = observer(function LinkedDeviceList({
  store,
}: {
  store: LinkDeviceStore;
}): JSX.Element {
  const palette = usePalette();
  const dateFormatter = useDateFormatter();
  const [tokenToUnlink, setTokenToUnlink] = useState<LinkedToken>();
  const { tokens, listRequest, unlinkRequest } = store;

  function closeDialog(): void {
    setTokenToUnlink(undefined);
    unlinkRequest.setErrorMessage(undefined);
  }

  async function unlinkDevice(token: LinkedToken): Promise<void> {
    if (await store.unlink(token.id)) {
      closeDialog();
    }
  }

  return (
    <>
      <ListGroup
        title="Linked devices"
        footnote="iPhones and iPads on one iCloud account sync without a code, and appear as one device."
      >
        {tokens?.map((token) => (
          <ListRow
            key={token.id}
            icon="cellphone"
            title={getDeviceName(token)}
            subtitle={
              token.isCurrent
                ? undefined
                : `Last seen ${dateFormatter.formatDateTime(token.lastSeenAt)}`
            }
            trailing={
              !token.isCurrent && (
                <TextButton
                  label="Unlink"
                  tone="danger"
                  onPress={() => setTokenToUnlink(token)}
                />
              )
            }
          />
        ))}
        {!tokens && listRequest.errorMessage === undefined && (
          <ListRow
            icon="devices"
            title="Looking for devices…"
            trailing={
              <ActivityIndicator aria-hidden color={palette.textMuted} />
            }
          />
        )}
        {!tokens && listRequest.errorMessage !== undefined && (
          <ListRow
            kind="action"
            icon="refresh"
            title="Try again"
            subtitle={listRequest.errorMessage}
            onPress={store.loadTokens}
          />
        )}
      </ListGroup>
      {tokenToUnlink && (
        <ConfirmDialog
          title={`Unlink ${getDeviceName(tokenToUnlink)}?`}
          message="It stops syncing with your records. It keeps what it has already downloaded."
          confirmLabel={
            unlinkRequest.isRunning ? 'Unlinking…' : 'Unlink device'
          }
          isDanger
          isConfirmDisabled={unlinkRequest.isRunning}
          onConfirm={() => unlinkDevice(tokenToUnlink)}
          onCancel={closeDialog}
        >
          <RequestError request={unlinkRequest} />
        </ConfirmDialog>
      )}
    </>
  );
});
