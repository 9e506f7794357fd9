import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { TextField } from '../../../components/inputs/TextField';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useSyncStore } from '../../../hooks/storeHooks';
import { describeMissingFiles } from '../syncTexts';
import type { LinkDeviceStore } from '../../../stores/sync/LinkDeviceStore';

export const EnterCodePanel = observer(function EnterCodePanel({
  store,
}: {
  store: LinkDeviceStore;
}): JSX.Element {
  const summary = useSyncStore().summary.value;
  const [isConfirming, setIsConfirming] = useState(false);

  function submitCode(): void {
    if (store.validateEnteredCode()) {
      Keyboard.dismiss();
      setIsConfirming(true);
    }
  }

  function redeemCode(): void {
    setIsConfirming(false);
    void store.redeemEnteredCode();
  }

  return (
    <>
      <TextField
        label="Code from the other device"
        placeholder="ABCD-2345"
        value={store.enteredCode}
        errorMessage={store.joinRequest.errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={store.setEnteredCode}
        onSubmitEditing={submitCode}
      />
      <ActionButton
        label="Link this device"
        icon="link-variant"
        isBusy={store.joinRequest.isRunning}
        onPress={submitCode}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Link and combine records?"
          message={`Everything on this device is added to the other device’s records, and both can see and change all of them. This device’s earlier copy on the server is deleted unless another device uses it.${describeMissingFiles(summary)}`}
          confirmLabel="Link and combine"
          onConfirm={redeemCode}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});
