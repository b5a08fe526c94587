import {
  claimFigures,
  localDate,
  type ClaimLine,
  type DistanceUnit,
  type SpreadsheetCell,
} from '@fleet/domain';
import type { PayrollClaim } from '../../../trips/mileage/readPayroll.ts';
import type { Reader } from '../pages/reader.ts';
import { PAYROLL_WORDS } from './words/payrollWords.ts';

/** Both, so that the columns are the same whichever manager downloads the file. */
const UNITS: DistanceUnit[] = ['km', 'miles'];
const DISTANCES = ['recorded', 'correction', 'total'] as const;

/** The headings, then a row for each driver and vehicle. */
export function payrollTable(
  claims: PayrollClaim[],
  { language, timeZone }: Reader,
): SpreadsheetCell[][] {
  const { columns, noVehicle, statuses } = PAYROLL_WORDS[language];
  const headings = [
    ...[columns.month, columns.employeeNumber, columns.name, columns.email],
    ...[columns.vehicle, columns.plate],
    ...UNITS.flatMap((unit) => DISTANCES.map((name) => `${columns[name]} (${unit})`)),
    ...[columns.reason, columns.submission, columns.submittedOn, columns.account],
  ];
  const rows = claims.flatMap((claim) =>
    claim.lines.map((line) => [
      ...[{ dateOrTime: claim.month }, claim.employeeNumber, claim.displayName, claim.email],
      ...[line.vehicleName ?? noVehicle, line.plate],
      ...UNITS.flatMap((unit) => distances(line, unit)),
      line.reason,
      { number: claim.number, decimals: 0 },
      { dateOrTime: localDate(Date.parse(claim.submittedAt), timeZone) },
      statuses[claim.status],
    ]),
  );
  return [headings, ...rows];
}

function distances(line: ClaimLine, unit: DistanceUnit): SpreadsheetCell[] {
  const figures = claimFigures([line], unit);
  return DISTANCES.map((name) => ({ number: figures[name], decimals: 1 }));
}
