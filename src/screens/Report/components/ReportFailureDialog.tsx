import { observer } from 'mobx-react-lite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import { SIDE_TITLES } from '../../../utils/labels';
import type { ReportStore } from '../../../stores/report/ReportStore';
import type { JSX } from 'react';

export const ReportFailureDialog = observer(function ReportFailureDialog({
  store,
}: {
  store: ReportStore;
}): JSX.Element | null {
  const dateFormatter = useDateFormatter();
  const { onPress: shareReport } = usePlusFeature('report', store.share);
  if (!store.failure) {
    return null;
  }
  const { media } = store.failure;
  const message = media
    ? `The ${media.type} from ${dateFormatter.formatDateTime(media.capturedAt)} (${SIDE_TITLES[media.side]}) can’t be read. You can make the report without it.`
    : 'Your choices are kept. If it fails again, free some storage or choose fewer images.';

  function retryReport(): void {
    if (media) {
      store.selection.deselect(media.id);
    }
    store.dismissFailure();
    shareReport();
  }

  return (
    <ConfirmDialog
      title="Couldn’t create the PDF"
      message={message}
      confirmLabel={media ? 'Leave it out' : 'Try again'}
      onConfirm={retryReport}
      onCancel={store.dismissFailure}
    />
  );
});
