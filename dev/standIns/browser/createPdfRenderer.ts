import type { FileStorage } from '../../../src/services/FileStorage';
import type { PdfRenderer } from '../../../src/services/PdfRenderer';
import type { StandInSettings } from '../standInSettings';

/** Prints in the preview server's Chromium; see `pdfPlugin`. */
export function createPdfRenderer(
  fileStorage: FileStorage,
  settings: StandInSettings,
): PdfRenderer {
  return {
    async renderPdf({ html, pageSize, outputPath }) {
      if (settings.isFailingPdfRenderer) {
        throw new Error('isFailingPdfRenderer is set');
      }
      const response = await fetch('/pdf', {
        method: 'POST',
        body: JSON.stringify({ html, pageSize }),
      });
      if (!response.ok) {
        throw new Error(`POST /pdf returned status ${response.status}`);
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      await fileStorage.writeFile(outputPath, bytes);
    },
  };
}
