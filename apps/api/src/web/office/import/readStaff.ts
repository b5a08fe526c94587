import {
  addDays,
  DISPLAY_NAME_LENGTH,
  displayNameSchema,
  type IsoDate,
  type Language,
} from '@fleet/domain';
import { EMPLOYEE_NUMBER_LENGTH } from '../invitations/invitePeople.ts';
import { TEAM_NAME_LENGTH } from '../teams/changeTeam.ts';
import { quote, readAddress, readEmployeeNumber, readLanguage } from './cells.ts';
import { type Choices, isTicked } from './choices.ts';
import { type DateOrder, dateOrderOf, readDays } from './dates.ts';
import { type Field, putsSurnameFirst } from './headings.ts';
import { firstNameFirst } from './names.ts';
import { cellsOf, headingOf, type Table } from './readTable.ts';

const TOO_MANY_CELLS =
  'It has more cells than the header. A cell with a separator in it needs quotes.';
/** A start that is further ahead is one of the last century, written as 01/03/98. */
const FURTHEST_START_DAYS = 365;

/** What a line says. A text is empty where it says nothing. */
export interface StaffRow {
  line: number;
  email: string;
  displayName: string;
  employeeNumber: string;
  team: string;
  language?: Language;
  isManager: boolean;
  /** How the file says that they have left. */
  left?: string;
  /** Why the line cannot be used. */
  problem?: string;
}

type Cell = (field: Field) => string;

export function readStaff(table: Table, choices: Choices, today: IsoDate): StaffRow[] {
  const { columns, titles, statuses } = choices;
  const dates = [columns.leavingDate, columns.startDate].flatMap((at) => cellsOf(table, at));
  const dateOrder = choices.dateOrder ?? dateOrderOf(dates);
  const isSurnameFirst = putsSurnameFirst(headingOf(table, columns.fullName));

  return table.rows.map(({ line, cells, isShifted }) => {
    const cell: Cell = (field) => cells[columns[field] ?? -1] ?? '';
    const row = {
      line,
      email: readAddress(cell('email')) ?? '',
      displayName: readName(cell, isSurnameFirst),
      employeeNumber: readEmployeeNumber(cell('employeeNumber')),
      team: cell('team'),
      language: readLanguage(cell('language')),
      isManager: isTicked(titles, cell('title')),
    };
    if (isShifted) {
      // Whose line it is still matters, or they would seem to be gone.
      const email = row.email || (cells.map(readAddress).find(Boolean) ?? '');
      return { ...row, email, problem: TOO_MANY_CELLS };
    }
    if (isTicked(statuses, cell('status'))) {
      return { ...row, left: `${headingOf(table, columns.status)}: ${cell('status')}` };
    }
    return {
      ...row,
      ...(readLeaving(cell, dateOrder, today) ?? { problem: problemOf(row, cell) }),
    };
  });
}

function readName(cell: Cell, isSurnameFirst: boolean): string {
  const parts = [cell('firstName'), cell('lastName')].filter(Boolean);
  if (parts.length === 2 || !cell('fullName')) return parts.join(' ');
  return firstNameFirst(cell('fullName'), isSurnameFirst);
}

/** Undefined for someone who is still here: they leave later, or were hired again since. */
function readLeaving(
  cell: Cell,
  order: DateOrder | undefined,
  today: IsoDate,
): Pick<StaffRow, 'left' | 'problem'> | undefined {
  const text = cell('leavingDate');
  if (!text) return undefined;
  const days = readDays(text, order);
  if (!days) return { problem: `The leaving date ${quote(text)} is not a date.` };

  const starts = readDays(cell('startDate'), order) ?? [];
  const isBackAfter = (day: IsoDate): boolean =>
    starts.length > 0 &&
    starts.every((start) => start > day && start <= addDays(today, FURTHEST_START_DAYS));
  const past = days.filter((day) => day <= today && !isBackAfter(day));
  if (past.length === 0) return undefined;
  if (past.length === days.length) return { left: `Left on ${text}` };
  return {
    problem: `The leaving date ${quote(text)} may be past or to come. Under Columns, choose how dates are written.`,
  };
}

function problemOf(row: StaffRow, cell: Cell): string | undefined {
  const { email, displayName, employeeNumber, team } = row;
  const tooLong = (what: string, { max }: { max: number }): string =>
    `The ${what} is longer than ${max} characters.`;

  if (!cell('email')) return 'It has no e-mail address.';
  if (!email) return `${quote(cell('email'))} is not one e-mail address.`;
  if (displayName.length > DISPLAY_NAME_LENGTH.max) return tooLong('name', DISPLAY_NAME_LENGTH);
  if (team.length > TEAM_NAME_LENGTH.max) return tooLong('team’s name', TEAM_NAME_LENGTH);
  if ([displayName, team].some((name) => name && !displayNameSchema.safeParse(name).success)) {
    return 'A name in it cannot be shown.';
  }
  if (employeeNumber.length > EMPLOYEE_NUMBER_LENGTH.max) {
    return tooLong('employee number', EMPLOYEE_NUMBER_LENGTH);
  }
  if (/^\d([.,]\d+)?E\+\d+$/i.test(employeeNumber)) {
    return `A spreadsheet has rounded the employee number to ${quote(employeeNumber)}. Format its column as text.`;
  }
  return undefined;
}
