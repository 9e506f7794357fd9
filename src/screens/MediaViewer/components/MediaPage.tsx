import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaLayers } from '../../../components/media/MediaLayers';
import { MirroredLabel } from '../../../components/media/MirroredLabel';
import { ZoomContainer } from '../../../components/zoom/ZoomContainer';
import { space } from '../../../theme/metrics';
import { MEDIA_TYPE_NAMES, SIDE_TITLES } from '../../../utils/labels';
import { UnavailableMedia } from './UnavailableMedia';
import type { ScreenReaderAction } from '../../../components/screenReaderActions';
import type { Zoom } from '../../../media/transform/zoom';
import type { PlaybackStore } from '../../../stores/records/PlaybackStore';
import type { MediaSummary } from '../../../types/summaries';
import type { SharedValue } from 'react-native-reanimated';

interface MediaPageProps {
  media: MediaSummary;
  zoom?: SharedValue<Zoom>;
  /** Without it a video shows its thumbnail. */
  playback?: PlaybackStore;
  showsMarks: boolean;
  extraActions: ScreenReaderAction[];
}

export const MediaPage = observer(function MediaPage({
  media,
  playback,
  showsMarks,
  ...zoomProps
}: MediaPageProps): JSX.Element {
  const isPhoto = media.type === 'photo';
  const [hasStillFailed, setHasStillFailed] = useState(false);

  if (media.filePath === null) {
    return <UnavailableMedia type={media.type} reason="downloading" />;
  }
  if (isPhoto ? hasStillFailed : playback?.hasFailed) {
    return <UnavailableMedia type={media.type} reason="unreadable" />;
  }
  return (
    <>
      <ZoomContainer
        label={`${MEDIA_TYPE_NAMES[media.type]}, ${SIDE_TITLES[media.side]}`}
        sourceSize={media}
        {...zoomProps}
      >
        {(size) => (
          <MediaLayers
            media={media}
            size={size}
            playback={playback}
            showsMarks={showsMarks}
            onStillError={() => setHasStillFailed(true)}
          />
        )}
      </ZoomContainer>
      {media.isMirrored && (
        <View style={styles.label}>
          <MirroredLabel />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
