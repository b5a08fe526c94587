import { metresBetween } from '@fleet/domain';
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

test('speeding lies along the part of the route where it happened, however the speed changed', () => {
  const drive = aDrive().cruise({ kmh: 30, minutes: 1 }).cruise({ kmh: 90, minutes: 3 });
  const limitAt = (_point, second) => ({
    kmh: second >= 100 && second <= 140 ? 50 : 100,
    source: 'road',
  });

  const { routePolyline, events } = analyseDrive(drive, { limitAt });

  const route = polyline.decode(routePolyline);
  const [from, to] = events[0].routeStretches[0].map((place) => {
    const [before, after] = route.slice(Math.floor(place));
    const [lat, lon] = before.map(
      (degrees, axis) => degrees + (after[axis] - degrees) * (place % 1),
    );
    return { lat, lon };
  });
  const { gps } = drive.samples();
  expect(metresBetween(from, gps[100])).toBeLessThan(10);
  expect(metresBetween(to, gps[140])).toBeLessThan(10);
});
