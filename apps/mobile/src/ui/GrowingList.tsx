import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './Card';

/** Few enough to draw between two frames of a slow phone. */
const ADDED_AT_ONCE = 20;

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
  shownAtFirst = ADDED_AT_ONCE,
  testID,
  children,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);
  const more = Math.min(ADDED_AT_ONCE, items.length - shown);
  return (
    <ListCard testID={testID}>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          label={t('common.showMore', { more })}
          variant="plain"
          onPress={() => setShown(shown + more)}
        />
      )}
    </ListCard>
  );
}
