import { observer } from 'mobx-react-lite';
import { MoveSheet } from './MoveSheet';
import { SendSheet } from './SendSheet';
import type { MediaActionStore } from '../../stores/records/MediaActionStore';
import type { JSX } from 'react';

/** Shows the sheet of the action that `actions` has opened. */
export const MediaActionSheet = observer(function MediaActionSheet({
  actions,
}: {
  actions: MediaActionStore;
}): JSX.Element | null {
  const { request } = actions;
  if (!request) {
    return null;
  }
  return request.action === 'move' ? (
    <MoveSheet
      items={request.items}
      onMoved={actions.onComplete}
      onClose={actions.closeSheet}
    />
  ) : (
    <SendSheet request={request} actions={actions} />
  );
});
