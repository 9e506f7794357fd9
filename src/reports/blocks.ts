import {
  REPORT_COLORS,
  type PageElement,
  type ReportFont,
  type TextElement,
} from './pageModel';
import { wrapText } from './wrapText';

/** A horizontal band that is never split. Its elements' `y` starts at 0. */
export interface Block {
  height: number;
  elements: PageElement[];
  /** Moves to the next page together with the block after it. */
  keepsWithNext?: boolean;
}

/** A horizontal extent on the page, in points. */
export interface Column {
  x: number;
  width: number;
}

/** Returns one block per line. `align` defaults to the text's direction. */
export function layOutText(
  text: string,
  font: ReportFont,
  column: Column,
  align?: TextElement['align'],
): Block[] {
  const height = font.lineHeight;
  return wrapText(text, font, column.width).map((line) => ({
    height,
    elements: [
      {
        kind: 'text',
        ...line,
        ...column,
        y: 0,
        height,
        font,
        align: align ?? (line.direction === 'rtl' ? 'right' : 'left'),
      },
    ],
  }));
}

/** A gap is dropped at the top of a page. */
export function createGap(height: number): Block {
  return { height, elements: [], keepsWithNext: true };
}

export function createRule(
  column: Column,
  height = 0.75,
  color: string = REPORT_COLORS.rule,
): Block {
  return {
    height,
    elements: [{ kind: 'rule', ...column, y: 0, height, color }],
  };
}

export function moveElements(block: Block, offsetY: number): PageElement[] {
  return block.elements.map((element) => ({
    ...element,
    y: element.y + offsetY,
  }));
}

/** Joins `blocks` from top to bottom. */
export function stackBlocks(blocks: Block[]): Block {
  const stack: Block = { height: 0, elements: [] };
  for (const block of blocks) {
    stack.elements.push(...moveElements(block, stack.height));
    stack.height += block.height;
  }
  return stack;
}

/** Joins `blocks` of different columns, aligned at their top. */
export function alignBlocks(blocks: Block[]): Block {
  return {
    height: Math.max(...blocks.map(({ height }) => height)),
    elements: blocks.flatMap(({ elements }) => elements),
  };
}

export function keepWithNext(block: Block): Block {
  return { ...block, keepsWithNext: true };
}

/** Puts `label` beside the first of `lines`, which can still be split. */
export function addSideLabel(label: Block, lines: Block[]): Block[] {
  return [alignBlocks([label, lines[0]]), ...lines.slice(1)];
}

/** Divides `column` into `count` equal columns. */
export function divideColumn(
  column: Column,
  count: number,
  gap: number,
): Column[] {
  const width = (column.width - gap * (count - 1)) / count;
  return Array.from({ length: count }, (_, index) => ({
    x: column.x + index * (width + gap),
    width,
  }));
}

export function indentColumn({ x, width }: Column, indent: number): Column {
  return { x: x + indent, width: width - indent };
}
