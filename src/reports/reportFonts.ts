import { REPORT_COLORS, type ReportFont } from './pageModel';

const { text, muted, accent } = REPORT_COLORS;

export const FONTS = {
  title: { size: 22, lineHeight: 30, isBold: true, color: text },
  heading: { size: 13, lineHeight: 19, isBold: true, color: text },
  wordmark: { size: 10, lineHeight: 15, isBold: true, color: accent },
  body: { size: 10, lineHeight: 15, isBold: false, color: text },
  strong: { size: 10, lineHeight: 15, isBold: true, color: text },
  label: { size: 9, lineHeight: 15, isBold: true, color: muted },
  caption: { size: 8.5, lineHeight: 12, isBold: false, color: muted },
  captionStrong: { size: 8.5, lineHeight: 12, isBold: true, color: text },
} as const satisfies Record<string, ReportFont>;
