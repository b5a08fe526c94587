import type { ReactElement, ReactNode } from 'react';
import { ListCard } from './Card';
import { useShowMore } from './useShowMore';

/** Few enough to draw within 50 ms with no JIT. */
export const ROWS_AT_ONCE = 20;

interface Props<Item> {
  items: Item[];
  shownAtFirst?: number;
  testID?: string;
  /** Gives an item's row, with its key. */
  children(item: Item): ReactElement;
}

/** A card of rows that shows its first few, and more on request. */
export function GrowingList<Item>({
  items,
  shownAtFirst = ROWS_AT_ONCE,
  testID,
  children,
}: Props<Item>): ReactNode {
  const { shown, moreButton } = useShowMore(items.length, shownAtFirst, ROWS_AT_ONCE);
  return (
    <ListCard testID={testID}>
      {items.slice(0, shown).map(children)}
      {moreButton}
    </ListCard>
  );
}
