import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaLayers } from '../../../components/media/MediaLayers';
import { MirroredLabel } from '../../../components/media/MirroredLabel';
import { ZoomContainer } from '../../../components/zoom/ZoomContainer';
import { space } from '../../../theme/metrics';
import { PaneControls } from './PaneControls';
import { PaneNotice } from './PaneNotice';
import type { Zoom } from '../../../media/transform/zoom';
import type { ComparePaneStore } from '../../../stores/compare/ComparePaneStore';
import type { Size } from '../../../types/geometry';
import type { MediaSummary } from '../../../types/summaries';
import type { SharedValue } from 'react-native-reanimated';

interface PanePictureProps {
  name: string;
  pane: ComparePaneStore;
  media: MediaSummary;
  zoom: SharedValue<Zoom>;
  showsMarks: boolean;
}

export const PanePicture = observer(function PanePicture({
  name,
  pane,
  media,
  zoom,
  showsMarks,
}: PanePictureProps): JSX.Element {
  const { playback, quarterTurns } = pane;
  const [hasStillFailed, setHasStillFailed] = useState(false);
  const subject = `${name} ${media.type}`;

  if (media.filePath === null) {
    const text = `Downloading this ${media.type}`;
    return <PaneNotice icon="cloud-download-outline" text={text} />;
  }
  if (playback?.hasFailed ?? hasStillFailed) {
    const text = `Can’t open this ${media.type}. Choose another.`;
    return <PaneNotice icon="image-broken-variant" text={text} />;
  }

  const rotateSize = ({ width, height }: Size): Size =>
    quarterTurns % 2 === 0
      ? { width, height }
      : { width: height, height: width };
  const rotated = rotateSize(media);
  const rotation = { transform: [{ rotate: `${quarterTurns * 90}deg` }] };
  const renderContent = (size: Size): JSX.Element => (
    <View style={styles.center}>
      <View style={[styles.content, size, rotation]}>
        <MediaLayers
          media={media}
          size={size}
          playback={playback}
          showsMarks={showsMarks}
          onStillError={() => setHasStillFailed(true)}
        />
      </View>
    </View>
  );

  return (
    <>
      <ZoomContainer label={subject} sourceSize={rotated} zoom={zoom}>
        {(size) => renderContent(rotateSize(size))}
      </ZoomContainer>
      {media.isMirrored && (
        <View style={styles.mirroredLabel}>
          <MirroredLabel />
        </View>
      )}
      <PaneControls pane={pane} subject={subject.toLowerCase()} />
    </>
  );
});

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
  mirroredLabel: { position: 'absolute', top: space.sm, left: space.sm },
});
