import type { IsoDate } from '@fleet/domain';

/** The system's pickers take an instant. Noon exists on every day, even one when the clocks change. */
export function toPickerDate(date: IsoDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function fromPickerDate(date: Date): IsoDate {
  const sameDayInUtc = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return sameDayInUtc.toISOString().split('T')[0];
}
