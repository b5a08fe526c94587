import { aDrive } from '@fleet/drives';

/** Two chunks long, with no event. */
export function aShortDrive(options = {}) {
  return aDrive(options).cruise({ kmh: 60, minutes: 7 }).stop();
}
