import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { formatByteCount } from '../../../utils/formatting';
import type { SizeWarning } from '../../../stores/report/ReportStore';
import type { JSX } from 'react';

export function SizeWarningDialog({
  byteCount,
  resolve,
}: SizeWarning): JSX.Element {
  return (
    <ConfirmDialog
      title={`This PDF is ${formatByteCount(byteCount)}`}
      message="Some upload forms refuse a file this large. Fewer images make it smaller."
      confirmLabel="Share anyway"
      cancelLabel="Choose fewer images"
      onConfirm={() => resolve(true)}
      onCancel={() => resolve(false)}
    />
  );
}
