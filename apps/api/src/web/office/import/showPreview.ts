import type { Team } from '@fleet/domain';
import type { FastifyReply } from 'fastify';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import { OFFICE_STYLESHEETS, showOfficePage } from '../pages/showOfficePage.ts';
import { formatCount, LANGUAGE_NAMES } from '../pages/wording.ts';
import { MOST_TEAMS } from '../teams/changeTeam.ts';
import { quote } from './cells.ts';
import type { Choices, PreviewForm } from './choices.ts';
import { type Field, FIELDS } from './headings.ts';
import { packFile } from './packedFile.ts';
import { fingerprintOf, type ImportPlan, isChanged, isPromoted, type Known } from './planImport.ts';
import { samplesOf, type Table } from './readTable.ts';

const SHOWN_SAMPLES = 3;

const FIELD_NAMES: Record<Field, string> = {
  email: 'Work e-mail',
  fullName: 'Whole name',
  firstName: 'First name',
  lastName: 'Last name',
  employeeNumber: 'Employee number',
  team: 'Team',
  language: 'Language',
  title: 'Job title',
  status: 'Status',
  leavingDate: 'Leaving date',
  startDate: 'Latest start date',
};

export interface Preview {
  file: Buffer;
  table: Table;
  choices: Choices;
  form: PreviewForm;
  teams: Team[];
  plan: ImportPlan;
}

/** Why the file cannot be imported with these columns. */
export function obstacleTo({ choices, teams, plan }: Preview): string | undefined {
  if (choices.columns.email === undefined) {
    return 'Under Columns, choose the one that holds people’s own e-mail addresses.';
  }
  const teamCount = teams.length + plan.newTeams.length;
  if (teamCount <= MOST_TEAMS) return undefined;
  return `That would make ${formatCount(teamCount)} teams, and a company can have ${MOST_TEAMS}. Under Columns, choose another for Team, or none.`;
}

export function showPreview(
  reply: FastifyReply,
  preview: Preview,
  warning?: string,
): Promise<string> {
  const { file, table, choices, form, teams, plan } = preview;
  const obstacle = obstacleTo(preview);
  const describe = (known: Known): object => ({ ...known, lines: describeChanges(known, teams) });
  return showOfficePage(reply, 'import/previewPage', {
    title: 'Check the import',
    section: 'people',
    stylesheets: [...OFFICE_STYLESHEETS, '/assets/office/import.css'],
    warning: obstacle ?? warning,
    canApply: !obstacle,
    headings: table.header.map((heading, column) => heading || `Column ${column + 1}`),
    fields: FIELDS.map((field) => ({
      field,
      label: FIELD_NAMES[field],
      samples: samplesOf(table, choices.columns[field]).slice(0, SHOWN_SAMPLES).map(quote),
    })),
    choices,
    ticks: form,
    plan,
    changed: plan.staying.filter(isChanged).map(describe),
    returning: plan.returning.map(describe),
    hasTeams: teams.length + plan.newTeams.length > 0,
    carried: {
      packedFile: packFile(file),
      plan: fingerprintOf(plan),
      'boxes:title': obstacle ? undefined : choices.columns.title,
      'boxes:status': obstacle ? undefined : choices.columns.status,
    },
  });
}

function describeChanges(known: Known, teams: Team[]): string[] {
  const { member, changes } = known;
  const { email, language } = changes;
  const differences = [
    ['Name', member.displayName, changes.displayName],
    ['Address', readableAddress(member.email), email && readableAddress(email)],
    ['Employee number', member.employeeNumber, changes.employeeNumber],
    ['Team', teams.find(({ id }) => id === member.teamId)?.name, changes.team],
    [
      'Language',
      member.language && LANGUAGE_NAMES[member.language],
      language && LANGUAGE_NAMES[language],
    ],
    ['Role', 'Driver', isPromoted(known) && 'Manager'],
  ];
  return differences
    .filter(([, , after]) => after)
    .map(([what, before, after]) => `${what}: ${before ?? 'none'} → ${after}`);
}
