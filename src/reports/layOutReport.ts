import { formatCount } from '../utils/formatting';
import {
  alignBlocks,
  createGap,
  createRule,
  divideColumn,
  indentColumn,
  layOutText,
  moveElements,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import { layOutCheck } from './layOutCheck';
import { REPORT_COLORS, type ReportDocument } from './pageModel';
import { paginateSections } from './paginate';
import { PAPER_SIZES, type Paper } from './paper';
import { listImages, type ReportContent } from './reportContent';
import { FONTS } from './reportFonts';
import type { DateFormatter } from '../utils/DateFormatter';

export const DISCLAIMER =
  'This report is not a diagnosis. Otolog is not a medical device and does not interpret images. ' +
  'With pain, bleeding, hearing changes or any other concern, stop and see a professional.';

const REPORT_TITLE = 'Otoscope inspection report';
/** The same on both papers, so that three rows of images fit on each. */
const CONTENT_WIDTH = 495;
const VERTICAL_MARGIN = 36;
const CELL_GAP = 12;
/** From the largest images to the smallest. */
const IMAGE_ROWS = [
  { cellCount: 2, width: CONTENT_WIDTH },
  { cellCount: 2, width: 420 },
  { cellCount: 3, width: CONTENT_WIDTH },
];

/** Lays out `text` with a short `remark` at the right edge. */
function layOutWithRemark(
  layOutStart: (column: Column) => Block[],
  remark: { text: string; width: number },
  column: Column,
): Block {
  const width = column.width - remark.width;
  const remarkColumn = indentColumn(column, width);
  return alignBlocks([
    stackBlocks(layOutStart({ x: column.x, width })),
    stackBlocks(layOutText(remark.text, FONTS.caption, remarkColumn, 'right')),
  ]);
}

function layOutLetterhead(
  content: ReportContent,
  column: Column,
  dateFormatter: DateFormatter,
): Block[] {
  const dates = content.checks.map(({ checkedAt }) =>
    dateFormatter.formatDate(checkedAt, 'full'),
  );
  const period = [...new Set([dates[0], dates[dates.length - 1]])].join(' – ');
  const summary = [
    period,
    formatCount(content.checks.length, 'Check'),
    formatCount(listImages(content).length, 'image'),
  ].join(' · ');
  const creationDate = dateFormatter.formatDate(content.createdAt, 'full');
  return [
    layOutWithRemark(
      (start) => layOutText(REPORT_TITLE.toUpperCase(), FONTS.wordmark, start),
      { text: `Created with Otolog on ${creationDate}`, width: 280 },
      column,
    ),
    createGap(6),
    ...layOutText(content.profileName, FONTS.title, column, 'left'),
    ...layOutText(summary, FONTS.body, column, 'left'),
    createGap(10),
    createRule(column, 1.5, REPORT_COLORS.accent),
  ];
}

function layOutHeader(profileName: string, column: Column): Block {
  return stackBlocks([
    layOutWithRemark(
      (start) => layOutText(profileName, FONTS.strong, start, 'left'),
      { text: REPORT_TITLE, width: 130 },
      column,
    ),
    createGap(4),
    createRule(column),
    createGap(12),
  ]);
}

function layOutFooter(pageLabel: string, column: Column): Block {
  return stackBlocks([
    createGap(10),
    createRule(column),
    createGap(6),
    layOutWithRemark(
      (start) => layOutText(DISCLAIMER, FONTS.caption, start),
      { text: pageLabel, width: 80 },
      column,
    ),
  ]);
}

/**
 * Decides every line and page break, because the phones' web views do not
 * honor `page-break-inside`.
 */
export function layOutReport(
  content: ReportContent,
  paper: Paper,
  dateFormatter: DateFormatter,
): ReportDocument {
  const pageSize = PAPER_SIZES[paper];
  const x = (pageSize.width - CONTENT_WIDTH) / 2;
  const column = { x, width: CONTENT_WIDTH };
  const footerY =
    pageSize.height - VERTICAL_MARGIN - layOutFooter('', column).height;
  const candidates = IMAGE_ROWS.map(({ cellCount, width }) => {
    const cells = divideColumn({ x, width }, cellCount, CELL_GAP);
    return paginateSections(
      [
        { blocks: layOutLetterhead(content, column, dateFormatter) },
        ...content.checks.flatMap((check) =>
          layOutCheck(check, { column, cells }, dateFormatter),
        ),
      ],
      layOutHeader(content.profileName, column),
      footerY - VERTICAL_MARGIN,
    );
  });
  // Images are as large as they can be without adding a page.
  const bodies = candidates.reduce((best, candidate) =>
    candidate.length < best.length ? candidate : best,
  );
  const pages = bodies.map((body, index) => {
    const pageLabel = `Page ${index + 1} of ${bodies.length}`;
    return [
      ...moveElements(body, VERTICAL_MARGIN),
      ...moveElements(layOutFooter(pageLabel, column), footerY),
    ];
  });
  return { title: `${REPORT_TITLE}: ${content.profileName}`, pageSize, pages };
}
