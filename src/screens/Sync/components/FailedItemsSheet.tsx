import { observer } from 'mobx-react-lite';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  useDateFormatter,
  useSnackbarStore,
  useSyncStore,
} from '../../../hooks/storeHooks';
import { formatCount } from '../../../utils/formatting';
import type { IconName } from '../../../components/AppIcon';
import type {
  FailedItem,
  SyncErrorCode,
} from '../../../database/sync/TransferRepository';
import type { JSX } from 'react';

const MAX_LISTED_COUNT = 50;

const LABELS_BY_KIND: Record<
  FailedItem['kind'],
  { name: string; icon: IconName }
> = {
  profile: { name: 'Profile', icon: 'account-outline' },
  check: { name: 'Check', icon: 'clipboard-text-outline' },
  photo: { name: 'Photo', icon: 'image-outline' },
  video: { name: 'Video', icon: 'video-outline' },
  annotation: { name: 'Mark', icon: 'draw' },
  voiceNote: { name: 'Voice note', icon: 'microphone-outline' },
};

const REASON_BY_CODE: Record<SyncErrorCode, string> = {
  invalidRecord: 'The server didn’t accept it',
  unreadableFile: 'Its file can’t be read',
  fileTooLarge: 'Its file is too large to sync',
};

export const FailedItemsSheet = observer(function FailedItemsSheet({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const syncStore = useSyncStore();
  const snackbarStore = useSnackbarStore();
  const dateFormatter = useDateFormatter();
  const items = syncStore.summary.value?.failedItems ?? [];
  const unlistedCount = items.length - MAX_LISTED_COUNT;

  function retrySync(): void {
    onClose();
    void snackbarStore.runOrReport('Couldn’t start sync.', syncStore.retry);
  }

  return (
    <BottomSheet
      title="Couldn’t sync"
      onClose={onClose}
      footer={<ActionButton label="Retry" icon="refresh" onPress={retrySync} />}
    >
      <ListGroup footnote="These stay on this device. Everything else keeps syncing.">
        {items
          .slice(0, MAX_LISTED_COUNT)
          .map(({ id, kind, errorCode, timestamp }) => (
            <ListRow
              key={id}
              icon={LABELS_BY_KIND[kind].icon}
              title={`${LABELS_BY_KIND[kind].name} · ${dateFormatter.formatDateTime(timestamp)}`}
              subtitle={REASON_BY_CODE[errorCode]}
            />
          ))}
        {unlistedCount > 0 && (
          <ListRow title={`And ${formatCount(unlistedCount, 'more item')}`} />
        )}
      </ListGroup>
    </BottomSheet>
  );
});
