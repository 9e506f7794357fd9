/** Some messaging apps reject or freeze a video with one frame per photo. */
export const SLIDESHOW_FRAME_INTERVAL_MS = 250;

/** The moment of the narration at which the user stepped to a slide. */
export interface SlideCue {
  slideIndex: number;
  timestampMs: number;
}

/**
 * Returns the frames of a slideshow of `durationMs`, with strictly increasing
 * timestamps: one at each cue, repeated until the next. `cues` are in order,
 * and the first is at 0. A cue that is displayed for no time yields no frame.
 */
export function buildSlideshowFrames(
  cues: readonly SlideCue[],
  durationMs: number,
): SlideCue[] {
  const frames: SlideCue[] = [];
  for (const [cueIndex, { slideIndex, timestampMs }] of cues.entries()) {
    const nextCueMs = cues[cueIndex + 1]?.timestampMs ?? durationMs;
    const spanMs = Math.min(nextCueMs, durationMs) - timestampMs;
    const frameCount = Math.ceil(spanMs / SLIDESHOW_FRAME_INTERVAL_MS);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      const offsetMs = Math.round((frameIndex * spanMs) / frameCount);
      frames.push({ slideIndex, timestampMs: timestampMs + offsetMs });
    }
  }
  return frames;
}
