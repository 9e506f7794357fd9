import { observer } from 'mobx-react-lite';
import { useScreenStore } from '../../hooks/useScreenStore';
import { MediaActionStore } from '../../stores/records/MediaActionStore';
import { FooterAction } from '../buttons/FooterAction';
import { MediaActionSheet } from './MediaActionSheet';
import type { SelectionStore } from '../../stores/records/SelectionStore';
import type { JSX } from 'react';

const SHEET_ACTIONS = [
  { action: 'share', label: 'Share', icon: 'share-variant-outline' },
  { action: 'export', label: 'Export', icon: 'tray-arrow-down' },
  { action: 'move', label: 'Move', icon: 'folder-move-outline' },
] as const;

/** The footer of a screen while items are being selected. */
export const SelectionActions = observer(function SelectionActions({
  selection,
}: {
  selection: SelectionStore;
}): JSX.Element {
  const actions = useScreenStore(
    (stores) => new MediaActionStore(stores, selection.stop),
  );
  const { selectedIds } = selection;
  const isDisabled = selectedIds.length === 0;
  return (
    <>
      {SHEET_ACTIONS.map(({ action, label, icon }) => (
        <FooterAction
          key={action}
          label={label}
          icon={icon}
          isDisabled={isDisabled}
          onPress={() => actions.open(action, selectedIds)}
        />
      ))}
      <FooterAction
        label="Delete"
        icon="trash-can-outline"
        tone="danger"
        isDisabled={isDisabled}
        onPress={() => actions.deleteMedia(selectedIds)}
      />
      <MediaActionSheet actions={actions} />
    </>
  );
});
