import { formatMinutesAndSeconds, isolateText } from '../../utils/formatting';

export type EndReason =
  | 'stop'
  | 'targetChange'
  | 'disconnect'
  | 'background'
  | 'leave'
  | 'lowStorage'
  | 'writeFailure';

export interface RecordingEnding {
  reason: EndReason;
  /** `null` when no frame was stored. */
  video: { durationMs: number; checkTitle: string } | null;
}

const CAUSES: Record<EndReason, string> = {
  stop: '',
  targetChange: 'A new video has started.',
  disconnect: 'Recording stopped when the otoscope disconnected.',
  background: 'Recording stopped when you left Otolog.',
  leave: 'Recording stopped when you left Live View.',
  lowStorage: 'Your phone has less than 200 MB free, so recording stopped.',
  writeFailure: 'Your phone couldn’t store more, so recording stopped.',
};

/** Whether the video ended without the user ending it in Live View. */
export function isInterruption({ reason }: RecordingEnding): boolean {
  return reason !== 'stop' && reason !== 'targetChange' && reason !== 'leave';
}

export function describeVideo({ video }: RecordingEnding): string {
  return video
    ? `Your ${formatMinutesAndSeconds(video.durationMs)} video was saved to ${isolateText(video.checkTitle)}.`
    : 'No video was saved.';
}

export function describeEnding(ending: RecordingEnding): string {
  return `${CAUSES[ending.reason]} ${describeVideo(ending)}`.trim();
}
