import { ListGroup } from '../lists/ListGroup';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { BottomSheet } from './BottomSheet';
import type { JSX, ReactNode } from 'react';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
  /** Shown above the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A sheet of actions, or of options when its items have `kind: 'choice'`. */
export function MenuSheet({
  title,
  items,
  onClose,
  header,
  footer,
}: MenuSheetProps): JSX.Element {
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      {header}
      <ListGroup>
        {items.map((item, itemIndex) => (
          <ListRow
            key={itemIndex}
            kind="action"
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
