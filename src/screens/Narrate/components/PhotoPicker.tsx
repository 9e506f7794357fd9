import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TileGrid } from '../../../components/layout/TileGrid';
import { MediaTile } from '../../../components/media/MediaTile';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, space } from '../../../theme/metrics';
import type { SlideshowStore } from '../../../stores/narration/SlideshowStore';
import type { JSX } from 'react';

export const PhotoPicker = observer(function PhotoPicker({
  slideshow: { photos, slides, togglePhoto },
}: {
  slideshow: SlideshowStore;
}): JSX.Element {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="subheading" maxFontSizeMultiplier={1.5}>
        Choose photos
      </AppText>
      <AppText variant="caption" tone="textMuted" style={styles.count}>
        {slides.length} of {photos.length} chosen, shown oldest first
      </AppText>
      <TileGrid>
        {photos.map((photo) => (
          <MediaTile
            key={photo.id}
            media={photo}
            showsSide
            isSelected={slides.includes(photo)}
            onPress={() => togglePhoto(photo)}
          />
        ))}
      </TileGrid>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: SCREEN_MARGIN,
  },
  count: { marginBottom: space.md },
});
