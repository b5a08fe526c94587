import { defaultVehicle } from '@fleet/domain';
import type { Overview, Vehicle, VehicleForm } from '../replies';
import { isTripEdit } from './edits';
import { editHelp } from './helpRequests';
import type { EditRow } from './rows';

/** The account as it will be once the server has this edit. Applying an edit twice is harmless. */
export function editOverview(overview: Overview, { edit, madeAt }: EditRow): Overview {
  if (isTripEdit(edit)) return overview;
  const { profile, vehicles, tips } = overview;

  switch (edit.type) {
    case 'changeProfile':
      return { ...overview, profile: { ...profile, ...edit.changes } };
    case 'changeWorkingHours': {
      const workingHours = profile.workingHours && { ...profile.workingHours, ...edit.changes };
      return { ...overview, profile: { ...profile, workingHours } };
    }
    case 'requestDeletion':
      return { ...overview, profile: { ...profile, deletionRequestedAt: madeAt } };
    case 'saveVehicle':
      return {
        ...overview,
        vehicles: saveVehicle(vehicles, { id: edit.vehicleId, ...edit.form }, madeAt),
      };
    case 'changeVehicle':
      return { ...overview, vehicles: change(vehicles, edit.vehicleId, edit.changes) };
    case 'chooseDefaultVehicle':
      return { ...overview, vehicles: withOneDefault(markDefault(vehicles, edit.vehicleId)) };
    case 'deleteVehicle':
      return {
        ...overview,
        vehicles: withOneDefault(change(vehicles, edit.vehicleId, { deletedAt: madeAt })),
      };
    case 'askForHelp':
    case 'stopHelp':
      return { ...overview, ownHelpRequests: editHelp(overview.ownHelpRequests, edit, madeAt) };
    case 'markTipRead':
      return { ...overview, tips: change(tips, edit.tipId, { readAt: madeAt }) };
  }
}

function saveVehicle(
  vehicles: Vehicle[],
  saved: VehicleForm & { id: string },
  madeAt: string,
): Vehicle[] {
  if (vehicles.some((vehicle) => vehicle.id === saved.id)) return change(vehicles, saved.id, saved);
  return withOneDefault([
    ...vehicles,
    { ...saved, isDefault: false, createdAt: madeAt, deletedAt: null },
  ]);
}

function withOneDefault(vehicles: Vehicle[]): Vehicle[] {
  return markDefault(vehicles, defaultVehicle(vehicles)?.id);
}

function markDefault(vehicles: Vehicle[], defaultId: string | undefined): Vehicle[] {
  return vehicles.map((vehicle) => ({ ...vehicle, isDefault: vehicle.id === defaultId }));
}

function change<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: NoInfer<Partial<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}
