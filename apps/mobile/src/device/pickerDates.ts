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

/** On a day when no country changes its clocks, so that every minute of it exists. */
export function toPickerTime(minutesAfterMidnight: number): Date {
  return new Date(2026, 0, 7, 0, minutesAfterMidnight);
}

export function fromPickerTime(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}
