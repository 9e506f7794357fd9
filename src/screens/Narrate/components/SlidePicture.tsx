import { useState, type JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { StoredAnnotationOverlay } from '../../../components/annotations/StoredAnnotationOverlay';
import { MirroredLabel } from '../../../components/media/MirroredLabel';
import { useMediaUri } from '../../../hooks/storeHooks';
import { space } from '../../../theme/metrics';
import { SIDE_TITLES } from '../../../utils/labels';
import { scaleToFit } from '../../../utils/scaleToFit';
import type { MediaSummary } from '../../../types/summaries';

/** The whole photo with its annotations, as the exported slide shows it. */
export function SlidePicture({ photo }: { photo: MediaSummary }): JSX.Element {
  const uri = useMediaUri(photo.filePath) ?? undefined;
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const size = scaleToFit(photo, containerSize);
  return (
    <View
      accessible
      role="img"
      aria-label={`Photo, ${SIDE_TITLES[photo.side]}`}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      style={styles.container}
    >
      {size.width > 0 && (
        <View style={[styles.floating, size]}>
          <Image aria-hidden source={{ uri }} fadeDuration={0} style={size} />
          <StoredAnnotationOverlay
            key={photo.id}
            mediaId={photo.id}
            size={size}
          />
        </View>
      )}
      {photo.isMirrored && (
        <View style={[styles.floating, styles.label]}>
          <MirroredLabel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  floating: { position: 'absolute' },
  label: { top: space.sm },
});
