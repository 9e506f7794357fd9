import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { JSX } from 'react';

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): JSX.Element {
  return (
    <ConfirmDialog
      title="Discard this narration?"
      message="Otolog keeps no copy of it. Anything you already shared stays with its receiver, and your photos and videos don’t change."
      confirmLabel="Discard narration"
      cancelLabel="Keep it"
      isDanger
      {...props}
    />
  );
}
