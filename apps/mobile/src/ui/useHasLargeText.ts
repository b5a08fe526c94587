import { useWindowDimensions } from 'react-native';

const LARGE_FROM_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM_SCALE;
}
