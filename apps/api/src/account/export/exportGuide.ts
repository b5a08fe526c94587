import { ACTIVITY_CODES, AUDIO_ROUTE_CODES, STEPS_PER_UNIT, UNKNOWN } from '@fleet/domain';

const numbered = (codes: Record<string, number>): string =>
  Object.entries(codes)
    .map(([name, code]) => `${code} ${name}`)
    .join(', ');

/** The README of an export, which must make sense with no app at hand. */
export const EXPORT_GUIDE = `Your Fleet Driving data (format 1)

trip-log.csv   Every trip, for a spreadsheet.
account.json   Your profile, settings, vehicles, weekly figures, challenges, disputes, tips,
               goals, streaks, submitted mileage, requests for help, sign-ins and entries
               in the back office’s audit log.
trips/         One file a trip, with its scores, events and route. The route is an
               encoded polyline of precision 5.
samples/       The raw sensor data that is still kept, in one folder a trip.
not-sent-yet/  Trips and sensor data that only your phone had when you made this export.

Times are in UTC, except in the trip log.

A samples file is gzipped JSON. Each text in it is a list of whole numbers in Google's
encoded polyline format, with one number for each reading in place of a pair. Times need
more than 32 bits. Once decoded, the numbers are:

t                     milliseconds since 1970
gps.lat, gps.lon      degrees x ${STEPS_PER_UNIT.degreeOfPosition}
gps.speed             metres a second x ${STEPS_PER_UNIT.speedMps}
gps.heading           degrees x ${STEPS_PER_UNIT.headingDeg}
gps.accuracy          metres x ${STEPS_PER_UNIT.accuracyM}
accel.x, .y, .z       metres a second squared x ${STEPS_PER_UNIT.accelMps2}
screen.unlocked       0 no, 1 yes
screen.inCall         0 no, 1 yes
screen.audioRoute     ${numbered(AUDIO_ROUTE_CODES)}
activity.type         ${numbered(ACTIVITY_CODES)}
activity.confidence   percent

A trip's speedChart holds two such lists, in km/h: the highest speed in each of the equal
steps from its start to its end, and the limit at that moment.

An unknown speed, limit, heading, accuracy or lock state is ${UNKNOWN}.
`;
