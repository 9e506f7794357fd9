import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { useOpenLiveView } from '../../../hooks/useOpenLiveView';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';
import type { LibraryStore } from '../../../stores/records/LibraryStore';
import type { JSX } from 'react';

export const EmptyLibrary = observer(function EmptyLibrary({
  store,
}: {
  store: LibraryStore;
}): JSX.Element {
  const openLiveView = useOpenLiveView();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {store.isFiltered ? (
        <StatusPanel
          icon="filter-outline"
          title="Nothing matches"
          message="No photo or video fits all of these filters."
          fillsSpace
        >
          <ActionButton label="Clear filters" onPress={store.clearFilter} />
        </StatusPanel>
      ) : (
        <StatusPanel
          icon="image-multiple-outline"
          title="No photos or videos yet"
          message="Everything you capture or import is kept here, on this phone."
          fillsSpace
        >
          <ActionButton
            label="Open Live View"
            icon="camera-iris"
            onPress={() => openLiveView()}
          />
        </StatusPanel>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.xxl,
  },
});
