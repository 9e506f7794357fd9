import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { VideoPicture } from '../../../components/video/VideoPicture';
import { SlideshowStore } from '../../../stores/narration/SlideshowStore';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { PhotoPicker } from './PhotoPicker';
import { SlidePicture } from './SlidePicture';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';
import type { JSX } from 'react';

export const NarrationPicture = observer(function NarrationPicture({
  store: { phase, preview, picture: sourcePicture },
}: {
  store: NarrationStore;
}): JSX.Element {
  const picture = preview ?? sourcePicture;
  if (picture instanceof SlideshowStore) {
    return phase === 'ready' ? (
      <PhotoPicker slideshow={picture} />
    ) : (
      <SlidePicture photo={picture.currentSlide} />
    );
  }
  if (picture.hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <StatusPanel
          icon="alert-outline"
          tone="warning"
          title="Couldn’t play this video"
          message="Go back and open it again."
          fillsSpace
        />
      </ScrollView>
    );
  }
  return (
    <VideoPicture
      key={picture.videoPath}
      playback={picture}
      isMuted={picture !== preview}
    />
  );
});

const styles = StyleSheet.create({
  failure: { flexGrow: 1, padding: SCREEN_MARGIN },
});
