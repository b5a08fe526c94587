import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import { quote } from './cells.ts';
import type { Member } from './members.ts';
import { isSameName, shareAWord } from './names.ts';
import type { StaffRow } from './readStaff.ts';

export interface MatchedRow extends StaffRow {
  /** Undefined for someone new. */
  member?: Member;
  /** The line has the member's address, but seems to be about someone else. */
  isInDoubt?: boolean;
}

/** A spreadsheet drops leading zeros. */
export function numberKey(employeeNumber: string | null): string {
  return (employeeNumber ?? '').replace(/^0+/, '').toUpperCase();
}

/** Finds whom each line is about: by their address, or else by their employee number. */
export function matchRows(rows: StaffRow[], members: Member[]): MatchedRow[] {
  const byAddress = new Map([
    ...members.map((member) => [member.newEmail, member] as const),
    ...members.map((member) => [member.email, member] as const),
  ]);
  const addressed = rows.map((row) => matchByAddress(row, byAddress.get(row.email)));
  const listed = new Set(
    addressed.filter(({ left, isInDoubt }) => !left && !isInDoubt).map(({ member }) => member),
  );
  const byNumber = Map.groupBy(
    members.filter((member) => numberKey(member.employeeNumber) && !listed.has(member)),
    ({ employeeNumber }) => numberKey(employeeNumber),
  );

  const matched = addressed.map((row) =>
    matchByNumber(row, byNumber.get(numberKey(row.employeeNumber)) ?? []),
  );
  return withoutRepeats(matched);
}

/** A leaver's mailbox may have gone to a newcomer, who must not be given the leaver's trips. */
function matchByAddress(row: StaffRow, member?: Member): MatchedRow {
  if (!member) return row;
  const [known, given] = [numberKey(member.employeeNumber), numberKey(row.employeeNumber)];
  if (!known || !given || known === given) return { ...row, member };
  if (!row.displayName || isSameName(member.displayName, row.displayName))
    return { ...row, member };

  const doubt = `${readableAddress(row.email)} belongs to ${member.displayName}, who has another employee number. If this is the same person, change the number on their page. If not, that mailbox opens their account while it is active. To free the address, change theirs, or erase them if they have left.`;
  return { ...row, member, isInDoubt: true, problem: row.problem ?? doubt };
}

/** Numbers get used again, so the name must agree in part. No two active people may share one. */
function matchByNumber(row: MatchedRow, holders: Member[]): MatchedRow {
  const isActive = ({ status }: Member): boolean => status === 'active';
  const alike = holders.filter(
    ({ displayName }) => !row.displayName || shareAWord(displayName, row.displayName),
  );
  if (!row.member && alike.length > 0) return { ...row, member: alike.find(isActive) ?? alike[0] };

  const holder = holders.find(isActive);
  if (!holder || row.left || row.problem) return row;
  const problem = `The employee number ${quote(row.employeeNumber)} belongs to ${holder.displayName}. On their page, change the address if this is the same person, and the number if not.`;
  return { ...row, problem };
}

/** Someone who was hired again has a line that says that they left, too. It does not count. */
function withoutRepeats(rows: MatchedRow[]): MatchedRow[] {
  const firstLines = new Map<string, number>();
  const keysOf = ({ member, email, employeeNumber }: MatchedRow): string[] => [
    member?.id ?? email,
    numberKey(employeeNumber),
  ];

  const marked = rows.map((row) => {
    if (row.left || row.problem) return row;
    const [samePerson, sameNumber] = keysOf(row).map((key) => firstLines.get(key));
    if (samePerson ?? sameNumber) {
      const what = samePerson
        ? readableAddress(row.email)
        : `The employee number ${quote(row.employeeNumber)}`;
      return { ...row, problem: `${what} is already on line ${samePerson ?? sameNumber}.` };
    }
    for (const key of keysOf(row).filter(Boolean)) firstLines.set(key, row.line);
    return row;
  });
  return marked.filter((row) => !(row.left && firstLines.has(keysOf(row)[0])));
}
