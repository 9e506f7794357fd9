import { isRightToLeft } from '../utils/isRightToLeft';
import type { ReportFont, TextElement } from './pageModel';

export type TextLine = Pick<TextElement, 'text' | 'direction'>;
type FontMetrics = Pick<ReportFont, 'size' | 'isBold'>;

/**
 * Upper bounds of glyph widths in em; the first match applies. The web view
 * chooses the actual fonts, so the text cannot be measured beforehand.
 */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ ijl.,:;!'’|I]/, 0.29],
  [/[frt()[\]·-]/, 0.37],
  [/[mwMW%@]/, 1.02],
  [/[a-z0-9]/, 0.58],
  [/[!-~]/, 0.79],
  [/[\p{Mn}\u200B-\u200F\u2066-\u2069]/u, 0],
  [/[à-åç-öø-ÿ\u05D0-\u05EA]/, 0.7],
  [/[а-еёз-лн-ух-чъь-эяα-ν]/, 0.72],
  // Narrow Arabic letters, then all but the widest ones.
  [/[\u0621-\u0625\u0627\u0629\u062F-\u0632\u0647\u0648]/, 0.55],
  [/[\u0626-\u062E\u0637-\u064A]/, 1],
  // Devanagari to Gujarati, Thai, Lao and Vietnamese.
  [/[\u0900-\u0AFF\u0E00-\u0EFF\u1E00-\u1EFF]/, 1],
  [/[\u00A0-\u01C3\u0370-\u045F\u2010-\u2026]/, 1.1],
  [/[\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, 1.03],
  // Tamil, Malayalam, Myanmar, Khmer and Javanese.
  [/[\u0B80-\u0BFF\u0D00-\u0D7F\u1000-\u109F\u1780-\u17FF\uA980-\uA9DF]/, 2],
  // Long dashes, Arabic word ligatures and cuneiform.
  [/[\u2E3A\u2E3B\uFDF0-\uFDFC\u{12000}-\u{1254F}]/u, 5],
  [/\uFDFD/, 12],
];
/** Covers emoji and the remaining scripts. */
const DEFAULT_GLYPH_WIDTH = 1.4;
const BOLD_WIDTH_FACTOR = 1.12;

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Control characters, and bidirectional overrides that reverse a line. */
const UNPRINTABLE = /[\p{Cc}\u202A-\u202E]/gu;
/** A word with the spaces after it, or the indentation of a paragraph. */
const WORD = /[^ ]+ *| +/g;
/**
 * A flag, or a character with its marks and closing CJK punctuation. Hermes has
 * no `Intl.Segmenter`.
 */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}、。，！？）」]|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.){0,8}/gu;

const widthsByCharacter = new Map<string, number>();

function getGlyphWidth(character: string): number {
  const width =
    widthsByCharacter.get(character) ??
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_GLYPH_WIDTH;
  widthsByCharacter.set(character, width);
  return width;
}

/** Returns an upper bound in points. */
export function estimateTextWidth(text: string, font: FontMetrics): number {
  const emCount = Array.from(text, getGlyphWidth).reduce((a, b) => a + b, 0);
  return emCount * font.size * (font.isBold ? BOLD_WIDTH_FACTOR : 1);
}

function wrapParagraph(
  paragraph: string,
  font: FontMetrics,
  maxWidth: number,
): string[] {
  // A word that is longer than a line, as in Chinese, breaks anywhere.
  const segments = (paragraph.match(WORD) ?? []).flatMap((word) =>
    estimateTextWidth(word, font) > maxWidth
      ? (word.match(GRAPHEME) ?? [])
      : [word],
  );
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    const width = estimateTextWidth(segment, font);
    if (lineWidth > 0 && lineWidth + width > maxWidth && segment !== ' ') {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += width;
  }
  return lines.map((line) => line.trimEnd());
}

/** Breaks `text` into lines that fit `maxWidth` points in the phones' fonts. */
export function wrapText(
  text: string,
  font: FontMetrics,
  maxWidth: number,
): TextLine[] {
  const paragraphs = text
    .split(LINE_BREAK)
    .map((line) => line.replace(/\t/g, '    ').replace(UNPRINTABLE, ''))
    .map((line) => line.trimEnd());
  return paragraphs
    .filter((paragraph, index) => paragraph || paragraphs[index - 1] !== '')
    .flatMap((paragraph) => {
      const direction = isRightToLeft(paragraph) ? 'rtl' : 'ltr';
      return wrapParagraph(paragraph, font, maxWidth).map((line) => ({
        text: line,
        direction,
      }));
    });
}
