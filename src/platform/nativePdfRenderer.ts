import pLimit from 'p-limit';
import { generatePDF } from 'react-native-html-to-pdf';
import type { FileStorage } from '../services/FileStorage';
import type { PdfRenderer } from '../services/PdfRenderer';

/** On iOS the library never reports a failure, so only a timeout ends one. */
const RENDER_TIMEOUT_MS = 60_000;

function rejectAfterTimeout<Result>(task: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No PDF after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    task.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createNativePdfRenderer(
  fileStorage: Pick<FileStorage, 'moveFile'>,
): PdfRenderer {
  // The library has one web view.
  const runExclusively = pLimit(1);
  return {
    renderPdf: ({ html, pageSize, outputPath }) =>
      runExclusively(async () => {
        // `shouldPrintBackgrounds` would call WebKit off the main thread on
        // iOS, so `html` requests backgrounds with `print-color-adjust`.
        const { filePath } = await rejectAfterTimeout(
          generatePDF({
            html,
            width: Math.round(pageSize.width),
            height: Math.round(pageSize.height),
            padding: 0,
            bgColor: '#FFFFFF',
          }),
        );
        await fileStorage.moveFile(filePath, outputPath);
      }),
  };
}
