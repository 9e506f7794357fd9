import { CancelledError, throwIfCancelled } from '../utils/cancellation';
import { logHandledError } from '../utils/logging';
import { encodeImages, type ImageDependencies } from './encodeImages';
import { renderHtml } from './renderHtml';
import type { ReportDocument } from './pageModel';
import type { PdfRenderOptions } from '../services/PdfRenderer';
import type { Services } from '../services/Services';
import type { TaskOptions } from '../types/tasks';

export const MAX_PDF_BYTE_COUNT = 5_000_000;

/** Leaves room for text and embedded fonts. */
const IMAGE_BYTE_COUNT = 4_500_000;
const MAX_ATTEMPT_COUNT = 3;
const RETRY_SAFETY_FACTOR = 0.85;
/** The renderer, which takes the rest, reports no progress. */
const ENCODING_PROGRESS_SHARE = 0.85;

export type PdfDependencies = ImageDependencies & Pick<Services, 'pdfRenderer'>;

/** The renderer cannot be stopped, so a cancelled one finishes unobserved. */
function renderUnlessCancelled(
  { pdfRenderer, fileStorage }: PdfDependencies,
  options: PdfRenderOptions,
  signal: AbortSignal | undefined,
): Promise<void> {
  throwIfCancelled(signal);
  const rendering = pdfRenderer.renderPdf(options);
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => {
      reject(new CancelledError());
      rendering
        .then(() => fileStorage.deletePath(options.outputPath))
        .catch(logHandledError);
    };
    signal?.addEventListener('abort', handleAbort);
    rendering
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

/**
 * Writes `document` to `outputPath`. A PDF above `MAX_PDF_BYTE_COUNT`, as when
 * the renderer embeds large fonts, is rendered again with smaller images.
 */
export async function createPdf(
  dependencies: PdfDependencies,
  document: ReportDocument,
  outputPath: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const images = document.pages
    .flat()
    .flatMap((element) => (element.kind === 'image' ? element.image : []));
  let imageByteCount = IMAGE_BYTE_COUNT;
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const jpegs = await encodeImages(dependencies, images, imageByteCount, {
      signal,
      onProgress: (fraction) =>
        onProgress?.(fraction * ENCODING_PROGRESS_SHARE),
    });
    const html = renderHtml(document, jpegs);
    const options = { html, pageSize: document.pageSize, outputPath };
    await renderUnlessCancelled(dependencies, options, signal);
    const pdfByteCount = await dependencies.fileStorage.getFileSize(outputPath);
    if (pdfByteCount <= MAX_PDF_BYTE_COUNT) {
      break;
    }
    const usedByteCount = [...jpegs.values()].reduce(
      (sum, jpeg) => sum + jpeg.byteLength,
      0,
    );
    imageByteCount =
      usedByteCount * (MAX_PDF_BYTE_COUNT / pdfByteCount) * RETRY_SAFETY_FACTOR;
  }
  onProgress?.(1);
}
