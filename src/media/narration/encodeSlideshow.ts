import { throwIfCancelled } from '../../utils/cancellation';
import { decodeImage } from '../images/skiaImages';
import { encodeVideo } from '../recording/encodeVideo';
import { renderSlide, SLIDE_SIZE, type Slide } from './renderSlide';
import { buildSlideshowFrames, type SlideCue } from './slideshowTimeline';
import type { Services } from '../../services/Services';
import type { TaskOptions } from '../../types/tasks';
import type { SkImage } from '@shopify/react-native-skia';

export interface Slideshow {
  slides: readonly Slide[];
  cues: readonly SlideCue[];
}

export type SlideshowServices = Pick<
  Services,
  'fileStorage' | 'systemFonts' | 'videoCodec'
>;

/** Writes an MP4 without audio. It holds one decoded slide at a time. */
export async function encodeSlideshow(
  { fileStorage, systemFonts, videoCodec }: SlideshowServices,
  { slides, cues }: Slideshow,
  { durationMs, outputPath }: { durationMs: number; outputPath: string },
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  let current: { slideIndex: number; image: SkImage } | undefined;

  async function loadSlideImage(slideIndex: number): Promise<SkImage> {
    if (current?.slideIndex !== slideIndex) {
      const slide = slides[slideIndex];
      const photoBytes = await fileStorage.readFile(slide.photoPath);
      const image = decodeImage(renderSlide(photoBytes, slide, systemFonts));
      current?.image.dispose();
      current = { slideIndex, image };
    }
    return current.image;
  }

  const frames = buildSlideshowFrames(cues, durationMs);
  const output = { ...SLIDE_SIZE, outputPath };
  try {
    await encodeVideo(videoCodec, output, async (addFrame) => {
      for (const { slideIndex, timestampMs } of frames) {
        throwIfCancelled(signal);
        const image = await loadSlideImage(slideIndex);
        await addFrame(timestampMs, (canvas) => canvas.drawImage(image, 0, 0));
        onProgress?.(timestampMs / durationMs);
      }
      return durationMs;
    });
  } finally {
    current?.image.dispose();
  }
}
