/** The sentence for each kind of change, given the address of the person whom it concerns. */
export const AUDIT_ACTIONS = {
  company_registered: () => 'Registered the company',
  company_changed: () => 'Changed a setting',
  company_suspended: () => 'Suspended the company',
  company_reactivated: () => 'Reactivated the company',
  operator_added: (who: string) => `Made ${who} an operator`,
  operator_removed: (who: string) => `Removed ${who} as an operator`,
  administrator_added: (who: string) => `Made ${who} an administrator`,
  administrator_removed: (who: string) => `Removed ${who} as an administrator`,
  person_invited: (who: string) => `Invited ${who}`,
  people_imported: () => 'Invited people from a file',
  invitation_resent: (who: string) => `Resent the invitation to ${who}`,
  role_changed: (who: string) => `Changed the role of ${who}`,
  person_deactivated: (who: string) => `Deactivated ${who}`,
  person_reactivated: (who: string) => `Reactivated ${who}`,
  person_erased: () => 'Erased a person and all their data',
};

export type AuditAction = keyof typeof AUDIT_ACTIONS;
