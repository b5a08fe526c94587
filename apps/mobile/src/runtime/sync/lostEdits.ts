import { MAX_LISTED_VEHICLES } from '@fleet/domain';
import type { Edit } from '../../data/edits';
import type { EditRow, RouteRow, TripRow } from '../../data/rows';
import type { Profile, Trip, Vehicle } from '../../replies';
import type { AccountParts } from '../accountParts';

// Each `lost…` compares the phone's copy with the server's, and gives the edits that a restore undid.

export function lostSettings(held: Profile, onServer: Profile): Edit[] {
  return Object.entries(held).flatMap(([name, value]): Edit[] => {
    const asOf = held.settingRevisions?.[name] ?? 0;
    const isLost = asOf > (onServer.settingRevisions?.[name] ?? 0);
    return isLost ? [{ type: 'changeProfile', changes: { [name]: value }, asOf }] : [];
  });
}

export function lostMark(held: TripRow, onServer?: Trip): Edit[] {
  const { id: tripId, choice, choiceRevision: asOf = 0 } = held;
  if (!choice || choice === 'unknown' || asOf <= (onServer?.choiceRevision ?? 0)) return [];
  return choice === 'driving'
    ? [{ type: 'includeTrip', tripId, asOf }]
    : [{ type: 'excludeTrip', tripId, reason: choice, asOf }];
}

export function lostPurpose(held: TripRow, onServer: Trip): Edit[] {
  const { id: tripId, purpose, purposeRevision: asOf = 0 } = held;
  const isLost = asOf > (onServer.purposeRevision ?? 0);
  return purpose && isLost ? [{ type: 'setPurpose', tripId, purpose, asOf }] : [];
}

export function lostNote(held: TripRow, onServer: Trip): Edit[] {
  const { id: tripId, note = null, noteRevision: asOf = 0 } = held;
  return asOf > (onServer.noteRevision ?? 0) ? [{ type: 'setNote', tripId, note, asOf }] : [];
}

/** A trip that arrives before its lost vehicle is stored without one. */
export function lostAssignment(held: TripRow, onServer: Trip, vehicleIds: string[]): Edit[] {
  const { id: tripId, vehicleId, vehicleRevision: asOf = 0 } = held;
  if (!vehicleId || !vehicleIds.includes(vehicleId)) return [];
  const isLost = !onServer.vehicleId || asOf > (onServer.vehicleRevision ?? 0);
  return isLost ? [{ type: 'assignVehicle', tripId, vehicleId, asOf }] : [];
}

/** It waits for the analysis, before which the server has no rides to deny. */
export function lostDenial(held: TripRow, onServer: Trip): Edit[] {
  const isLost = held.isAllDriven && !onServer.isAllDriven;
  return isLost && onServer.details ? [{ type: 'denyRides', tripId: held.id }] : [];
}

/** The events of a trip that was sent again have new ids. */
export function lostDisputes({ events: held }: RouteRow, onServer: Trip): Edit[] {
  return onServer.events.flatMap((event): Edit[] => {
    const same =
      held.find(({ id }) => id === event.id) ??
      held.find(({ type, at }) => type === event.type && at === event.at);
    const { reason, mayGoToAdministrators } = same?.dispute ?? {};
    if (event.dispute || !reason || reason === 'unknown') return [];
    return [
      {
        type: 'disputeEvent',
        tripId: onServer.id,
        eventId: event.id,
        reason,
        mayGoToAdministrators,
      },
    ];
  });
}

/** Otherwise the server never forgets a vehicle, nor brings a deleted one back. */
export function lostVehicles(held: Vehicle[], onServer: Vehicle[]): Edit[] {
  const isListWhole = onServer.length < MAX_LISTED_VEHICLES;
  const find = (id: string): Vehicle | undefined => onServer.find((vehicle) => vehicle.id === id);

  const deletions = held.flatMap((vehicle): Edit[] => {
    const listed = find(vehicle.id);
    if (!vehicle.deletedAt || listed?.deletedAt) return [];
    const deletion: Edit = { type: 'deleteVehicle', vehicleId: vehicle.id };
    if (listed) return [deletion];
    return isListWhole ? [saving(vehicle), deletion] : [];
  });
  const missing = held.filter(({ id, deletedAt }) => !deletedAt && !find(id));
  const defaults = missing
    .filter(({ isDefault }) => isDefault)
    .map(({ id }): Edit => ({ type: 'chooseDefaultVehicle', vehicleId: id }));
  // Deletions go first, to keep within the limit on vehicles.
  return [...deletions, ...missing.map(saving), ...defaults];
}

function saving({ id, name, type, fuel, plate }: Vehicle): Edit {
  return { type: 'saveVehicle', vehicleId: id, form: { name, type, fuel, plate } };
}

/** Lost edits are older than any that is queued, so they go before those. */
export function rowsAheadOf(
  queuedEdits: EditRow[],
  lostEdits: Edit[],
  { clock, recorder }: AccountParts['services'],
): EditRow[] {
  const firstPosition = (queuedEdits.at(0)?.position ?? 0) - lostEdits.length;
  return lostEdits.map((edit, index) => ({
    id: recorder.randomUuid(),
    position: firstPosition + index,
    madeAt: new Date(clock.now()).toISOString(),
    edit,
  }));
}
