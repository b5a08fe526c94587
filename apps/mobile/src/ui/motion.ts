/** A swipe that starts this near the screen's left edge goes back, on iOS. */
export const EDGE_WIDTH = 28;
/** How far a finger moves before it counts as a swipe. */
export const SWIPE_SLOP = 10;
/** A finger that strays this far across a swipe's direction means something else, such as scrolling. */
export const ASTRAY: [number, number] = [-2 * SWIPE_SLOP, 2 * SWIPE_SLOP];
