import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventType } from '../replies';
import { Icon } from './Icon';
import { EVENT_ICONS } from './icons';
import { scoreLoweredBy } from './score/scoreNames';
import { radius, themedStyles, useColors, type ColorName } from './theme';

export const ROUTE_WIDTH = 5;
/** The dashes of an estimated leg, and the gaps between them. */
export const ESTIMATED_DASHES = [ROUTE_WIDTH, 2 * ROUTE_WIDTH];
/** Room around a route, so that no pin is cut off. */
export const MAP_MARGIN = 36;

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
  end: { width: 18, height: 18, borderRadius: radius.round },
  start: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.surface },
  finish: { borderWidth: 2, borderColor: colors.surface, backgroundColor: colors.accent },
}));
