import { MAX_VOICE_NOTE_DURATION_MS } from '../../types/limits';
import type { AudioEndReason } from './MicrophoneStore';

/** A shorter recording is a double tap, and may hold no audio sample. */
export const MIN_AUDIO_DURATION_MS = 500;

export const MAX_AUDIO_MINUTES = MAX_VOICE_NOTE_DURATION_MS / 60_000;

export const RECORDING_FAILURE_TEXT =
  'Couldn’t record. End any call, check your free storage and try again.';
export const TOO_SHORT_TEXT = 'That was too short to keep. Try again.';

/** Explains an ending that the user did not ask for. */
export const END_EXPLANATIONS: Record<AudioEndReason, string | null> = {
  stopped: null,
  limit: `Recording stopped at the ${MAX_AUDIO_MINUTES}-minute limit.`,
  interrupted: 'Recording was interrupted by a call or another app.',
  background: 'Recording stopped when you left Otolog.',
};
