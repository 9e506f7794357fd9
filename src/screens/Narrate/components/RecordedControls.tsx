import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { END_EXPLANATIONS } from '../../../stores/voice/audioEndings';
import { formatMinutesAndSeconds } from '../../../utils/formatting';
import { RecordAgainButton } from './RecordAgainButton';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';
import type { JSX } from 'react';

/** Shown after an interruption, and after a failed or cancelled export. */
export const RecordedControls = observer(function RecordedControls({
  store,
}: {
  store: NarrationStore;
}): JSX.Element {
  const { endReason = 'stopped', durationMs = 0 } = store.narration ?? {};
  const message = [
    END_EXPLANATIONS[endReason],
    `Your narration (${formatMinutesAndSeconds(durationMs)}) is kept.`,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <AppText
        aria-live="polite"
        tone="textMuted"
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {message}
      </AppText>
      <RecordAgainButton store={store} />
      <ActionButton
        label="Create video"
        icon="movie-outline"
        isBusy={store.isCreatingVideo}
        onPress={store.createVideo}
      />
    </>
  );
});
