import { observer } from 'mobx-react-lite';
import { TextButton } from '../../../components/buttons/TextButton';
import { TileGrid } from '../../../components/layout/TileGrid';
import { PendingRecordingTile } from '../../../components/media/PendingRecordingTile';
import { SelectableMediaTile } from '../../../components/mediaActions/SelectableMediaTile';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { useOpenLiveView } from '../../../hooks/useOpenLiveView';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { ImportStore } from '../../../stores/records/ImportStore';
import { AddTile } from './AddTile';
import { ImportFailureDialog } from './ImportFailureDialog';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { Side } from '../../../types/records';
import type { JSX } from 'react';

export const CheckMediaGrid = observer(function CheckMediaGrid({
  store: { checkId, media, filter, selection },
  side,
}: {
  store: CheckDetailStore;
  side: Side;
}): JSX.Element {
  const importStore = useScreenStore((stores) => new ImportStore(stores));
  const recordings = useScreenStore(({ recordingQueueStore }) =>
    recordingQueueStore.createCheckQuery(checkId),
  );
  const openLiveView = useOpenLiveView();

  if (!media.items && media.hasFailed) {
    return <QueryFallback query={media} subject="the photos and videos" />;
  }
  return (
    <>
      <TileGrid>
        {recordings.value
          ?.filter((recording) => recording.side === side)
          .map((recording) => (
            <PendingRecordingTile
              key={recording.mediaId}
              recording={recording}
            />
          ))}
        {media.items?.map((item) => (
          <SelectableMediaTile
            key={item.id}
            media={item}
            filter={filter}
            selection={selection}
          />
        ))}
        <AddTile
          label="Live View"
          icon="camera-iris"
          isDisabled={selection.isActive}
          onPress={() => openLiveView({ checkId, side })}
        />
        <AddTile
          label="Import"
          icon="image-plus-outline"
          isDisabled={selection.isActive}
          onPress={() => importStore.pickAndImport({ checkId, side })}
        />
      </TileGrid>
      {media.hasMore && (
        <TextButton label="Show earlier items" onPress={media.loadNextPage} />
      )}
      {importStore.failedResult && (
        <ImportFailureDialog
          result={importStore.failedResult}
          onClose={importStore.dismissFailures}
        />
      )}
    </>
  );
});
