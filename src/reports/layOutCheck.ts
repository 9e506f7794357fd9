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

function layOutField(label: string, text: string, column: Column): Block[] {
  const labelColumn = { x: column.x, width: LABEL_WIDTH };
  return [
    createGap(7),
    ...addSideLabel(
      stackBlocks(layOutText(label, FONTS.label, labelColumn)),
      layOutText(text, FONTS.body, indentColumn(column, LABEL_WIDTH)),
    ),
  ];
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
  const fields = [
    { label: 'Details', text: check.details },
    { label: 'Notes', text: check.notes },
  ].filter(({ text }) => text !== '');

  return [
    { blocks: [createGap(22), keepWithNext(heading)] },
    ...fields.map(({ label, text }) => ({
      blocks: layOutField(label, text, column),
      continuation: layOutContinuation(`${label}, continued`),
    })),
    {
      blocks: layOutImages(check.images, grid, dateFormatter),
      continuation: layOutContinuation('Check continued'),
    },
  ];
}
