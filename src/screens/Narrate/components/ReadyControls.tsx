import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { MicrophoneNotice } from '../../../components/voice/MicrophoneNotice';
import { useMicrophoneStore } from '../../../hooks/storeHooks';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import { MAX_AUDIO_MINUTES } from '../../../stores/voice/audioEndings';
import { formatMinutesAndSeconds } from '../../../utils/formatting';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';
import type { JSX } from 'react';

function getInstructions({ media, canRecord }: NarrationStore): string {
  if (media.type === 'video') {
    const duration = formatMinutesAndSeconds(media.durationMs ?? 0);
    return `Speak while the video plays (${duration}). If you finish early, the narrated copy ends there.`;
  }
  return canRecord
    ? `Speak while you step through the photos, for up to ${MAX_AUDIO_MINUTES} minutes. Their marks are included.`
    : 'Choose at least one photo to narrate.';
}

export const ReadyControls = observer(function ReadyControls({
  store,
}: {
  store: NarrationStore;
}): JSX.Element {
  const { status, isRefused } = useMicrophoneStore();
  const plusProps = usePlusFeature('narration', store.record, {
    resumesAfterUpgrade: false,
  });
  return (
    <>
      {isRefused ? (
        <MicrophoneNotice />
      ) : (
        <AppText tone="textMuted" isCentered maxFontSizeMultiplier={1.5}>
          {getInstructions(store)}
        </AppText>
      )}
      <ActionButton
        label="Start narrating"
        icon={isRefused ? 'microphone-off' : 'microphone-outline'}
        isBusy={status !== 'idle'}
        isDisabled={isRefused || !store.canRecord}
        {...plusProps}
      />
    </>
  );
});
