import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventType } from '../replies';
import { Icon } from './Icon';
import { EVENT_ICONS } from './icons';
import type { RouteLine } from './routeLines';
import { scoreLoweredBy } from './score/scoreNames';
import type { MapEvent } from './screenServices';
import { Text } from './Text';
import { radius, themedStyles, useColors, type ColorName } from './theme';

interface LineLook {
  color: ColorName;
  width: number;
  /** The length of a dash, and of the gap after it. */
  dashes?: number[];
}

/** Speeding is wider too, so that it shows without its colour. */
export const LINE_LOOKS: Record<RouteLine['kind'], LineLook> = {
  measured: { color: 'accent', width: 5 },
  estimated: { color: 'accent', width: 5, dashes: [5, 10] },
  speeding: { color: 'poorMark', width: 8 },
};

export const PILE_COLOR = 'textSoft';

export function eventColor(type: EventType): ColorName {
  return scoreLoweredBy(type) === 'safety' ? 'poorMark' : 'text';
}

/** An event, drawn the same on the map and in the list below it. */
export function EventPin({ type }: { type: EventType }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.pin, { backgroundColor: colors[eventColor(type)] }]}>
      <Icon icon={EVENT_ICONS[type]} size={16} color="surface" />
    </View>
  );
}

/** On a map, a pile shows its count, and the chosen event has a halo. */
export function EventMarker({ type, count, isChosen }: MapEvent): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isChosen && styles.halo]}>
      {count > 1 ? (
        <View style={[styles.pin, styles.pile]}>
          <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      ) : (
        <EventPin type={type} />
      )}
    </View>
  );
}

/** A ring where a route starts, and a dot where it finishes. */
export function RouteEnd({ end }: { end: 'start' | 'finish' }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.end, styles[end]]} />;
}

const useStyles = themedStyles((colors) => ({
  pin: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.surface,
  },
  pile: { width: 32, height: 32, backgroundColor: colors[PILE_COLOR] },
  marker: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center' },
  halo: {
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  end: { width: 18, height: 18, borderRadius: radius.round },
  start: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.surface },
  finish: { borderWidth: 2, borderColor: colors.surface, backgroundColor: colors.accent },
}));
