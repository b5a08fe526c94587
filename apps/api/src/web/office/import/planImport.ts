import { hash } from 'node:crypto';
import { DISPLAY_NAME_LENGTH, type Language, type Team } from '@fleet/domain';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import { ADMINISTRATORS_ADDRESS } from '../people/protectionOf.ts';
import { ADDRESS_IS_TAKEN } from '../takenAddresses.ts';
import { plainWords } from './cells.ts';
import { type MatchedRow, matchRows, numberKey } from './matchRows.ts';
import type { Member } from './members.ts';
import { isSameName } from './names.ts';
import type { StaffRow } from './readStaff.ts';

interface Changes {
  displayName?: string;
  email?: string;
  employeeNumber?: string;
  language?: Language;
  team?: string;
}

export interface Known {
  member: Member;
  row: StaffRow;
  changes: Changes;
}

/** What importing a file would do. */
export interface ImportPlan {
  newcomers: StaffRow[];
  /** Active people whom the file lists. */
  staying: Known[];
  /** Deactivated people whom it lists. */
  returning: Known[];
  gone: {
    /** The file says so. */
    left: { member: Member; reason?: string }[];
    absent: { member: Member }[];
    /** Absent along with their whole team, as from another depot's file. */
    elsewhere: { member: Member }[];
  };
  /** Those who have left, and have no active account. */
  pastLeavers: StaffRow[];
  leftOut: StaffRow[];
  newTeams: string[];
}

interface Company {
  members: Member[];
  teams: Team[];
  /** Those of the file's addresses that are another company's. */
  taken: Set<string>;
}

export function planImport(staff: StaffRow[], { members, teams, taken }: Company): ImportPlan {
  const rows = matchRows(withTeamsSpeltAlike(staff, teams), members).map((row) => ({
    ...row,
    problem: row.problem ?? addressProblem(row, taken),
  }));
  const present = rows.filter(({ left, problem }) => !left && !problem);
  const leavers = rows.filter(({ left, problem }) => left && !problem);
  const teamNames = new Map<string | null, string>(teams.map(({ id, name }) => [id, name]));
  const known = present.flatMap(({ member, ...row }) =>
    member ? { member, row, changes: changesTo(member, teamNames.get(member.teamId), row) } : [],
  );
  const namedTeams = new Set(present.map(({ team }) => team).filter(Boolean));

  return {
    newcomers: present.filter(({ member }) => !member).map(withSomeName),
    staying: known.filter(({ member }) => member.status === 'active'),
    returning: known.filter(({ member }) => member.status !== 'active'),
    gone: whoIsGone(members, rows),
    pastLeavers: leavers.filter(({ member }) => member?.status !== 'active'),
    leftOut: rows.filter(({ problem }) => problem),
    newTeams: [...namedTeams].filter((name) => !teams.some((team) => team.name === name)),
  };
}

/** The same for two plans that differ only in what the administrator may tick without another look. */
export function fingerprintOf({ newcomers, staying, returning, gone }: ImportPlan): string {
  const shown = [
    newcomers.map((row) => ({ ...row, isManager: null })),
    [staying, returning].map((known) => known.map(({ member, changes }) => [member.id, changes])),
    Object.values(gone).map((group) => group.map(({ member }) => member.id)),
  ];
  return hash('sha256', JSON.stringify(shown), 'base64url');
}

/** An import makes managers, and never takes that role away. */
export function isPromoted({ member, row }: Known): boolean {
  return row.isManager && member.role !== 'manager';
}

export function isChanged(known: Known): boolean {
  return isPromoted(known) || Object.keys(known.changes).length > 0;
}

/** "SAINT ETIENNE" is the team "Saint-Étienne". */
function withTeamsSpeltAlike(rows: StaffRow[], teams: Team[]): StaffRow[] {
  const keyOf = (name: string): string => plainWords(name.toLowerCase()) || name;
  const names = new Set(teams.map(({ name }) => name));
  const spellings = Map.groupBy(new Set([...names, ...rows.map(({ team }) => team)]), keyOf);
  return rows.map((row) =>
    names.has(row.team) ? row : { ...row, team: spellings.get(keyOf(row.team))?.[0] ?? row.team },
  );
}

function addressProblem(
  { email, member, left }: MatchedRow,
  taken: Set<string>,
): string | undefined {
  if (left || email === member?.email) return undefined;
  if (taken.has(email)) return `${readableAddress(email)}: ${ADDRESS_IS_TAKEN}`;
  if (!member?.administers) return undefined;
  return `${member.displayName} has another address here. ${ADMINISTRATORS_ADDRESS}`;
}

function withSomeName(row: StaffRow): StaffRow {
  const [mailbox] = row.email.split('@');
  return { ...row, displayName: row.displayName || mailbox.slice(0, DISPLAY_NAME_LENGTH.max) };
}

/** An empty cell changes nothing, and a name that was chosen in the app stays. */
function changesTo(member: Member, teamName: string | undefined, row: StaffRow): Changes {
  const { displayName, email, employeeNumber, language, team } = row;
  const keepsName = member.hasChosenName || isSameName(displayName, member.displayName);
  const keepsNumber =
    numberKey(employeeNumber) === numberKey(member.employeeNumber) &&
    member.employeeNumber?.endsWith(employeeNumber);
  return {
    ...(displayName && !keepsName && { displayName }),
    ...(email !== member.email && email !== member.newEmail && { email }),
    ...(employeeNumber && !keepsNumber && { employeeNumber }),
    ...(language && language !== member.language && { language }),
    ...(team && team !== teamName && { team }),
  };
}

function whoIsGone(members: Member[], rows: MatchedRow[]): ImportPlan['gone'] {
  const linesOf = Map.groupBy(rows, ({ member }) => member);
  const coveredTeams = new Set([null, ...rows.map(({ member }) => member?.teamId)]);
  const gone: ImportPlan['gone'] = { left: [], absent: [], elsewhere: [] };
  for (const member of members.filter(({ status }) => status === 'active')) {
    const lines = linesOf.get(member);
    const own = lines?.filter(({ isInDoubt }) => !isInDoubt) ?? [];
    if (!lines) gone[coveredTeams.has(member.teamId) ? 'absent' : 'elsewhere'].push({ member });
    else if (own.length > 0 && own.every(({ left, problem }) => left && !problem)) {
      gone.left.push({ member, reason: own[0].left });
    }
  }
  return gone;
}
