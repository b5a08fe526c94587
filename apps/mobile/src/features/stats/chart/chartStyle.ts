import { BEST_SCORE } from '@fleet/domain';

/** From the top down. */
export const SCORE_TICKS = [BEST_SCORE, 8, 6, 4, 2, 0];
export const TICK_HEIGHT = 28;

export const LINE_WIDTH = 2;
export const BAR_RADIUS = 3;
/** The lines are drawn over the bars. */
export const BAR_OPACITY = 0.4;

/** The two lines differ in dash and marker too, for those who cannot tell the colours apart. */
export const SERIES = {
  safety: { color: 'accent', dashes: undefined, marker: 'circle', markerRadius: 4.5 },
  distraction: { color: 'text', dashes: [4, 4], marker: 'square', markerRadius: 3 },
} as const;
