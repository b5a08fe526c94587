import type { Generated, Selectable } from 'kysely';
import type { Instant } from './columns.ts';

export type InvitationState = 'sending' | 'sent' | 'refused';

export type AuditAction =
  | 'company_registered'
  | 'company_changed'
  | 'company_suspended'
  | 'company_reactivated'
  | 'operator_added'
  | 'operator_removed'
  | 'administrator_added'
  | 'administrator_removed'
  | 'address_looked_up'
  | 'address_not_found'
  | 'address_released'
  | 'person_invited'
  | 'people_imported'
  | 'invitation_resent'
  | 'people_reminded'
  | 'role_changed'
  | 'details_changed'
  | 'address_corrected'
  | 'new_address_asked'
  | 'new_address_withdrawn'
  | 'new_address_confirmed'
  | 'person_deactivated'
  | 'person_reactivated'
  | 'person_erased'
  | 'team_made'
  | 'team_renamed'
  | 'team_deleted'
  | 'team_changed'
  | 'managed_teams_changed'
  | 'dispute_decided';

export interface OfficeTables {
  administrators: {
    id: Generated<string>;
    /** In lower case. */
    email: string;
    /** Null for an operator, who administers every company. */
    companyId: string | null;
  };
  officeSessions: {
    idHash: string;
    administratorId: string;
    expiresAt: Instant;
  };
  /** The last form that each session of the web pages sent. */
  sentForms: {
    sessionHash: string;
    formHash: string;
    /** Where it led. Null while it is being carried out. */
    location: string | null;
    notice: string | null;
    expiresAt: Instant;
  };
  /** What a form did, until the next page has said so. */
  notices: {
    ticket: Generated<string>;
    sessionHash: string;
    text: string;
    expiresAt: Instant;
  };
  /** Each person's latest invitation. */
  invitations: {
    userId: string;
    state: InvitationState;
    requestedAt: Instant;
    /** When to mail it. Null once it was sent or given up. */
    dueAt: Instant | null;
    invitedBy: string | null;
    isReminder: Generated<boolean>;
  };
  /** Only `actor` and `subject` may name a person, by address. An erasure makes them null. */
  auditEntries: {
    id: Generated<number>;
    at: Generated<string>;
    companyId: string | null;
    actor: string | null;
    action: AuditAction;
    subject: string | null;
    detail: string | null;
  };
}

export type Administrator = Selectable<OfficeTables['administrators']>;
