import { DISPLAY_NAME_LENGTH, displayNameSchema, type Role } from '@fleet/domain';
import { emailSchema, readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Invitee } from '../invitations/invitePeople.ts';
import { type Columns, type Field, findColumns } from './columns.ts';
import { readTable } from './readTable.ts';

const LONGEST_QUOTE = 60;

interface GoodRow {
  line: number;
  invitee: Invitee;
}

export interface BadRow {
  line: number;
  cause: string;
}

export interface StaffFile {
  readHeadings: string[];
  ignoredHeadings: string[];
  goodRows: GoodRow[];
  badRows: BadRow[];
}

/** Reads an HR system's export. It throws a `FileProblem` if no row of it can be trusted. */
export function readStaffFile(file: Buffer): StaffFile {
  const { header, rows } = readTable(file);
  const columns = findColumns(header);

  const goodRows = new Map<string, GoodRow>();
  const badRows: BadRow[] = [];
  for (const { line, cells } of rows) {
    const repeatsHeader = header.every((heading, index) => cells[index] === heading);
    if (repeatsHeader) continue;
    const read = readInvitee(cells, header.length, columns);
    if ('cause' in read) {
      badRows.push({ line, ...read });
      continue;
    }
    const earlier = goodRows.get(read.email);
    if (earlier)
      badRows.push({
        line,
        cause: `${readableAddress(read.email)} is already on line ${earlier.line}.`,
      });
    else goodRows.set(read.email, { line, invitee: read });
  }

  const readIndexes = Object.values(columns);
  return {
    readHeadings: header.filter((_heading, index) => readIndexes.includes(index)),
    ignoredHeadings: header.filter((heading, index) => heading && !readIndexes.includes(index)),
    goodRows: [...goodRows.values()],
    badRows,
  };
}

function readInvitee(
  cells: string[],
  width: number,
  columns: Columns,
): Invitee | { cause: string } {
  function cell(field: Field): string {
    const index = columns[field];
    return index === undefined ? '' : tidy(cells[index] ?? '');
  }

  if (cells.slice(width).some((extra) => tidy(extra) !== '')) {
    return {
      cause: 'It has more cells than the header. A cell with a separator in it needs quotes.',
    };
  }
  if (cell('email') === '') return { cause: 'It has no e-mail address.' };
  const { data: email } = emailSchema.safeParse(bareAddress(cell('email')));
  if (!email) return { cause: `${quote(cell('email'))} is not one e-mail address.` };

  const name = fullName(cell) || email.split('@')[0];
  const { data: displayName } = displayNameSchema.safeParse(name);
  if (!displayName)
    return { cause: `The name is longer than ${DISPLAY_NAME_LENGTH.max} characters.` };

  const role = readRole(cell('role').normalize('NFKC'));
  if (!role) return { cause: `The role ${quote(cell('role'))} is neither “driver” nor “manager”.` };
  return { email, displayName, role };
}

/** One line, without the zero-width marks that come along when text is pasted into a cell. */
function tidy(cell: string): string {
  return cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** From "Sam <sam@…>", "mailto:sam@…", "'sam@…'" or "sam@…;", as mail programs copy them. */
function bareAddress(text: string): string {
  const address = text.match(/^[^<>@]*<([^<>]*)>;?$/)?.[1] ?? text;
  return address.replace(/^(mailto:|')|[';]$/gi, '');
}

function fullName(cell: (field: Field) => string): string {
  const [firstName, lastName, name] = [cell('firstName'), cell('lastName'), cell('name')];
  if (firstName && lastName) return `${firstName} ${lastName}`;
  // Beside "Prénom" or "Vorname", a column called "Nom" or "Name" holds only the last name.
  if (firstName && !` ${name} `.includes(` ${firstName} `)) return `${firstName} ${name}`;
  return name || lastName;
}

/** "Account manager" must not make someone a fleet manager, nor "Non-driver" a driver. */
function readRole(text: string): Role | undefined {
  if (/^(fleet )?manager\.?$/i.test(text)) return 'manager';
  if (/\b(no|non|not|pas|ex|former|retired|ancien(ne)?)\b/i.test(text)) return undefined;
  if (text === '' || /\b(driver|chauffeur|conducteur|conductrice)\.?$/i.test(text)) return 'driver';
  return undefined;
}

function quote(text: string): string {
  return text.length > LONGEST_QUOTE ? `“${text.slice(0, LONGEST_QUOTE)}…”` : `“${text}”`;
}
