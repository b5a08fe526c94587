import { HOUR_MS, METRES_PER_DEGREE, tripsInRecordings } from '@fleet/domain';
import { START } from '../scenarios/language/scenario.ts';
import { ROAD_START, timeline } from '../scenarios/language/timeline.ts';
import { collect, startDetection, wait } from '../scenarios/language/verbs.ts';
import { collectedRecordings } from '../simulator/collectedRecordings.ts';
import { kotlinCore, swiftCore } from '../simulator/cores.ts';
import { sensorPeriods } from '../simulator/sensorPeriods.ts';
import { simulate } from '../simulator/simulate.ts';

export const CORES = [kotlinCore, swiftCore];

/** Detection has been on for an hour before the steps, and both users collect after them. */
export function inputsOf(steps) {
  const framed = [startDetection(), wait({ hours: 1 }), ...steps, collect('ada'), collect('ben')];
  return timeline(framed, START - HOUR_MS);
}

export function runSteps(core, steps) {
  return runAll(core, [{ inputs: inputsOf(steps) }])[0];
}

export function runAll(core, runs) {
  return simulate(core, runs).map(outcomeOf);
}

function outcomeOf(reports) {
  const ofKind = (kind) => reports.filter((report) => report.kind === kind);
  const recordings = collectedRecordings(reports);
  return {
    events: ofKind('event'),
    collected: ofKind('collected'),
    entries: ofKind('collected').map(({ entry }) => entry),
    looks: ofKind('look').map((look) => ({
      ...look,
      fenceKm: kmAlongRoad(look.fenceLat),
      outcomes: look.wakeUpLog
        .filter(({ startAt }) => startAt >= START)
        .flatMap(({ outcome, count }) => Array(count).fill(outcome)),
    })),
    errors: ofKind('error').map(({ message }) => message),
    rejections: ofKind('rejected').map(({ message }) => message),
    ...sensorPeriods(reports),
    recordings,
    tripsKm: tripsInRecordings(recordings).map((trip) => toTenth(trip.distanceKm)),
  };
}

/** The outbox in short, such as "started 0 1 ended:2". */
export function outline(entries) {
  const word = ({ chunkReady, tripEnded }) =>
    chunkReady?.seq ?? (tripEnded ? `ended:${tripEnded.chunkCount}` : 'started');
  return entries.map(word).join(' ');
}

function kmAlongRoad(lat) {
  return lat === null ? null : toTenth(((lat - ROAD_START.lat) * METRES_PER_DEGREE) / 1000);
}

function toTenth(km) {
  return Math.round(km * 10) / 10;
}
