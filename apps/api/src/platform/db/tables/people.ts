import type {
  CompanyStatus,
  Language,
  Role,
  ScoringRules,
  UnitSetting,
  WorkingHours,
} from '@fleet/domain';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from './columns.ts';

export type UserStatus = 'active' | 'deactivated';

export interface PeopleTables {
  companies: {
    id: Generated<string>;
    name: string;
    status: Generated<CompanyStatus>;
    timeZone: string;
    /** That of its invitations. */
    language: Generated<Language>;
    distractionRule: Generated<ScoringRules['distractionRule']>;
    speedingRule: Generated<ScoringRules['speedingRule']>;
    /** How long trips keep their routes and event positions: 1 to 120. */
    routeRetentionMonths: Generated<number>;
    createdAt: Generated<string>;
  };
  teams: {
    id: Generated<string>;
    companyId: string;
    name: string;
  };
  /** All that is held on a person references this row `on delete cascade`. */
  users: {
    id: Generated<string>;
    companyId: string;
    /** In lower case. */
    email: string;
    /** An address that the company has asked for, and that they are yet to confirm. */
    newEmail: string | null;
    /** The secret of the link that confirms it. It stays afterwards, so that the link can say so. */
    newEmailToken: string | null;
    /** When to mail that link to `email`. Null once that is done. */
    newEmailMailDueAt: Instant | null;
    /** Encrypts their new address in the access log. */
    logKey: Generated<string>;
    displayName: string;
    alias: string | null;
    /** The company's own, for payroll. */
    employeeNumber: string | null;
    role: Role;
    /** That of their invitation, or null for the company's. The app follows the phone. */
    language: Language | null;
    teamId: string | null;
    /** The teams to which a manager is limited. Null for the whole company. */
    managedTeamIds: string[] | null;
    /** Counts the changes of role or limit that the access log holds. */
    roleGeneration: Generated<number>;
    status: Generated<UserStatus>;
    /** An access token carries this number, and is dead once it has been raised. */
    signInGeneration: Generated<number>;
    leaderboardOptOut: Generated<boolean>;
    autoDetect: Generated<boolean>;
    workingHours: WorkingHours | null;
    notificationsOn: Generated<boolean>;
    units: Generated<UnitSetting>;
    onboardedAt: Instant | null;
    /** When each field of the profile was last changed, in milliseconds. */
    settingRevisions: Generated<Partial<Record<string, number>>>;
    /** The revision of the latest change to any of this user's trips. */
    tripRevision: Generated<number>;
    /** The last edits that their phones had carried out, newest first. */
    recentEditIds: Generated<string[]>;
    /** When all of their quota will have come back. */
    quotaRestoredAt: Generated<string>;
    createdAt: Generated<string>;
  };
  /** What stays of an erased user, so that their phone can be told to wipe itself. */
  erasedUsers: {
    id: string;
    erasedAt: Instant;
    /** Whether they asked for it, rather than their company. */
    bySelf: Generated<boolean>;
  };
}

export type CompanyRow = Selectable<PeopleTables['companies']>;
export type UserRow = Selectable<PeopleTables['users']>;
