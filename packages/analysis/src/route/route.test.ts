import { aCommute, aDrive } from '@fleet/drives';
import polyline from '@mapbox/polyline';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { expect, test } from 'vitest';
import { analyseDrive, midDrive } from '../../test/analyseDrive.ts';

const metresOff = (routePolyline, { lat, lon }) =>
  nearestPointOnLine(polyline.toGeoJSON(routePolyline), [lon, lat], { units: 'meters' }).properties
    .pointDistance;

test('the route keeps within a few metres of every fix', () => {
  const drive = aCommute({ minutes: 5 });
  const { routePolyline } = analyseDrive(drive);

  expect(Math.max(...drive.samples().gps.map((fix) => metresOff(routePolyline, fix)))).toBeLessThan(
    6,
  );
});

test("an hour's route takes under 3 KB", () => {
  expect(analyseDrive(aCommute({ minutes: 60 })).routePolyline.length).toBeLessThan(3000);
});

test("an event's marker sits on the route", () => {
  const { routePolyline, events } = analyseDrive(midDrive((drive) => drive.turn({ g: 0.5 })));

  expect(metresOff(routePolyline, events[0])).toBeLessThan(1);
});

test('an event has the place and speed of its start', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ seconds: 30 }));
  const { lat, lon } = drive.samples().gps[120];

  expect(analyseDrive(drive).events).toMatchObject([
    { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4), speedKmh: expect.closeTo(70, 0) },
  ]);
});

test('crossing the date line adds no distance and no event', () => {
  const drive = aDrive({
    from: { lat: -16.8, lon: 179.99 },
    headingDeg: 90,
    hasBends: false,
  }).cruise({ kmh: 50, km: 3 });

  expect(analyseDrive(drive)).toMatchObject({ distanceKm: expect.closeTo(3, 1), events: [] });
});
