import type { Size } from '../types/geometry';

export interface PdfRenderOptions {
  /** Self-contained: images and fonts are `data:` URIs. */
  html: string;
  /** In points. Pages have no margins of their own. */
  pageSize: Size;
  outputPath: string;
}

export interface PdfRenderer {
  renderPdf(options: PdfRenderOptions): Promise<void>;
}
