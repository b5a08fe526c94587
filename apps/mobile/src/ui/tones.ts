import type { ColorName } from './theme';

/** Each ink is readable on its tint, in both palettes. */
export const TONES = {
  neutral: { ink: 'textSoft', tint: 'fill' },
  accent: { ink: 'accent', tint: 'accentTint' },
  good: { ink: 'good', tint: 'goodTint' },
  fair: { ink: 'fair', tint: 'fairTint' },
  poor: { ink: 'poor', tint: 'poorTint' },
} satisfies Record<string, { ink: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
