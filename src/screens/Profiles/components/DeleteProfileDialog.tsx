import { useState, type JSX } from 'react';
import { TextField } from '../../../components/inputs/TextField';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { isSameName } from '../../../stores/settings/ProfileRecordsStore';
import { DELETED_RETENTION_DAYS } from '../../../types/limits';
import { formatRecordCounts } from '../../../utils/formatRecordCounts';
import { isolateText } from '../../../utils/formatting';
import type { ProfileCounts } from '../../../types/summaries';

interface DeleteProfileDialogProps {
  name: string;
  counts: ProfileCounts | undefined;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteProfileDialog({
  name,
  counts,
  onConfirm,
  onCancel,
}: DeleteProfileDialogProps): JSX.Element {
  const [typedName, setTypedName] = useState('');
  const contents = counts ? formatRecordCounts(counts) : 'everything in it';
  const consequence = contents
    ? `This also deletes ${contents}.`
    : 'This profile has no Checks.';

  return (
    <ConfirmDialog
      title={`Delete ${isolateText(name)}?`}
      message={`${consequence} You can restore it from Recently deleted for ${DELETED_RETENTION_DAYS} days.`}
      confirmLabel="Delete profile"
      isDanger
      isConfirmDisabled={!isSameName(typedName, name)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={`Type “${isolateText(name)}” to confirm`}
        value={typedName}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedName}
      />
    </ConfirmDialog>
  );
}
