import { Easing } from 'react-native-reanimated';

/** How screens and sheets come and go: quick at first, then settling. */
export const SLIDE = { duration: 300, easing: Easing.bezier(0.2, 0.8, 0.2, 1) };

/** A swipe that starts this near the screen's left edge goes back, on iOS. */
export const EDGE_WIDTH = 28;
/** How far a finger moves before it counts as a swipe. */
export const SWIPE_SLOP = 10;
/** A finger that strays this far across a swipe's direction means something else, such as scrolling. */
export const ASTRAY: [number, number] = [-2 * SWIPE_SLOP, 2 * SWIPE_SLOP];

/** What is let go counts as being where its speed would take it in this time. */
const COAST_SEC = 0.2;

export function isThrownAway(distance: number, speed: number, size: number): boolean {
  'worklet';
  return distance + speed * COAST_SEC > size / 2;
}
