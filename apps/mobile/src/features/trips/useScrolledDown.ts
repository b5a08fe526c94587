import { useEffect } from 'react';
import type { ScrollViewProps } from 'react-native';

const DOWN_FROM = 24;
/** More than the header gives up. A shorter list would fit that room, spring back and call it back. */
const LEAST_OVERFLOW = 280;

/** Tells when a list has left its top, and when it is back there or gone. Gives its `onScroll`. */
export function useScrolledDown(
  hasList: boolean,
  onChange: (isScrolledDown: boolean) => void,
): ScrollViewProps['onScroll'] {
  useEffect(() => {
    if (!hasList) onChange(false);
  }, [hasList, onChange]);

  return ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const isLong = contentSize.height - layoutMeasurement.height > LEAST_OVERFLOW;
    if (contentOffset.y <= 0) onChange(false);
    if (contentOffset.y > DOWN_FROM && isLong) onChange(true);
  };
}
