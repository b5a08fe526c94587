import type { ActivityReading, ActivityType, Period } from '../samples/samples.ts';

/** When the system reported this activity. A reading holds until the next. */
export function activityPeriods(activity: ActivityReading[], type: ActivityType): Period[] {
  return activity.flatMap((reading, index) =>
    reading.type === type
      ? [{ startAt: reading.t, endAt: activity.at(index + 1)?.t ?? Infinity }]
      : [],
  );
}
