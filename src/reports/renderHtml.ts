import { fromByteArray } from 'base64-js';
import {
  REPORT_COLORS,
  REPORT_FONT_FAMILY,
  type PageElement,
  type ReportDocument,
  type TextElement,
} from './pageModel';
import type { Rectangle } from '../types/geometry';

/** A page that rounding makes taller than the paper would add a blank one. */
const PAGE_HEIGHT_TOLERANCE = 1;

/** Android's web view has JavaScript and file access enabled. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (match) => `&#${match.charCodeAt(0)};`);
}

function formatBounds({ x, y, width, height }: Rectangle): string {
  return Object.entries({ left: x, top: y, width, height })
    .map(([property, points]) => `${property}:${points.toFixed(2)}pt`)
    .join(';');
}

function renderText(element: TextElement): string {
  const { size, lineHeight, isBold, color } = element.font;
  const style = [
    formatBounds(element),
    `font-size:${size}pt`,
    `line-height:${lineHeight}pt`,
    `font-weight:${isBold ? 700 : 400}`,
    `color:${color}`,
    `text-align:${element.align}`,
  ].join(';');
  return `<p dir="${element.direction}" style="${style}">${escapeHtml(element.text)}</p>`;
}

function renderElement(
  element: PageElement,
  jpegsByMediaId: ReadonlyMap<string, Uint8Array>,
): string {
  const bounds = formatBounds(element);
  switch (element.kind) {
    case 'text':
      return renderText(element);
    case 'rule':
      return `<div style="${bounds};border-top:${element.height}pt solid ${element.color}"></div>`;
    case 'disc':
      return `<div class="disc" style="${bounds};background:${escapeHtml(element.color)}"></div>`;
    case 'image': {
      const { media, number } = element.image;
      const jpeg = jpegsByMediaId.get(media.id);
      if (!jpeg) {
        throw new Error(`jpegsByMediaId has no entry for ${media.id}`);
      }
      // An iPhone does not load `file://` images into the PDF.
      return `<img alt="Image ${number}" style="${bounds}" src="data:image/jpeg;base64,${fromByteArray(jpeg)}">`;
    }
  }
}

/** Returns a self-contained HTML document with one fixed-size box per page. */
export function renderHtml(
  { title, pageSize, pages }: ReportDocument,
  jpegsByMediaId: ReadonlyMap<string, Uint8Array>,
): string {
  const sections = pages.map((page) => {
    const elements = page.map((item) => renderElement(item, jpegsByMediaId));
    return `<section>${elements.join('\n')}</section>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>
@page { margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { margin: 0; font-family: ${REPORT_FONT_FAMILY}, Arial, sans-serif; font-variant-ligatures: no-common-ligatures }
section { position: relative; width: ${pageSize.width}pt; height: ${pageSize.height - PAGE_HEIGHT_TOLERANCE}pt }
section + section { page-break-before: always }
section > * { position: absolute; box-sizing: border-box; margin: 0; white-space: pre }
.disc { border: 0.75pt solid ${REPORT_COLORS.muted}; border-radius: 50% }
</style>
</head>
<body>${sections.join('\n')}</body>
</html>`;
}
