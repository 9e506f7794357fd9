import { stackBlocks, type Block } from './blocks';

export interface Section {
  blocks: Block[];
  /** Opens a page that starts at one of `blocks`. */
  continuation?: Block;
}

/** Splits after each block that does not keep with the next. */
function groupBlocks(sections: Section[]): Section[] {
  const groups: Section[] = [];
  let openGroup: Section | undefined;
  for (const { blocks, continuation } of sections) {
    for (const block of blocks) {
      if (!openGroup) {
        openGroup = { blocks: [], continuation };
        groups.push(openGroup);
      }
      openGroup.blocks.push(block);
      if (!block.keepsWithNext) {
        openGroup = undefined;
      }
    }
  }
  return groups;
}

/**
 * Returns one block per page, at most `maxHeight` tall. `header` opens every
 * page after the first.
 */
export function paginateSections(
  sections: Section[],
  header: Block,
  maxHeight: number,
): Block[] {
  const pages: Block[][] = [[]];
  let pageHeight = 0;
  for (const { blocks, continuation } of groupBlocks(sections)) {
    let group = stackBlocks(blocks);
    if (pageHeight > 0 && pageHeight + group.height > maxHeight) {
      const startIndex = blocks.findIndex(({ elements }) => elements.length);
      group = stackBlocks([
        header,
        ...(continuation ? [continuation] : []),
        ...blocks.slice(startIndex),
      ]);
      pages.push([]);
      pageHeight = 0;
    }
    pages[pages.length - 1].push(group);
    pageHeight += group.height;
  }
  return pages.map(stackBlocks);
}
