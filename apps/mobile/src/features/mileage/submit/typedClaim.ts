import {
  claimFigures,
  CORRECTION_REASON_LENGTH,
  KM_PER_UNIT,
  lineOfText,
  MAX_CORRECTION_KM,
  type ClaimedDistance,
  type DistanceUnit,
} from '@fleet/domain';
import { z } from 'zod';
import { typedNumber } from '../../../ui/form/typedNumber';
import type { Mileage, VehicleMileage } from '../useMileage';

/** A keypad for decimals has no minus sign. */
export const DIRECTIONS = ['none', 'add', 'subtract'] as const;
type Direction = (typeof DIRECTIONS)[number];

/** The distance is in the driver's own unit. */
interface TypedCorrection {
  direction: Direction;
  distance: string;
  reason: string;
}

type Field = `${string}-correction`;
export type TypedClaim = Record<Field, TypedCorrection>;

const NO_CORRECTION: TypedCorrection = { direction: 'none', distance: '', reason: '' };

export function fieldOf({ vehicleId }: VehicleMileage): Field {
  return `${vehicleId}-correction`;
}

export function correctionOf(line: VehicleMileage, typed: Partial<TypedClaim>): TypedCorrection {
  return typed[fieldOf(line)] ?? NO_CORRECTION;
}

/** Submitting again begins with the corrections that were submitted before. */
export function typedClaim(
  { vehicles, claim }: Pick<Mileage, 'vehicles' | 'claim'>,
  unit: DistanceUnit,
): TypedClaim {
  function submitted({ vehicleId }: VehicleMileage): TypedCorrection {
    const line = claim?.lines.find((each) => each.vehicleId === vehicleId);
    if (!line?.reason) return NO_CORRECTION;
    const distance = String(Math.abs(claimFigures([line], unit).correction));
    return { direction: line.correctionKm > 0 ? 'add' : 'subtract', distance, reason: line.reason };
  }
  return Object.fromEntries(vehicles.map((line) => [fieldOf(line), submitted(line)]));
}

/** In the driver's unit. No more can be taken off than was recorded. */
export function largestCorrection(
  { recordedKm }: VehicleMileage,
  direction: Direction,
  unit: DistanceUnit,
): number {
  if (direction === 'add') return Math.floor(MAX_CORRECTION_KM / KM_PER_UNIT[unit]);
  return claimFigures([{ recordedKm, correctionKm: 0 }], unit).recorded;
}

export function typedClaimSchema(
  vehicles: VehicleMileage[],
  unit: DistanceUnit,
): z.ZodType<unknown, TypedClaim> {
  const fields = vehicles.map((line) => [fieldOf(line), correctionSchema(line, unit)] as const);
  return z.object(Object.fromEntries(fields));
}

function correctionSchema(
  line: VehicleMileage,
  unit: DistanceUnit,
): z.ZodType<unknown, TypedCorrection> {
  const reason = lineOfText(CORRECTION_REASON_LENGTH);
  const distance = z.number().min(0.1, 'not_a_distance');
  const added = distance.max(largestCorrection(line, 'add', unit), 'too_big');
  const takenOff = distance.max(largestCorrection(line, 'subtract', unit), 'more_than_recorded');
  return z.discriminatedUnion('direction', [
    z.object({ direction: z.literal('none'), distance: z.string(), reason: z.string() }),
    z.object({ direction: z.literal('add'), distance: typedNumber.pipe(added), reason }),
    z.object({ direction: z.literal('subtract'), distance: typedNumber.pipe(takenOff), reason }),
  ]);
}

/** What the form would submit. A distance that is not yet a number counts as none. */
export function claimedDistances(
  vehicles: VehicleMileage[],
  typed: TypedClaim,
  unit: DistanceUnit,
): ClaimedDistance[] {
  return vehicles.map((line) => {
    const { vehicleId, recordedKm } = line;
    const { direction, distance, reason } = correctionOf(line, typed);
    if (direction === 'none') return { vehicleId, recordedKm, correctionKm: 0, reason: null };
    const km = (typedNumber.safeParse(distance).data ?? 0) * KM_PER_UNIT[unit];
    // The recorded distance is shown rounded, so all of it may be a little more than there is.
    return {
      vehicleId,
      recordedKm,
      correctionKm: direction === 'add' ? km : -Math.min(km, recordedKm),
      reason,
    };
  });
}
