import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { ToolButton } from '../../../components/buttons/ToolButton';
import { Card } from '../../../components/layout/Card';
import { RecordingMeter } from '../../../components/voice/RecordingMeter';
import { useMicrophoneStore } from '../../../hooks/storeHooks';
import { useStopAudioOnLeave } from '../../../hooks/useStopAudioOnLeave';
import { SlideshowStore } from '../../../stores/narration/SlideshowStore';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme/metrics';
import { MAX_VOICE_NOTE_DURATION_MS } from '../../../types/limits';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';
import type { JSX } from 'react';

const SlideStepper = observer(function SlideStepper({
  slideshow: { slides, slideIndex, isLastSlide, step },
}: {
  slideshow: SlideshowStore;
}): JSX.Element {
  return (
    <View style={styles.stepper}>
      <ToolButton
        label="Previous"
        icon="chevron-left"
        isDisabled={slideIndex === 0}
        onPress={() => step(-1)}
      />
      <AppText
        variant="label"
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.position}
      >
        Photo {slideIndex + 1} of {slides.length}
      </AppText>
      <ToolButton
        label="Next"
        icon="chevron-right"
        isDisabled={isLastSlide}
        onPress={() => step(1)}
      />
    </View>
  );
});

export const SpeakingControls = observer(function SpeakingControls({
  store: { picture, media },
}: {
  store: NarrationStore;
}): JSX.Element {
  const { status, stop } = useMicrophoneStore();
  const limitMs = Math.min(
    media.durationMs ?? Infinity,
    MAX_VOICE_NOTE_DURATION_MS,
  );

  useStopAudioOnLeave(media.id);

  return (
    <>
      {picture instanceof SlideshowStore && picture.slides.length > 1 && (
        <SlideStepper slideshow={picture} />
      )}
      <Card style={styles.card}>
        <RecordingMeter limitMs={limitMs} />
      </Card>
      <ActionButton
        label="Finish"
        icon="stop"
        isBusy={status === 'stopping'}
        onPress={stop}
      />
    </>
  );
});

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', justifyContent: 'space-between' },
  position: { marginTop: space.md },
  card: { padding: space.md },
});
