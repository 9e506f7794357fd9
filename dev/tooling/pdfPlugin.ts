import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from './chromiumOptions';
import type { PdfRenderOptions } from '../../src/services/PdfRenderer';
import type { Connect, Plugin } from 'vite';

const POINTS_PER_INCH = 72;

async function printPdf({ html, pageSize }: PdfRenderOptions): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

function addRoute(server: { middlewares: Connect.Server }): void {
  server.middlewares.use('/pdf', (request, response, next) => {
    json(request)
      .then((body) => printPdf(body as PdfRenderOptions))
      .then((pdf) => response.end(pdf))
      .catch(next);
  });
}

/** Serves `POST /pdf`, which prints HTML in Chromium. */
export const pdfPlugin: Plugin = {
  name: 'pdf',
  configureServer: addRoute,
  configurePreviewServer: addRoute,
};
