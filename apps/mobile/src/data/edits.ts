import type {
  ExcludedReason,
  NewDispute,
  ProfileChanges,
  Purpose,
  TripExtent,
  WorkingHours,
} from '@fleet/domain';
import type { OwnHelpRequest, VehicleForm } from '../replies';

/**
 * A change that the driver can make offline. `asOf` is the first revision of one that is sent again,
 * because a restore undid it.
 */
export type Edit = AccountEdit | TripEdit;

type SharedTip = Pick<OwnHelpRequest, 'tipId' | 'focus' | 'context'>;

type AccountEdit =
  | { type: 'changeProfile'; changes: ProfileChanges; asOf?: number }
  | { type: 'changeWorkingHours'; changes: Partial<WorkingHours> }
  | { type: 'requestDeletion' }
  | { type: 'saveVehicle'; vehicleId: string; form: VehicleForm }
  | { type: 'changeVehicle'; vehicleId: string; changes: Partial<VehicleForm> }
  | { type: 'chooseDefaultVehicle'; vehicleId: string }
  | { type: 'deleteVehicle'; vehicleId: string }
  | { type: 'askForHelp'; requestId: string; tip: SharedTip; timeZone: string }
  | { type: 'stopHelp'; requestId: string }
  | { type: 'markTipRead'; tipId: string };

type TripEdit =
  | {
      type: 'assignVehicle';
      tripId: string;
      vehicleId: string;
      needsScoring?: boolean;
      asOf?: number;
    }
  | { type: 'excludeTrip'; tripId: string; reason: ExcludedReason; asOf?: number }
  | { type: 'includeTrip'; tripId: string; asOf?: number }
  | { type: 'setPurpose'; tripId: string; purpose: Purpose; asOf?: number }
  | { type: 'setNote'; tripId: string; note: string | null; asOf?: number }
  | { type: 'denyRides'; tripId: string }
  | ({ type: 'disputeEvent'; tripId: string } & NewDispute)
  | { type: 'retryTrip'; tripId: string }
  | { type: 'deleteTrip'; tripId: string; extent?: TripExtent };

export function isTripEdit(edit: Edit): edit is TripEdit {
  return 'tripId' in edit;
}
