import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { BackHandler, Platform } from 'react-native';
import { TextButton } from '../buttons/TextButton';
import { HeaderBar } from '../layout/HeaderBar';
import type { SelectionStore } from '../../stores/records/SelectionStore';

/** Replaces a screen's header while items are being selected. */
export const SelectionHeader = observer(function SelectionHeader({
  selection,
}: {
  selection: SelectionStore;
}): JSX.Element {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        selection.stop();
        return true;
      },
    );
    return () => subscription.remove();
  }, [selection]);

  const selectedCount = selection.selectedIds.length;
  return (
    <HeaderBar
      leading={<TextButton label="Cancel" onPress={selection.stop} />}
      title={
        selectedCount === 0
          ? 'Select items'
          : `${selectedCount.toLocaleString()} selected`
      }
      trailing={
        selection.isAllSelected ? (
          <TextButton label="None" onPress={selection.clear} />
        ) : (
          <TextButton label="All" onPress={selection.selectAll} />
        )
      }
    />
  );
});
