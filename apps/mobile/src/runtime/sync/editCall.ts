import { deletedReplySchema, deletionReplySchema } from '@fleet/domain';
import type { EditCall } from '../../api/FleetApi';
import type { Edit } from '../../data/edits';

export function editCall(edit: Edit): EditCall {
  switch (edit.type) {
    case 'changeProfile':
      return { method: 'PATCH', path: `/me${asOfQuery(edit)}`, body: edit.changes };
    case 'changeWorkingHours':
      return { method: 'PATCH', path: '/me/working-hours', body: edit.changes };
    case 'requestDeletion':
      return { method: 'POST', path: '/me/deletion', replySchema: deletionReplySchema };
    case 'saveVehicle':
      return { method: 'PUT', path: `/vehicles/${edit.vehicleId}`, body: edit.form };
    case 'changeVehicle':
      return { method: 'PATCH', path: `/vehicles/${edit.vehicleId}`, body: edit.changes };
    case 'chooseDefaultVehicle':
      return { method: 'PUT', path: `/vehicles/${edit.vehicleId}/default` };
    case 'deleteVehicle':
      return {
        method: 'DELETE',
        path: `/vehicles/${edit.vehicleId}`,
        replySchema: deletedReplySchema,
      };
    case 'askForHelp':
      return {
        method: 'PUT',
        path: `/help-requests/${edit.requestId}`,
        body: { ...edit.tip, timeZone: edit.timeZone },
      };
    case 'stopHelp':
      return { method: 'DELETE', path: `/help-requests/${edit.requestId}` };
    case 'markTipRead':
      return { method: 'PUT', path: `/coaching/tips/${edit.tipId}/read` };
    case 'assignVehicle':
      return {
        method: 'PUT',
        path: `/trips/${edit.tripId}/vehicle${asOfQuery(edit)}`,
        body: { vehicleId: edit.vehicleId },
      };
    case 'excludeTrip':
      return {
        method: 'PUT',
        path: `/trips/${edit.tripId}/exclusion${asOfQuery(edit)}`,
        body: { reason: edit.reason },
      };
    case 'includeTrip':
      return { method: 'DELETE', path: `/trips/${edit.tripId}/exclusion${asOfQuery(edit)}` };
    case 'setPurpose':
      return {
        method: 'PUT',
        path: `/trips/${edit.tripId}/purpose${asOfQuery(edit)}`,
        body: { purpose: edit.purpose },
      };
    case 'setNote':
      return {
        method: 'PUT',
        path: `/trips/${edit.tripId}/note${asOfQuery(edit)}`,
        body: { note: edit.note },
      };
    case 'denyRides':
      return { method: 'DELETE', path: `/trips/${edit.tripId}/rides` };
    case 'disputeEvent':
      return {
        method: 'POST',
        path: `/trips/${edit.tripId}/disputes`,
        body: {
          eventId: edit.eventId,
          reason: edit.reason,
          mayGoToAdministrators: edit.mayGoToAdministrators,
        },
      };
    case 'retryTrip':
      return { method: 'POST', path: `/trips/${edit.tripId}/retry` };
    case 'deleteTrip':
      return {
        method: 'DELETE',
        path: `/trips/${edit.tripId}`,
        body: edit.extent,
        replySchema: deletedReplySchema,
      };
  }
}

function asOfQuery({ asOf }: { asOf?: number }): string {
  return asOf === undefined ? '' : `?asOf=${asOf}`;
}
