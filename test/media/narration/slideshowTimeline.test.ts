import fc from 'fast-check';
import {
  buildSlideshowFrames,
  SLIDESHOW_FRAME_INTERVAL_MS,
} from '../../../src/media/narration/slideshowTimeline';

/** Cue N steps to slide N. */
function buildCues(timestamps: number[]) {
  return timestamps.map((timestampMs, slideIndex) => ({
    slideIndex,
    timestampMs,
  }));
}

it('changes the slide at the exact time of its cue', () => {
  expect(buildSlideshowFrames(buildCues([0, 420]), 600)).toEqual([
    { slideIndex: 0, timestampMs: 0 },
    { slideIndex: 0, timestampMs: 210 },
    { slideIndex: 1, timestampMs: 420 },
  ]);
});

it('omits a slide that was skipped within one millisecond', () => {
  const frames = buildSlideshowFrames(buildCues([0, 200, 200]), 400);
  expect(frames.map((frame) => frame.slideIndex)).toEqual([0, 2]);
});

it('omits a cue after the end of the narration', () => {
  const frames = buildSlideshowFrames(buildCues([0, 250, 300]), 240);
  expect(frames).toEqual([{ slideIndex: 0, timestampMs: 0 }]);
});

it('covers any narration from 0 with gaps of at most one interval', () => {
  const timeMs = fc.integer({ min: 1, max: 300_000 });
  fc.assert(
    fc.property(fc.array(timeMs), timeMs, (stepTimes, durationMs) => {
      const cues = buildCues([0, ...stepTimes.sort((a, b) => a - b)]);
      const times = buildSlideshowFrames(cues, durationMs).map(
        (frame) => frame.timestampMs,
      );
      const gaps = times.map(
        (time, index) => (times[index + 1] ?? durationMs) - time,
      );
      expect(times[0]).toBe(0);
      expect(Math.min(...gaps)).toBeGreaterThan(0);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(
        SLIDESHOW_FRAME_INTERVAL_MS,
      );
    }),
    { seed: 1 },
  );
});
