import { type Field, isNotTheirOwn, meaningsOf } from './headings.ts';
import { holdsMoreThan } from './names.ts';
import { cellsOf, samplesOf, type Table } from './readTable.ts';
import { arePlainlyStatuses, meansLeft } from './statuses.ts';

export type Columns = Partial<Record<Field, number>>;

interface Guess {
  columns: Columns;
  /** Where another column would have been as good a guess. */
  rivals: Columns;
}

const looksLikeAddress = (cell: string): boolean => cell.includes('@');
const looksLikeDate = (cell: string): boolean => /\d\D+\d|\d{5}/.test(cell);

/** A column with such a cell wins over one with a better heading. Other fields ask for any cell. */
const IS_TELLING: Partial<Record<Field, (cell: string, heading: string) => boolean>> = {
  email: looksLikeAddress,
  fullName: (cell) => !/\d/.test(cell),
  status: meansLeft,
  leavingDate: looksLikeDate,
  startDate: looksLikeDate,
};

export function guessColumns(table: Table): Guess {
  const { columns, rivals } = byKnownHeadings(table);
  const hasAddresses = samplesOf(table, columns.email).some(looksLikeAddress);
  const email = hasAddresses ? columns.email : (columnOfAddresses(table) ?? columns.email);
  const status =
    columns.status ??
    findOwnColumn(table, (_heading, column) => arePlainlyStatuses(samplesOf(table, column)));
  const { fullName, firstName, lastName, ...others } = columns;
  const names = nameColumns(table, { fullName, firstName, lastName });
  return { columns: { ...others, email, status, ...names }, rivals };
}

function byKnownHeadings(table: Table): Guess {
  const candidates = table.header.flatMap((heading, column) =>
    meaningsOf(heading)
      .filter(({ isWhole }) => isWhole)
      .map(({ field, rank }) => {
        const isTelling = IS_TELLING[field] ?? Boolean;
        const tells = samplesOf(table, column).some((cell) => isTelling(cell, heading));
        return { field, column, rank, tells };
      }),
  );
  type Candidate = (typeof candidates)[number];
  const bestFirst = (a: Candidate, b: Candidate): number =>
    Number(b.tells) - Number(a.tells) || a.rank - b.rank;

  const taken: Candidate[] = [];
  const rivals: Columns = {};
  for (const candidate of candidates.toSorted(bestFirst)) {
    if (taken.some(({ column }) => column === candidate.column)) continue;
    const earlier = taken.find(({ field }) => field === candidate.field);
    if (!earlier) taken.push(candidate);
    else if (bestFirst(earlier, candidate) === 0) rivals[candidate.field] ??= candidate.column;
  }
  return { columns: Object.fromEntries(taken.map(({ field, column }) => [field, column])), rivals };
}

/** Whatever it is called. People's own addresses differ from row to row, and their managers' do not. */
function columnOfAddresses(table: Table): number | undefined {
  return findOwnColumn(table, (_heading, column) => {
    const addresses = new Set(cellsOf(table, column).filter(looksLikeAddress));
    return addresses.size > table.rows.length / 2;
  });
}

function nameColumns(table: Table, { fullName, firstName, lastName }: Columns): Columns {
  if (fullName === undefined) {
    const mentioning = (part: Field): number | undefined =>
      findOwnColumn(table, (heading) => meaningsOf(heading).some(({ field }) => field === part));
    const first = firstName ?? mentioning('firstName');
    const last = lastName ?? mentioning('lastName');
    return first === last ? { fullName: first } : { firstName: first, lastName: last };
  }
  if (firstName !== undefined && lastName !== undefined) return { firstName, lastName };

  // "Name" is the first name beside "Surname", and "Nom" is the last name beside "Prénom".
  const part = firstName ?? lastName;
  if (part === undefined) return { fullName };
  const whole = table.rows.filter(({ cells }) =>
    holdsMoreThan(cells[fullName] ?? '', cells[part] ?? ''),
  );
  if (whole.length > table.rows.length / 2) return { fullName };
  return { firstName: firstName ?? fullName, lastName: lastName ?? fullName };
}

function findOwnColumn(
  { header }: Table,
  fits: (heading: string, column: number) => boolean,
): number | undefined {
  const found = header.findIndex(
    (heading, column) => !isNotTheirOwn(heading) && fits(heading, column),
  );
  return found < 0 ? undefined : found;
}
