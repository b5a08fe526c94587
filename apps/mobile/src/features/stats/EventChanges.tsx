import { EVENT_TYPES, eventRate, type EventType, type IsoDate } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeEventfulWeek, type EventfulTrip } from '../../data/progressQueries';
import { ListCard } from '../../ui/Card';
import { directionOf } from '../../ui/score/directionOf';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { ChangeDisc } from '../progress/ChangeDisc';
import { FigureRow } from '../progress/FigureRow';
import { addWeeks } from './weeks';

const MOST_SHOWN = 3;

/** The types of event whose rates moved most since the week before. */
export function EventChanges({ weekStart }: { weekStart: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const trips = useLocalQuery(observeEventfulWeek, weekStart);
  const tripsBefore = useLocalQuery(observeEventfulWeek, addWeeks(weekStart, -1));
  const changes = largestFirst(tripsBefore ?? [], trips ?? [])
    .map((rates) => ({ ...rates, direction: directionOf(rates.before, rates.after, format.rate) }))
    .filter(({ direction }) => direction !== 'level')
    .slice(0, MOST_SHOWN);
  if (changes.length === 0) return null;
  return (
    <Section title={t(`stats.changes.events.${format.unit}`)}>
      <ListCard>
        {changes.map(({ type, before, after, direction }) => (
          <FigureRow
            key={type}
            leading={<ChangeDisc direction={direction} better="down" />}
            title={t(`progress.eventNames.${type}`)}
            value={format.rate(after)}
            detail={t(`scores.trend.${direction}`, { before: format.rate(before) })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The rates per 100 km of each type that both weeks measured. */
function largestFirst(
  ...weeks: [before: EventfulTrip[], after: EventfulTrip[]]
): { type: EventType; before: number; after: number }[] {
  return EVENT_TYPES.flatMap((type) => {
    const [before, after] = weeks.map((trips) => eventRate(trips, type));
    if (before.trips === 0 || after.trips === 0) return [];
    return { type, before: before.per100Km, after: after.per100Km };
  }).sort((one, other) => Math.abs(other.after - other.before) - Math.abs(one.after - one.before));
}
