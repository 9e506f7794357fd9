import { observer } from 'mobx-react-lite';
import { TextButton } from '../../components/buttons/TextButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SelectionActions } from '../../components/mediaActions/SelectionActions';
import { SelectionHeader } from '../../components/mediaActions/SelectionHeader';
import { useScreenStore } from '../../hooks/useScreenStore';
import { LibraryStore } from '../../stores/records/LibraryStore';
import { LibraryFilters } from './components/LibraryFilters';
import { LibraryGrid } from './components/LibraryGrid';
import type { JSX } from 'react';

export const LibraryScreen = observer(function LibraryScreen(): JSX.Element {
  const store = useScreenStore((stores) => new LibraryStore(stores));
  const { selection } = store;
  const selectButton = (
    <TextButton
      label="Select"
      isDisabled={!store.media.items?.length}
      onPress={() => selection.start()}
    />
  );
  return (
    <ScreenLayout
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <HeaderBar title="Library" trailing={selectButton} />
        )
      }
      footer={selection.isActive && <SelectionActions selection={selection} />}
      footerVariant="bar"
      isScrollable={false}
    >
      <LibraryFilters store={store} />
      <LibraryGrid store={store} />
    </ScreenLayout>
  );
});
