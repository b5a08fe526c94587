import { EVENT_TYPES } from '@fleet/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventType } from '../../replies';
import { eventColor, LINE_LOOKS, PILE_COLOR } from '../../ui/mapMarks';
import { palettes } from '../../ui/theme';
import type { PageLook } from './mapPage';

const GLYPHS: Record<EventType, string> = {
  harsh_brake: '▼',
  harsh_accel: '▲',
  harsh_turn: '↱',
  speeding: '»',
  phone_handling: '▯',
  call: '✆',
  unknown: '•',
};

export function usePageLook(scheme: keyof typeof palettes): PageLook {
  const { t } = useTranslation();
  return useMemo(() => {
    const colors = palettes[scheme];
    const glyphColor = colors.surface;
    const eventMarkers = [...EVENT_TYPES, 'unknown' as const].map((type) => [
      type,
      {
        title: t(`driving.event.${type}`),
        color: colors[eventColor(type)],
        glyphColor,
        glyphText: GLYPHS[type],
      },
    ]);
    const lines = Object.entries(LINE_LOOKS).map(([kind, line]) => [
      kind,
      { ...line, color: colors[line.color] },
    ]);
    return {
      isDark: scheme === 'dark',
      lines: Object.fromEntries(lines),
      chosenColor: colors.accent,
      markers: {
        ...Object.fromEntries(eventMarkers),
        pile: { color: colors[PILE_COLOR], glyphColor },
        start: { color: colors.accent, glyphColor, glyphText: '○' },
        finish: { color: colors.accent, glyphColor, glyphText: '●' },
      },
    };
  }, [scheme, t]);
}
