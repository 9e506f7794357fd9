import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { MediaTile } from '../media/MediaTile';
import type { SelectionStore } from '../../stores/records/SelectionStore';
import type { MediaFilter, MediaSummary } from '../../types/summaries';
import type { JSX } from 'react';

interface SelectableMediaTileProps {
  media: MediaSummary;
  /** The list that the viewer swipes through. */
  filter: MediaFilter;
  selection: SelectionStore;
  showsSide?: boolean;
}

/** Opens the viewer; a long press starts selecting instead. */
export const SelectableMediaTile = observer(function SelectableMediaTile({
  media,
  filter,
  selection,
  showsSide,
}: SelectableMediaTileProps): JSX.Element {
  const navigation = useNavigation();
  const { isActive } = selection;
  return (
    <MediaTile
      media={media}
      showsSide={showsSide}
      isSelected={isActive ? selection.isSelected(media.id) : undefined}
      onPress={() =>
        isActive
          ? selection.toggle(media.id)
          : navigation.navigate('MediaViewer', { mediaId: media.id, filter })
      }
      onLongPress={() => selection.start(media.id)}
    />
  );
});
