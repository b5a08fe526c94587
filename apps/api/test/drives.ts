import { aDrive } from '@fleet/drives';

/** Two chunks, at 80 km/h, with one medium harsh brake. */
export const SHORT_DRIVE = aDrive()
  .cruise({ kmh: 80, minutes: 3 })
  .brake({ g: 0.45 })
  .cruise({ kmh: 80, minutes: 3 })
  .stop();
