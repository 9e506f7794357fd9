import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import type { JSX } from 'react';

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      title="Discard this narration?"
      message="It hasn’t been shared or exported, so it will be lost. Your photos and videos don’t change."
      confirmLabel="Discard narration"
      cancelLabel="Keep it"
      isDanger
      {...props}
    />
  );
}
