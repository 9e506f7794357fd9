import { isolateText } from '../utils/formatting';
import { getCheckTitle } from '../utils/labels';
import {
  addSideLabel,
  createGap,
  createRule,
  indentColumn,
  keepWithNext,
  layOutText,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import { layOutImages } from './layOutImages';
import { FONTS } from './reportFonts';
import type { Section } from './paginate';
import type { ReportCheck } from './reportContent';
import type { DateFormatter } from '../utils/DateFormatter';

const LABEL_WIDTH = 54;
/** Holds 2,000 characters of prose, and fits a page below its headings. */
const MAX_UNSPLIT_LINE_COUNT = 28;
const MIN_FIRST_PART_LINE_COUNT = 3;

/** Keeps a text on one page, or at least the first lines of a longer one. */
function keepLinesTogether(lines: Block[]): Block[] {
  const keptLineCount =
    lines.length <= MAX_UNSPLIT_LINE_COUNT
      ? lines.length
      : MIN_FIRST_PART_LINE_COUNT;
  return [
    stackBlocks(lines.slice(0, keptLineCount)),
    ...lines.slice(keptLineCount),
  ];
}

function layOutField(label: string, text: string, column: Column): Block[] {
  const labelColumn = { x: column.x, width: LABEL_WIDTH };
  return addSideLabel(
    stackBlocks(layOutText(label, FONTS.label, labelColumn)),
    keepLinesTogether(
      layOutText(text, FONTS.body, indentColumn(column, LABEL_WIDTH)),
    ),
  );
}

/** Lays out the heading, the details, the notes and then the images. */
export function layOutCheck(
  check: ReportCheck,
  grid: { column: Column; cells: Column[] },
  dateFormatter: DateFormatter,
): Section[] {
  const { column } = grid;
  const date = dateFormatter.formatDateTime(check.checkedAt, 'full');
  const title = `${date} · ${isolateText(getCheckTitle(check))}`;
  const heading = stackBlocks([
    ...layOutText(title, FONTS.heading, column, 'left'),
    createGap(3),
    createRule(column),
  ]);
  const layOutContinuation = (subject: string): Block =>
    stackBlocks([
      ...layOutText(`${date} · ${subject}`, FONTS.label, column, 'left'),
      createGap(6),
    ]);
  const checkContinuation = layOutContinuation('Check continued');
  const fields = [
    { label: 'Details', text: check.details },
    { label: 'Notes', text: check.notes },
  ].filter(({ text }) => text !== '');

  return [
    { blocks: [createGap(22), keepWithNext(heading)] },
    ...fields.flatMap(({ label, text }) => {
      const [firstPart, ...laterLines] = layOutField(label, text, column);
      return [
        { blocks: [createGap(7), firstPart], continuation: checkContinuation },
        {
          blocks: laterLines,
          continuation: layOutContinuation(`${label}, continued`),
        },
      ];
    }),
    {
      blocks: layOutImages(check.images, grid, dateFormatter),
      continuation: checkContinuation,
    },
  ];
}
