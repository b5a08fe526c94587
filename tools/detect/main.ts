import { tripsInRecording, type Samples } from '@fleet/domain';
import { readDrive } from '@fleet/drives/read';
import { collectedRecordings, kotlinCore, simulate } from '@fleet/recorder/simulator';
import { userPath } from '../userPath.ts';
import { dayInputs } from './dayInputs.ts';

const USAGE = `Usage: npm run -s detect -- DAY...
Prints the trips that the app would keep of each day, as one line of JSON.
A day is a folder with gps.csv and, if there is one, activity.csv.`;

const days = process.argv.slice(2);
try {
  if (days.length === 0 || days.some((day) => day.startsWith('-'))) throw new Error(USAGE);
  const runs = await Array.fromAsync(days, async (day) => ({
    inputs: dayInputs(await readDrive(userPath(day), { accelMeansOnly: true })),
  }));
  kotlinCore.build();
  for (const reports of simulate(kotlinCore, runs)) printTrips(collectedRecordings(reports));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

function printTrips(recordings: Samples[]): void {
  const trips = recordings.flatMap(tripsInRecording).map(({ startAt, endAt, distanceKm }) => ({
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    distanceKm: Number(distanceKm.toFixed(2)),
  }));
  console.log(JSON.stringify({ trips }));
}
