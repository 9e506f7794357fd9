import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { VoiceNoteList } from '../../../components/voice/VoiceNoteList';
import { VoiceRecordControl } from '../../../components/voice/VoiceRecordControl';
import { useStopAudioOnLeave } from '../../../hooks/useStopAudioOnLeave';
import { space } from '../../../theme/metrics';
import { SIDE_SEGMENTS } from '../../../utils/labels';
import { CheckHeading } from './CheckHeading';
import { CheckMediaGrid } from './CheckMediaGrid';
import { CheckTextField } from './CheckTextField';
import { SaveFailureNotice } from './SaveFailureNotice';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { Check } from '../../../types/records';
import type { JSX } from 'react';

export const CheckContent = observer(function CheckContent({
  store,
  check,
}: {
  store: CheckDetailStore;
  check: Check;
}): JSX.Element {
  const { side, mediaCounts, texts } = store;
  useStopAudioOnLeave(check.id);
  if (side === undefined) {
    return <QueryFallback query={mediaCounts} subject="this Check" />;
  }
  return (
    <View style={styles.content}>
      <CheckHeading store={store} check={check} />
      <SegmentedControl
        label="Side"
        segments={SIDE_SEGMENTS.map((segment) => ({
          ...segment,
          count: mediaCounts.value?.[segment.value],
        }))}
        selectedValue={side}
        onSelect={store.selectSide}
      />
      <CheckMediaGrid store={store} side={side} />
      <SaveFailureNotice texts={texts} />
      <CheckTextField
        texts={texts}
        field="details"
        label="Details"
        placeholder="How does it feel, and since when?"
      />
      <CheckTextField
        texts={texts}
        field="notes"
        label="Notes"
        placeholder="Add a note"
      />
      <VoiceNoteList key={check.id} owner={{ checkId: check.id }} />
      <VoiceRecordControl owner={{ checkId: check.id }} />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.md },
});
