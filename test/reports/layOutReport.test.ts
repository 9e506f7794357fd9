import { DISCLAIMER, layOutReport } from '../../src/reports/layOutReport';
import { getPageText } from '../../src/reports/pageModel';
import { FONTS } from '../../src/reports/reportFonts';
import { buildAnnotation } from '../builders/buildRecords';
import {
  BRITISH_DATE_FORMATTER,
  buildReportContent,
  buildReportImages,
  EDGE_CASE_TEXTS,
} from '../builders/buildReport';
import type { ReportDocument } from '../../src/reports/pageModel';
import type { Paper } from '../../src/reports/paper';
import type { ReportCheck } from '../../src/reports/reportContent';
import type { Rectangle } from '../../src/types/geometry';

function layOutChecks(
  checks: Partial<ReportCheck>[],
  paper: Paper = 'a4',
  name?: string,
) {
  const content = buildReportContent(checks, name);
  return layOutReport(content, paper, BRITISH_DATE_FORMATTER);
}

function listPageTexts({ pages }: ReportDocument) {
  return pages.map((page) => getPageText(page).replace(/\n/g, ' '));
}

function hasOverlap(a: Rectangle, b: Rectangle) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return width > 0.01 && height > 0.01;
}

/** Lists the elements that leave the margins or cover another one. */
function findMisplacedElements({ pages, pageSize }: ReportDocument) {
  return pages.flatMap((page) => {
    const elements = page.filter(({ kind }) => kind !== 'disc');
    return elements.filter(
      (element, index) =>
        Math.min(element.x, element.y) < 30 ||
        element.x + element.width > pageSize.width - 30 ||
        element.y + element.height > pageSize.height - 30 ||
        elements.slice(0, index).some((other) => hasOverlap(element, other)),
    );
  });
}

describe('content', () => {
  it('fits three photos with notes and details on one page', () => {
    const images = buildReportImages(3);

    const texts = listPageTexts(
      layOutChecks([{ images, notes: 'Calm', details: 'Itchy' }]),
    );

    expect(texts).toEqual([
      expect.stringMatching(/Details Itchy Notes Calm Image 1/),
    ]);
  });

  it('puts the name, page number and disclaimer on every page', () => {
    const texts = listPageTexts(
      layOutChecks([{ images: buildReportImages(30) }]),
    );

    expect(texts).toHaveLength(4);
    texts.forEach((text, index) => {
      expect(text).toContain('Mia');
      expect(text).toContain(`Page ${index + 1} of 4`);
      expect(text).toContain(DISCLAIMER);
    });
  });

  it('captions an image with its side, date and time', () => {
    const capturedAt = new Date(2027, 0, 9, 19, 20).toISOString();
    const images = buildReportImages(1, { side: 'left', capturedAt });

    const [text] = listPageTexts(layOutChecks([{ images }]));

    expect(text).toContain('Image 1 · Left ear 9 January 2027, 19:20 This');
  });

  it.each([
    [{ isMirrored: true }, 'Mirrored'],
    [{ type: 'video', durationMs: 12_000 }, 'Still from a video (0:12)'],
  ] as const)('captions %j as "%s"', (fields, remark) => {
    const [text] = listPageTexts(
      layOutChecks([{ images: buildReportImages(1, fields) }]),
    );

    expect(text).toContain(remark);
  });

  it('lists the pins of an image under their numbers', () => {
    const annotations = [
      buildAnnotation({ kind: 'note', text: 'Red spot' }),
      buildAnnotation({ kind: 'label', text: 'Here' }),
      buildAnnotation({ kind: 'note', text: 'Wax' }),
    ];

    const [text] = listPageTexts(
      layOutChecks([{ images: buildReportImages(1, { annotations }) }]),
    );

    expect(text).toContain('Pins on image 1 1 Red spot 2 Wax');
  });

  it('enlarges images only while that adds no page', () => {
    const widths = [2, 4, 6].map((count) => {
      const { pages } = layOutChecks([
        { images: buildReportImages(count), notes: 'a\nb\nc' },
      ]);
      expect(pages).toHaveLength(1);
      return pages[0].find(({ kind }) => kind === 'image')?.width;
    });

    expect(widths).toEqual(
      [241.5, 204, 157].map((width) => expect.closeTo(width)),
    );
  });

  it('keeps the aspect ratio of an image', () => {
    const images = buildReportImages(1, { width: 720, height: 1280 });

    const image = layOutChecks([{ images }]).pages[0].find(
      ({ kind }) => kind === 'image',
    )!;

    expect(image.width / image.height).toBeCloseTo(720 / 1280);
  });
});

describe.each(['a4', 'letter'] as const)('pagination on %s', (paper) => {
  it.each(Object.entries(EDGE_CASE_TEXTS))(
    'places all of %s',
    (_name, text) => {
      const truncateText = (length: number) =>
        [...text].slice(0, length).join('');
      const pin = buildAnnotation({ kind: 'note', text: truncateText(500) });
      const images = buildReportImages(4, { annotations: [pin, pin, pin] });
      const check = {
        title: truncateText(60),
        notes: text,
        details: text,
        images,
      };

      const document = layOutChecks(
        [check, check],
        paper,
        truncateText(40).replace(/\n/g, ' '),
      );

      expect(findMisplacedElements(document)).toEqual([]);
    },
  );

  it.each(Object.entries(EDGE_CASE_TEXTS))(
    'loses nothing of %s',
    (_name, notes) => {
      const { pages } = layOutChecks([{ notes }], paper);

      const bodyLines = pages
        .flat()
        .filter(
          (element) => element.kind === 'text' && element.font === FONTS.body,
        );
      const printedText = getPageText(bodyLines.slice(1));
      expect(printedText.replace(/\s/g, '')).toBe(notes.replace(/\s/g, ''));
    },
  );

  it('says which Check and field a page continues', () => {
    const texts = listPageTexts(
      layOutChecks([{ notes: 'a\n'.repeat(60) }], paper),
    );

    expect(texts[1]).toMatch(/January 2027, \d+:\d\d · Notes, continued a a/);
  });

  it('moves a 2,000-character note whole to the next page', () => {
    const text = 'She slept well and says it feels better. '.repeat(48).trim();

    const texts = listPageTexts(
      layOutChecks([{ details: text, notes: text }], paper),
    );

    expect(texts[1]).toContain(`Notes ${text}`);
  });

  it('does not call a note continued on the page where it starts', () => {
    const text = 'a\n'.repeat(25).trim();

    const texts = listPageTexts(
      layOutChecks([{ details: text, notes: text }], paper),
    );

    expect(texts[1]).toContain('Check continued Notes a');
  });

  it('never ends a page with the heading of a Check', () => {
    for (let lineCount = 20; lineCount < 45; lineCount += 1) {
      const first = { notes: 'a\n'.repeat(lineCount) };
      const second = { title: 'Second', images: buildReportImages(1) };

      const texts = listPageTexts(layOutChecks([first, second], paper));

      expect(texts.find((text) => text.includes('Second'))).toContain(
        'Image 1',
      );
    }
  });
});
