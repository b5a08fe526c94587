import { EVENT_TYPES } from '@fleet/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventType } from '../../replies';
import { ESTIMATED_DASHES, eventColor, MAP_MARGIN, ROUTE_WIDTH } from '../../ui/mapMarks';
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
    return {
      isDark: scheme === 'dark',
      routeColor: colors.accent,
      routeWidth: ROUTE_WIDTH,
      estimatedDashes: ESTIMATED_DASHES,
      margin: MAP_MARGIN,
      markers: {
        ...Object.fromEntries(eventMarkers),
        start: { color: colors.accent, glyphColor, glyphText: '○' },
        finish: { color: colors.accent, glyphColor, glyphText: '●' },
      },
    };
  }, [scheme, t]);
}
