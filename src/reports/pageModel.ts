import type { ReportImage } from './reportContent';
import type { Rectangle, Size } from '../types/geometry';

/** Android maps this name to Roboto. `wrapText` assumes one of the two. */
export const REPORT_FONT_FAMILY = 'Helvetica';

export const REPORT_COLORS = {
  paper: '#FFFFFF',
  text: '#1F1B17',
  muted: '#5C544B',
  rule: '#CFC8BE',
  accent: '#9E420C',
} as const;

export interface ReportFont {
  size: number;
  lineHeight: number;
  isBold: boolean;
  color: string;
}

/** One line, which a renderer must neither wrap nor clip. */
export interface TextElement extends Rectangle {
  kind: 'text';
  text: string;
  font: ReportFont;
  align: 'left' | 'center' | 'right';
  /** The direction of the paragraph that the line belongs to. */
  direction: 'ltr' | 'rtl';
}

export interface ImageElement extends Rectangle {
  kind: 'image';
  image: ReportImage;
}

/** A `rule` is a horizontal line; a `disc` lies behind the number of a pin. */
export interface ShapeElement extends Rectangle {
  kind: 'rule' | 'disc';
  color: string;
}

/** Lengths are in points, from the top left corner of the page. */
export type PageElement = TextElement | ImageElement | ShapeElement;

/** Positioned pages, which the PDF and the preview both draw as they are. */
export interface ReportDocument {
  title: string;
  pageSize: Size;
  /** Each page lists its elements in reading order. */
  pages: PageElement[][];
}

export function getPageText(page: PageElement[]): string {
  return page
    .flatMap((element) => (element.kind === 'text' ? element.text : []))
    .join('\n');
}
