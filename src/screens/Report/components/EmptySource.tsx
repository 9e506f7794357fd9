import { observer } from 'mobx-react-lite';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { StatusPanel } from '../../../components/status/StatusPanel';
import {
  MAX_RANGE_CHECK_COUNT,
  MAX_RANGE_MEDIA_COUNT,
} from '../../../stores/report/readReportSource';
import { formatCount } from '../../../utils/formatting';
import type { ReportSelectionStore } from '../../../stores/report/ReportSelectionStore';
import type { JSX } from 'react';

/** Says why there is no Check to report on. */
export const EmptySource = observer(function EmptySource({
  selection: { source },
}: {
  selection: ReportSelectionStore;
}): JSX.Element {
  if (source.value === undefined) {
    return <QueryFallback query={source} subject="your Checks" />;
  }
  if (source.value === null) {
    return (
      <StatusPanel
        icon="delete-outline"
        title="This Check was deleted"
        message="You can restore it from Recently deleted in Settings."
      />
    );
  }
  return source.value.isTooLarge ? (
    <StatusPanel
      icon="calendar-alert-outline"
      tone="warning"
      title="Too much for one report"
      message={`Choose a shorter range, with up to ${formatCount(MAX_RANGE_CHECK_COUNT, 'Check')} and ${formatCount(MAX_RANGE_MEDIA_COUNT, 'item')}.`}
    />
  ) : (
    <StatusPanel
      icon="calendar-blank-outline"
      title="No Checks in these dates"
      message="Choose a longer range or other dates."
    />
  );
});
