import { z } from 'zod';
import { KM_PER_UNIT, type DistanceUnit } from '../locale/distanceUnits.ts';
import { lineOfText } from '../text/lineOfText.ts';
import { instantSchema } from '../time/calendar.ts';
import { monthSchema } from '../time/months.ts';
import { MAX_LISTED_VEHICLES } from '../vehicles/vehicle.ts';

/** Besides the running month, which someone who is leaving must be able to submit. */
export const CLAIMABLE_PAST_MONTHS = 12;
export const MAX_CORRECTION_KM = 20_000;
export const CORRECTION_REASON_LENGTH = { min: 1, max: 200 };

const claimedDistanceSchema = z.object({
  /** Null for the trips that have no vehicle. */
  vehicleId: z.uuid().nullable(),
  /** The sum of the business trips. */
  recordedKm: z.number().min(0),
  /** What the driver adds by hand, or takes off. */
  correctionKm: z.number().min(-MAX_CORRECTION_KM).max(MAX_CORRECTION_KM),
  reason: lineOfText(CORRECTION_REASON_LENGTH).nullable(),
});
export type ClaimedDistance = z.infer<typeof claimedDistanceSchema>;

export const claimRequestSchema = z.object({
  /** The `number` of the month's claim that the driver last saw, or 0. */
  replaces: z.int().min(0),
  lines: z
    .array(
      claimedDistanceSchema
        .refine(
          (line) => (line.correctionKm === 0) === (line.reason === null),
          'must have both a correction and its reason, or neither',
        )
        .refine(
          (line) => line.recordedKm + line.correctionKm >= 0,
          'must not come to less than zero',
        ),
    )
    .max(MAX_LISTED_VEHICLES + 1)
    .refine(
      (lines) => new Set(lines.map((line) => line.vehicleId)).size === lines.length,
      'must name each vehicle once',
    ),
});
export type ClaimRequest = z.infer<typeof claimRequestSchema>;

const claimLineSchema = claimedDistanceSchema.extend({
  /** As they were when it was submitted. */
  vehicleName: z.string().nullable(),
  plate: z.string().nullable(),
});
export type ClaimLine = z.infer<typeof claimLineSchema>;

/** A month's business distance, as its driver submitted it. It never changes. */
export const mileageClaimSchema = z.object({
  id: z.uuid(),
  month: monthSchema,
  /** From 1. Each of a month's claims replaces the whole of the one before. */
  number: z.int(),
  submittedAt: instantSchema,
  lines: z.array(claimLineSchema),
});
export type MileageClaim = z.infer<typeof mileageClaimSchema>;

export type ClaimFigures = Record<'recorded' | 'correction' | 'total', number>;

/** What both the driver and payroll read. Each part is rounded to a tenth first, so that they add up. */
export function claimFigures(
  lines: Pick<ClaimedDistance, 'recordedKm' | 'correctionKm'>[],
  unit: DistanceUnit,
): ClaimFigures {
  const tenths = (km: number): number =>
    Math.sign(km) * Math.round((Math.abs(km) * 10) / KM_PER_UNIT[unit]);
  const recorded = lines.reduce((sum, line) => sum + tenths(line.recordedKm), 0);
  const correction = lines.reduce((sum, line) => sum + tenths(line.correctionKm), 0);
  return {
    recorded: recorded / 10,
    correction: correction / 10,
    total: (recorded + correction) / 10,
  };
}
