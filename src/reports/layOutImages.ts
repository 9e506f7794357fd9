import { PIN_TEXT_COLOR } from '../media/annotations/annotationGeometry';
import { buildLegend, type LegendEntry } from '../media/annotations/legend';
import { lightPalette } from '../theme/palettes';
import { formatMinutesAndSeconds } from '../utils/formatting';
import { SIDE_TITLES } from '../utils/labels';
import { scaleToFit } from '../utils/scaleToFit';
import {
  addSideLabel,
  alignBlocks,
  createGap,
  indentColumn,
  keepWithNext,
  layOutText,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import { FONTS } from './reportFonts';
import type { ReportImage } from './reportContent';
import type { DateFormatter } from '../utils/DateFormatter';

const PIN_DIAMETER = 14;
const PIN_INDENT = 21;
const PIN_FONT = {
  size: 7,
  lineHeight: PIN_DIAMETER,
  isBold: true,
  color: PIN_TEXT_COLOR,
};

/** Fits the picture into a square as wide as `column`. */
function layOutPicture(image: ReportImage, column: Column): Block {
  const size = scaleToFit(image.media, {
    width: column.width,
    height: column.width,
  });
  return {
    height: size.height,
    elements: [{ kind: 'image', image, x: column.x, y: 0, ...size }],
  };
}

function layOutCaption(
  { number, media }: ReportImage,
  column: Column,
  dateFormatter: DateFormatter,
): Block[] {
  const sideFont = {
    ...FONTS.strong,
    color: lightPalette.sides[media.side].text,
  };
  const remarks = [
    media.type === 'video' &&
      `Still from a video (${formatMinutesAndSeconds(media.durationMs ?? 0)})`,
    media.isMirrored && 'Mirrored',
  ].filter((remark) => remark !== false);
  return [
    layOutText(
      `Image ${number} · ${SIDE_TITLES[media.side]}`,
      sideFont,
      column,
    ),
    layOutText(
      dateFormatter.formatDateTime(media.capturedAt, 'full'),
      FONTS.caption,
      column,
      'left',
    ),
    ...remarks.map((remark) => layOutText(remark, FONTS.captionStrong, column)),
  ].flat();
}

function layOutPin({ number, color }: LegendEntry, x: number): Block {
  const column = { x, width: PIN_DIAMETER };
  const height = PIN_DIAMETER;
  return alignBlocks([
    { height, elements: [{ kind: 'disc', ...column, y: 0, height, color }] },
    stackBlocks(layOutText(String(number), PIN_FONT, column, 'center')),
  ]);
}

function layOutLegend(image: ReportImage, column: Column): Block[] {
  const entries = buildLegend(image.annotations);
  if (entries.length === 0) {
    return [];
  }
  const title = `Pins on image ${image.number}`;
  const textColumn = indentColumn(column, PIN_INDENT);
  return [
    createGap(6),
    ...layOutText(title, FONTS.label, column).map(keepWithNext),
    ...entries.flatMap((entry) => [
      createGap(2),
      ...addSideLabel(
        layOutPin(entry, column.x),
        layOutText(entry.text, FONTS.body, textColumn),
      ),
    ]),
  ];
}

/** Fills `cells` row by row. Each row is followed by its pin legends. */
export function layOutImages(
  images: ReportImage[],
  { column, cells }: { column: Column; cells: Column[] },
  dateFormatter: DateFormatter,
): Block[] {
  const blocks: Block[] = [];
  for (let index = 0; index < images.length; index += cells.length) {
    const rowImages = images.slice(index, index + cells.length);
    const row = alignBlocks(
      rowImages.map((image, cellIndex) =>
        stackBlocks([
          layOutPicture(image, cells[cellIndex]),
          createGap(4),
          ...layOutCaption(image, cells[cellIndex], dateFormatter),
        ]),
      ),
    );
    const legends = rowImages.flatMap((image) => layOutLegend(image, column));
    blocks.push(
      createGap(12),
      legends.length > 0 ? keepWithNext(row) : row,
      ...legends,
    );
  }
  return blocks;
}
