import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface ShowMore {
  /** How many items to draw. */
  shown: number;
  /** Adds some more. Nothing once all are shown. */
  moreButton: ReactNode;
}

export function useShowMore(total: number, shownAtFirst: number, addedAtOnce: number): ShowMore {
  const { t } = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);
  const more = Math.min(addedAtOnce, total - shown);
  const moreButton = more > 0 && (
    <Button
      label={t('common.showMore', { more })}
      variant="plain"
      onPress={() => setShown(shown + more)}
    />
  );
  return { shown, moreButton };
}
