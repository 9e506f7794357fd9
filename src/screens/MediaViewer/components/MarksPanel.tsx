import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PinLegend } from '../../../components/annotations/PinLegend';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAnnotations } from '../../../hooks/useAnnotations';
import { buildLegend } from '../../../media/annotations/legend';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { formatCount } from '../../../utils/formatting';
import type { MediaViewerStore } from '../../../stores/records/MediaViewerStore';
import type { JSX } from 'react';

/** An annotated photo's pin notes, and the control that hides its marks. */
export const MarksPanel = observer(function MarksPanel({
  store: { showsMarks, toggleMarks },
  mediaId,
}: {
  store: MediaViewerStore;
  mediaId: string;
}): JSX.Element {
  const annotations = useAnnotations(mediaId);
  const legend = buildLegend(annotations);
  return (
    <View style={styles.panel}>
      {legend.length > 0 ? (
        <ScrollView style={styles.legend}>
          <PinLegend entries={legend} />
        </ScrollView>
      ) : (
        <AppText tone="textMuted" style={styles.count}>
          {annotations.length > 0 && formatCount(annotations.length, 'mark')}
        </AppText>
      )}
      <IconButton
        label={showsMarks ? 'Hide marks' : 'Show marks'}
        icon={showsMarks ? 'eye-outline' : 'eye-off-outline'}
        onPress={toggleMarks}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: overlayColors.control,
  },
  legend: { maxHeight: 116 },
  count: { flex: 1, paddingHorizontal: space.lg },
});
