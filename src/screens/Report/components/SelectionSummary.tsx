import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/buttons/TextButton';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { MAX_REPORT_IMAGE_COUNT } from '../../../reports/reportContent';
import { space } from '../../../theme/metrics';
import { formatCount, isolateText } from '../../../utils/formatting';
import type { ReportSource } from '../../../stores/report/readReportSource';
import type { ReportSelectionStore } from '../../../stores/report/ReportSelectionStore';
import type { JSX } from 'react';

function describeLimits(selection: ReportSelectionStore): string {
  const { media, availableIds, request } = selection;
  const pendingCount = media.length - availableIds.length;
  if (media.length === 0) {
    return request
      ? 'No photos or videos. The report will have text only.'
      : 'No photos, videos or text to put in a report.';
  }
  return [
    `Up to ${MAX_REPORT_IMAGE_COUNT} images.`,
    availableIds.length > MAX_REPORT_IMAGE_COUNT &&
      'The newest are chosen first.',
    media.some(({ type }) => type === 'video') && 'A video adds a still.',
    pendingCount > 0 &&
      `${formatCount(pendingCount, 'item')} can’t be added until downloaded.`,
    !request && 'Choose at least one.',
  ]
    .filter(Boolean)
    .join(' ');
}

export const SelectionSummary = observer(function SelectionSummary({
  selection,
  source: { profileName, checks },
}: {
  selection: ReportSelectionStore;
  source: ReportSource;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { media, selectedIds, availableIds, isFull } = selection;
  const title = [
    isolateText(profileName),
    selection.scope === 'check'
      ? dateFormatter.formatDate(checks[0].check.checkedAt)
      : formatCount(checks.length, 'Check'),
    media.length > 0 && `${selectedIds.size} of ${media.length} chosen`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <GroupLabel text={title} />
        <AppText variant="caption" tone="textMuted">
          {describeLimits(selection)}
        </AppText>
      </View>
      {availableIds.length > 0 && (
        <TextButton
          label={isFull ? 'None' : 'All'}
          onPress={isFull ? selection.selectNone : selection.selectAll}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    marginRight: -space.xs,
  },
  texts: { flex: 1 },
});
