import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';
import { VoiceNoteList } from './VoiceNoteList';
import { VoiceRecordControl } from './VoiceRecordControl';
import type { JSX } from 'react';

const MAX_LIST_HEIGHT_FRACTION = 0.28;

interface VoiceNotePanelProps {
  mediaId: string;
  onClose: () => void;
}

/** Replaces the viewer's tools, so the picture stays visible while recording. */
export function VoiceNotePanel({
  mediaId,
  onClose,
}: VoiceNotePanelProps): JSX.Element {
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          Voice notes
        </AppText>
        <TextButton label="Done" onPress={onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.list}
      >
        <VoiceNoteList key={mediaId} owner={{ mediaId }} />
      </ScrollView>
      <VoiceRecordControl owner={{ mediaId }} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.sm,
  },
  list: { gap: space.sm },
});
