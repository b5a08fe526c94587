import {
  EVENT_TYPES,
  FLEET_MIN_DRIVERS,
  TRIP_CONTEXTS,
  type FleetRate,
  type RecordingBand,
  type Team,
} from '@fleet/domain';
import type { FleetPeriod, FleetWeek } from './FleetReport.ts';
import { partsOf, type ClosedWeek } from './readClosedWeeks.ts';
import { sameWeeks } from './sameWeeks.ts';
import { addSums, meanOf, rateOf, ratesOfSameTypes, SCORE_MEASURES, scoresOf } from './sums.ts';

export function summarisePeriod(weeks: ClosedWeek[], teams: Team[]): FleetPeriod {
  return {
    ...scoresOf(partsOf(weeks, 'all')),
    weeks: weeks.map(summariseWeek),
    ownWeeks: weeks.filter(({ isOwn }) => isOwn).length,
    drivers: driversAWeek(weeks),
    eventTypes: compareEventTypes(weeks),
    contexts: compareContexts(weeks),
    teams: compareTeams(weeks, teams),
  };
}

function summariseWeek(week: ClosedWeek): FleetWeek {
  const parts = partsOf([week], 'all');
  const rates = EVENT_TYPES.map((type) => [type, rateOf(parts, [type])]);
  return {
    weekStart: week.weekStart,
    ...scoresOf(parts),
    rates: Object.fromEntries(rates.filter(([, rate]) => rate !== null)),
    drivers: driversAWeek([week]),
    recordingBand: bandOf(meanOf(parts, 'healthy')),
  };
}

function driversAWeek(weeks: ClosedWeek[]): number | null {
  const counted = weeks.filter((week) => meanOf(partsOf([week], 'all'), 'drove') !== null);
  if (counted.length === 0) return null;
  const [total] = addSums(partsOf(counted, 'all').map(({ drove }) => drove ?? [0, 0]));
  return Math.round(total / counted.length / FLEET_MIN_DRIVERS) * FLEET_MIN_DRIVERS;
}

function bandOf(healthyShare: number | null): RecordingBand | null {
  if (healthyShare === null) return null;
  if (healthyShare >= 0.8) return 'high';
  return healthyShare >= 0.5 ? 'middle' : 'low';
}

function compareEventTypes(period: ClosedWeek[]): FleetPeriod['eventTypes'] {
  const happened = EVENT_TYPES.filter((type) => meanOf(partsOf(period, 'all'), type));
  const { bars, weeks } = sameWeeks(
    happened,
    period,
    (type, week) => meanOf(partsOf([week], 'all'), type) !== null,
  );
  const rates = bars.map((type) => rateOf(partsOf(weeks, 'all'), [type]));
  return { rows: commonestFirst(bars, rates), weeks: weeks.length };
}

function compareContexts(period: ClosedWeek[]): FleetPeriod['contexts'] {
  const hasRate = (weeks: ClosedWeek[], topic: string): boolean =>
    rateOf(partsOf(weeks, topic), EVENT_TYPES) !== null;
  const { bars, weeks } = sameWeeks(
    TRIP_CONTEXTS.filter((context) => hasRate(period, context)),
    period.filter((week) => hasRate([week], 'all')),
    (context, week) => partsOf([week], context).length > 0,
  );
  const sides = bars.map((context) => partsOf(weeks, context));
  return { rows: commonestFirst(bars, ratesOfSameTypes(sides, EVENT_TYPES)), weeks: weeks.length };
}

/** Each score of each team is a bar, since a week may have one score and lack another. */
function compareTeams(period: ClosedWeek[], teams: Team[]): FleetPeriod['teams'] {
  const { bars, weeks } = sameWeeks(
    teams.flatMap(({ id }) => SCORE_MEASURES.map((measure) => ({ id, measure }))),
    period,
    ({ id, measure }, week) => Boolean(week.teamScores[id]?.[measure]),
  );
  const rows = teams.map((team) => {
    const parts = bars
      .filter(({ id }) => id === team.id)
      .map(({ id, measure }) => ({
        [measure]: addSums(weeks.map((week) => week.teamScores[id]?.[measure] ?? [0, 0])),
      }));
    return { ...team, ...scoresOf(parts) };
  });
  return { rows, weeks: weeks.length };
}

function commonestFirst<Name>(names: Name[], rates: (number | null)[]): FleetRate<Name>[] {
  return rates
    .flatMap((rate, place) =>
      rate === null ? [] : { name: names[place], eventsPer100Hours: rate },
    )
    .sort((first, second) => second.eventsPer100Hours - first.eventsPer100Hours);
}
