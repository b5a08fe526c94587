import { degreesBetween, metresBetween } from '@fleet/domain';
import * as fc from 'fast-check';
import '../../../../../../tools/seedPropertyTests';
import { groupNearby } from './groupNearby';
import { regionAround } from './regions';

const within = (min, max) => fc.double({ min, max, noNaN: true });
/** In Fiji, on both sides of the 180th meridian. */
const places = fc.array(
  fc.record({
    lat: within(-17, -16.9),
    lon: within(179.95, 180.05).map((lon) => degreesBetween(0, lon)),
  }),
  { minLength: 1, maxLength: 30 },
);

test('every place is in exactly one group', async () => {
  await fc.assert(
    fc.property(places, within(10, 5000), (all, reachM) => {
      const grouped = groupNearby(all, reachM).flat();

      expect(grouped.map((place) => all.indexOf(place)).sort()).toEqual([...all.keys()].sort());
    }),
  );
});

test('no two groups’ markers are within reach of each other', async () => {
  await fc.assert(
    fc.property(places, within(10, 5000), (all, reachM) => {
      const markers = groupNearby(all, reachM).map(([first]) => first);

      const gapsM = markers.flatMap((one, index) =>
        markers.slice(index + 1).map((other) => metresBetween(one, other)),
      );
      expect(Math.min(...gapsM)).toBeGreaterThanOrEqual(reachM);
    }),
  );
});

test('a region holds all its points, and never goes the long way round', async () => {
  await fc.assert(
    fc.property(places, (all) => {
      const region = regionAround(all.map(({ lat, lon }) => [lat, lon]));

      for (const { lat, lon } of all) {
        expect(Math.abs(lat - region.lat)).toBeLessThan(region.latSpan / 2);
        expect(Math.abs(degreesBetween(lon, region.lon))).toBeLessThan(region.lonSpan / 2);
      }
      expect(region.lonSpan).toBeLessThan(1);
    }),
  );
});
