import { observer } from 'mobx-react-lite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import {
  useDateFormatter,
  usePreferenceStore,
  useSubscriptionStore,
} from '../../../hooks/storeHooks';
import { DELETED_RETENTION_DAYS } from '../../../types/limits';
import { isolateText } from '../../../utils/formatting';
import { describeDeletion } from '../describeDeletion';
import type { DeletionSummary } from '../../../types/summaries';
import type { JSX } from 'react';

interface DeleteNowDialogProps {
  deletions: DeletionSummary[];
  onConfirm: () => void;
  onCancel: () => void;
}

export const DeleteNowDialog = observer(function DeleteNowDialog({
  deletions,
  onConfirm,
  onCancel,
}: DeleteNowDialogProps): JSX.Element {
  const { syncEnabled } = usePreferenceStore().values;
  const isSyncPaused = !useSubscriptionStore().isAllowed('sync');
  const { title } = describeDeletion(deletions[0], useDateFormatter());
  const subject =
    deletions.length === 1
      ? `“${isolateText(title)}”`
      : 'Everything in Recently deleted';
  const syncSentence = syncEnabled
    ? ` Synced copies remain for up to ${DELETED_RETENTION_DAYS} days${isSyncPaused ? ' after sync resumes' : ''}.`
    : '';

  return (
    <ConfirmDialog
      title="Delete permanently?"
      message={`${subject} will be removed from this phone. You can’t undo this.${syncSentence}`}
      confirmLabel="Delete permanently"
      isDanger
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
});
