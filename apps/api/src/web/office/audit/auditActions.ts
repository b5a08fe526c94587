import type { AuditAction } from '../../../platform/db/tables/office.ts';

/** The sentence for each kind of change. `{who}` is the person whom it concerns. */
export const AUDIT_ACTIONS: Record<AuditAction, string> = {
  company_registered: 'Registered the company',
  company_changed: 'Changed a setting',
  company_suspended: 'Suspended the company',
  company_reactivated: 'Reactivated the company',
  operator_added: 'Made {who} an operator',
  operator_removed: 'Removed {who} as an operator',
  administrator_added: 'Made {who} an administrator',
  administrator_removed: 'Removed {who} as an administrator',
  address_looked_up: 'Looked up which company has {who}',
  address_released: 'Released an address for another company to use',
  person_invited: 'Invited {who}',
  people_imported: 'Invited people from a file',
  invitation_resent: 'Resent the invitation to {who}',
  people_reminded: 'Reminded people to set the app up',
  role_changed: 'Changed the role of {who}',
  person_deactivated: 'Deactivated {who}',
  person_reactivated: 'Reactivated {who}',
  person_erased: 'Erased a person and all their data',
  team_made: 'Made a team',
  team_renamed: 'Renamed a team',
  team_deleted: 'Deleted a team',
  team_changed: 'Changed the team of {who}',
  managed_teams_changed: 'Changed what {who} manages',
  dispute_decided: 'Decided a dispute',
};
