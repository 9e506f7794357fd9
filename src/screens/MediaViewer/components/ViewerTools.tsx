import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '../../../components/buttons/ToolButton';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import { useSinglePress } from '../../../hooks/useSinglePress';
import { space } from '../../../theme/metrics';
import type { MediaActionStore } from '../../../stores/records/MediaActionStore';
import type { MediaViewerStore } from '../../../stores/records/MediaViewerStore';
import type { MediaSummary } from '../../../types/summaries';
import type { JSX } from 'react';

export interface ViewerControlProps {
  store: MediaViewerStore;
  media: MediaSummary;
  actions: MediaActionStore;
}

export const ViewerTools = observer(function ViewerTools({
  store,
  media: { id: mediaId, type, filePath, hasVoiceNotes },
  actions,
  onOpenVoiceNotes,
}: ViewerControlProps & { onOpenVoiceNotes: () => void }): JSX.Element {
  const navigation = useNavigation();
  const isFileMissing = filePath === null;
  const annotateProps = usePlusFeature('annotation', () =>
    navigation.navigate('Annotate', { mediaId }),
  );
  const voiceNoteProps = usePlusFeature('voiceNote', onOpenVoiceNotes);
  const narrateProps = usePlusFeature('narration', () =>
    navigation.navigate('Narrate', { mediaId }),
  );
  const deleteProps = useSinglePress(() => actions.deleteMedia([mediaId]));
  return (
    <View style={styles.tools}>
      <ToolButton
        label="Share"
        icon="share-variant-outline"
        isDisabled={isFileMissing}
        onPress={() => actions.open('share', [mediaId])}
      />
      {type === 'video' ? (
        <ToolButton
          label="Save frame"
          icon="camera-plus-outline"
          isDisabled={isFileMissing || store.playback?.hasFailed}
          onPress={store.saveFrame}
        />
      ) : (
        <ToolButton
          label="Annotate"
          icon="draw"
          isDisabled={isFileMissing}
          {...annotateProps}
        />
      )}
      <ToolButton
        label="Voice note"
        icon={hasVoiceNotes ? 'microphone-message' : 'microphone-outline'}
        // Existing notes stay playable in every tier.
        {...(hasVoiceNotes ? { onPress: onOpenVoiceNotes } : voiceNoteProps)}
      />
      <ToolButton
        label="Narrate"
        icon="account-voice"
        isDisabled={isFileMissing}
        {...narrateProps}
      />
      <ToolButton label="Delete" icon="trash-can-outline" {...deleteProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingTop: space.sm,
  },
});
