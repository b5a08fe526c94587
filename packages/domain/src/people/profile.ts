import { z } from 'zod';
import { lineOfText } from '../text/lineOfText.ts';
import { UNIT_SETTINGS } from '../locale/distanceUnits.ts';
import { scoringRulesSchema } from '../trips/scoringRules.ts';
import { instantSchema } from '../time/calendar.ts';
import { DISPUTE_DECIDERS } from '../trips/eventDispute.ts';
import { workingHoursSchema } from './workingHours.ts';

export const ROLES = ['driver', 'manager'] as const;
export type Role = (typeof ROLES)[number];

const COMPANY_STATUSES = ['active', 'suspended'] as const;
export type CompanyStatus = (typeof COMPANY_STATUSES)[number];

export const DISPLAY_NAME_LENGTH = { min: 1, max: 80 };
export const ALIAS_LENGTH = { min: 1, max: 30 };

export const MOST_NAMED_MANAGERS = 10;

export function newAddressPath(token: string): string {
  return `/new-address/${token}`;
}

export const teamSchema = z.object({ id: z.uuid(), name: z.string() });
export type Team = z.infer<typeof teamSchema>;

export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** One that the company has asked for. They confirm it at `newAddressPath`. */
  newAddress: z.object({ email: z.string(), token: z.string() }).nullish(),
  displayName: z.string(),
  alias: z.string().nullable(),
  role: z.enum(ROLES),
  team: teamSchema.nullish(),
  /** Every team for a manager of the whole company, and none for a driver. */
  managedTeams: z.array(teamSchema).optional(),
  /** Whether a manager manages those teams alone. */
  isLimitedToTeams: z.boolean().optional(),
  /** Those who manage this user, up to `MOST_NAMED_MANAGERS`. */
  managerNames: z.array(z.string()).optional(),
  disputesGoTo: z.enum(DISPUTE_DECIDERS).optional(),
  company: z.object({
    id: z.uuid(),
    name: z.string(),
    status: z.enum(COMPANY_STATUSES),
    timeZone: z.string(),
    rules: scoringRulesSchema,
  }),
  leaderboardOptOut: z.boolean(),
  autoDetect: z.boolean(),
  /** While null, trips are recorded at any time. */
  workingHours: workingHoursSchema.nullable(),
  notificationsOn: z.boolean(),
  units: z.enum(UNIT_SETTINGS),
  onboardedAt: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  /** For each field that was ever changed. By these a phone sees what a restore has undone. */
  settingRevisions: z.record(z.string(), z.int().optional()).optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const displayNameSchema = lineOfText(DISPLAY_NAME_LENGTH);
export const aliasSchema = lineOfText(ALIAS_LENGTH);

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    alias: aliasSchema.nullable(),
    leaderboardOptOut: z.boolean(),
    autoDetect: z.boolean(),
    workingHours: workingHoursSchema.nullable(),
    notificationsOn: z.boolean(),
    units: z.enum(UNIT_SETTINGS),
    onboardedAt: instantSchema,
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const deletionReplySchema = z.object({ deletionRequestedAt: instantSchema });
