import {
  businessKm,
  countsAsMileage,
  daysOfMonth,
  monthOfTrip,
  type MileageClaim,
  type Month,
} from '@fleet/domain';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editTrip } from '../../data/editTrip';
import { joinTrips } from '../../data/history';
import type { TripRow } from '../../data/rows';
import type { Vehicle } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { observeMonth, type HeldMonth } from './observeMonth';

export interface VehicleMileage {
  vehicleId: string | null;
  vehicle?: Vehicle;
  recordedKm: number;
}

export interface Mileage {
  month: Month;
  /** Those that count, newest first. */
  trips: TripRow[];
  /** Business trips that the server turned down, and so cannot count. */
  refusedCount: number;
  /** A drive of the month is not among the trips yet. */
  isRecording: boolean;
  /** Those in use, and any other that the month's business trips or claims have. */
  vehicles: VehicleMileage[];
  claim?: MileageClaim;
  /** A later one, which a restored server no longer has. */
  lostClaim?: MileageClaim;
}

/** Hand it to `Pulled`, which fetches the trips of a month that the phone does not hold. */
interface PulledMileage {
  copy: Mileage | null;
  pull(): Promise<void>;
  version?: string;
  offlineTitle: string;
}

export function useMileage(month: Month): PulledMileage {
  const { t } = useTranslation();
  const { fetchTrips } = useAccount();
  const held = useLocalQuery(observeMonth, month);
  const [fetched, setFetched] = useState<Partial<Record<Month, TripRow[]>>>({});
  const lacksTrips = held?.month === month && !held.isWhole;

  const pull = useCallback(async () => {
    if (!lacksTrips) return;
    const trips = await fetchTrips(daysOfMonth(month));
    setFetched((others) => ({ ...others, [month]: trips }));
  }, [fetchTrips, lacksTrips, month]);

  const copy = useMemo(() => {
    if (held?.month !== month) return null;
    const onServer = held.isWhole ? [] : fetched[month];
    return onServer ? mileageOf(held, newestVersions(held, onServer)) : null;
  }, [held, fetched, month]);
  return { copy, pull, version: held?.tripsCursor, offlineTitle: t('trips.olderNotHere') };
}

/** The phone stores an old trip once it has changed it, and then has the newer version. */
function newestVersions({ trips, queuedEdits }: HeldMonth, fetched: TripRow[]): TripRow[] {
  const heldRevisions = new Map(trips.map(({ id, revision }) => [id, revision]));
  const current = fetched
    .filter(({ id, revision = 0 }) => revision >= (heldRevisions.get(id) ?? 0))
    .flatMap((trip) => queuedEdits.reduce<TripRow | null>(editTrip, trip) ?? []);
  return joinTrips(current, trips);
}

function mileageOf(held: HeldMonth, known: TripRow[]): Mileage {
  const { month, openRound, vehicles, claim, lostClaim } = held;
  const ofMonth = [...known, ...openRound].filter((trip) => monthOfTrip(trip) === month);
  const driven = ofMonth.filter(countsAsMileage);
  const business = driven.filter(({ purpose }) => purpose === 'business');
  const trips = driven
    .filter(({ upload }) => upload !== 'refused')
    .sort((first, second) => Date.parse(second.startAt) - Date.parse(first.startAt));
  const claimed = [claim, lostClaim].flatMap((each) => each?.lines ?? []);
  const vehicleIds = new Set([
    ...vehicles.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id),
    ...[...business, ...claimed].map(({ vehicleId }) => vehicleId),
  ]);
  return {
    month,
    trips,
    claim,
    lostClaim,
    isRecording: ofMonth.some(({ status }) => status === 'recording'),
    refusedCount: business.filter(({ upload }) => upload === 'refused').length,
    vehicles: [...vehicleIds].map((vehicleId) => ({
      vehicleId,
      vehicle: vehicles.find(({ id }) => id === vehicleId),
      recordedKm: businessKm(trips, vehicleId),
    })),
  };
}
