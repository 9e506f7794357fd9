import { observer } from 'mobx-react-lite';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { StatusPanel } from '../../../components/status/StatusPanel';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { JSX } from 'react';

/** Shown when the open Check is deleted elsewhere, as on another device. */
export const DeletedCheckPanel = observer(function DeletedCheckPanel({
  store,
}: {
  store: CheckDetailStore;
}): JSX.Element {
  return (
    <StatusPanel
      icon="trash-can-outline"
      tone="warning"
      title="This Check was deleted"
      message={
        store.texts.hasUnsavedText
          ? 'Restore it to keep what you were typing.'
          : 'It may have been deleted on another device.'
      }
      fillsSpace
    >
      <ActionButton
        label="Restore Check"
        icon="restore"
        onPress={store.restoreCheck}
      />
    </StatusPanel>
  );
});
