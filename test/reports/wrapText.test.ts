import fc from 'fast-check';
import { estimateTextWidth, wrapText } from '../../src/reports/wrapText';

const FONT = { size: 10, isBold: false };

function wrapLines(text: string, maxWidth = 100) {
  return wrapText(text, FONT, maxWidth).map((line) => line.text);
}

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapLines('slept well through the whole night')).toEqual([
      'slept well through',
      'the whole night',
    ]);
  });

  it('breaks inside a word that is longer than a line', () => {
    expect(wrapLines('W'.repeat(20))).toEqual([
      'W'.repeat(9),
      'W'.repeat(9),
      'WW',
    ]);
  });

  it('keeps every kind of line break and collapses runs of blank lines', () => {
    expect(wrapLines('a\r\nb\rc\n\n \n\nd\u2028e')).toEqual([
      ...'abc',
      '',
      ...'de',
    ]);
  });

  it.each(['👩‍👩‍👧', '🇧🇷', '👍🏽', '好。', 'e\u0301'])(
    'never splits %s',
    (grapheme) => {
      const lines = wrapLines(grapheme.repeat(40), 75);

      expect(lines.map((line) => line.split(grapheme).join('')).join('')).toBe(
        '',
      );
    },
  );

  it('gives every line the direction of its paragraph', () => {
    const lines = wrapText('1. כאב paracetamol\nBetter היום', FONT, 70);

    expect(lines.map(({ direction }) => direction)).toEqual([
      'rtl',
      'rtl',
      'ltr',
    ]);
  });

  it('removes an override that would reverse the line', () => {
    expect(wrapLines('left\u202Eear')).toEqual(['leftear']);
  });

  it('keeps every visible character within the width', () => {
    const removeSpace = (text: string) => text.replace(/\s/g, '');
    const word = fc.string({ unit: 'grapheme', maxLength: 40 });
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const text = words.join(' ');
        const lines = wrapLines(text, 200);

        expect(removeSpace(lines.join(''))).toBe(removeSpace(text));
        lines.forEach((line) =>
          expect(estimateTextWidth(line, FONT)).toBeLessThanOrEqual(200.01),
        );
      }),
      { seed: 1 },
    );
  });
});
