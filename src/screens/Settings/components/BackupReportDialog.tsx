import { observer } from 'mobx-react-lite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useBackupStore } from '../../../hooks/storeHooks';
import type { JSX } from 'react';

/** Shows how the last backup or restore ended, above whichever screen is open. */
export const BackupReportDialog = observer(
  function BackupReportDialog(): JSX.Element | null {
    const { report, dismissReport } = useBackupStore();
    return (
      report && (
        <ConfirmDialog
          {...report}
          confirmLabel="OK"
          cancelLabel={null}
          onConfirm={dismissReport}
          onCancel={dismissReport}
        />
      )
    );
  },
);
