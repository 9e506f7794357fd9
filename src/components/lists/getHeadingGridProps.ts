import { isHeading, type ListHeading } from '../../utils/insertHeadings';
import type { FlashListProps } from '@shopify/flash-list';

/** Returns the props of a `FlashList` grid whose headings span every column. */
export function getHeadingGridProps<Item extends { id: string }>(
  rows: (Item | ListHeading)[],
  columnCount: number,
): Omit<FlashListProps<Item | ListHeading>, 'renderItem'> {
  return {
    data: rows,
    numColumns: columnCount,
    keyExtractor: (row) => row.id,
    getItemType: (row) => (isHeading(row) ? 'heading' : 'item'),
    overrideItemLayout: (layout, row) => {
      layout.span = isHeading(row) ? columnCount : 1;
    },
    maintainVisibleContentPosition: { disabled: true },
  };
}
