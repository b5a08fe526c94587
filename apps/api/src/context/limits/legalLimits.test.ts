import { describe, expect, test } from 'vitest';
import { limitOn } from '../../../test/limitOn.ts';
import { mph, NO_LIMIT } from './countryLimits.ts';

const LIT_STREET = { highway: 'residential', lit: 'yes' };

describe('an implicit value', () => {
  test.each([
    ['DE:urban', 50],
    ['de:rural', 100],
    ['DE:motorway', NO_LIMIT],
    ['DE:bicycle_road', 30],
    ['CH:trunk', 100],
    ['GB:nsl_single', mph(60)],
    ['UK:nsl_dual', mph(70)],
    ['BE-VLG:rural', 70],
    ['ZA:rural', 100],
    ['JP:urban', 60],
  ])('%s is the legal %d km/h', (maxspeed, kmh) => {
    expect(limitOn({ maxspeed })).toEqual({ kmh, source: 'legal' });
  });

  test('is the highest of the provinces that we cannot tell apart', () => {
    expect(limitOn({ maxspeed: 'AU:rural' }, { place: 'Australia' }).kmh).toBe(110);
  });

  test('is that of the state that the road is in', () => {
    expect(limitOn({ maxspeed: 'US:urban' }, { place: 'Utah' }).kmh).toBe(mph(25));
  });

  test.each([
    ['residential', 30],
    ['primary', 60],
  ])('goes by the road where the law does: BR:urban on a %s road is %d', (highway, kmh) => {
    expect(limitOn({ highway, maxspeed: 'BR:urban' }, { place: 'Brazil' }).kmh).toBe(kmh);
  });
});

describe('with no mapped limit', () => {
  test.each([
    ['France', LIT_STREET, 50],
    ['France', { highway: 'residential', sidewalk: 'both' }, 50],
    ['France', { highway: 'living_street' }, 20],
    ['Spain', LIT_STREET, 30],
    ['Spain', { highway: 'motorway' }, 120],
    ['England', LIT_STREET, mph(30)],
    ['Kansas', LIT_STREET, mph(30)],
    ['Australia', LIT_STREET, 50],
  ])('the kind of road gives the limit: %s, %o', (place, tags, kmh) => {
    expect(limitOn(tags, { place })).toEqual({ kmh, source: 'legal' });
  });

  test.each([
    ['a street that may be in open country', 'France', { highway: 'residential' }, 80],
    ['a one-way street', 'France', { highway: 'residential', oneway: 'yes' }, 80],
    ['a lit main road', 'England', { lit: 'yes' }, mph(60)],
    ['a lit street of four lanes', 'England', { ...LIT_STREET, lanes: '4' }, mph(70)],
    ['a main road', 'France', {}, 90],
    ['a main road', 'Germany', {}, 100],
    ['what may be a national road', 'Ireland', {}, 100],
    ['what may be a dual carriageway', 'France', { oneway: 'yes' }, 110],
    ['what may be an expressway', 'Netherlands', { highway: 'trunk' }, 100],
    ['a road whose region we cannot tell', 'Belgium', {}, 90],
    ['a lit street, for which the law has no figure', 'Japan', LIT_STREET, 60],
  ])('%s in %s has the highest that it could', (_road, place, tags, kmh) => {
    expect(limitOn(tags, { place })).toEqual({ kmh, source: 'highest_legal' });
  });

  test.each([
    ['primary', 100],
    ['motorway', 140],
  ])('where the law leaves fast roads to signs, a %s may allow %d', (highway, kmh) => {
    expect(limitOn({ highway }, { place: 'Finland' })).toEqual({ kmh, source: 'highest_legal' });
  });

  test('no speed is illegal on a raceway', () => {
    expect(limitOn({ highway: 'raceway' }, { vehicle: 'truck' }).kmh).toBe(NO_LIMIT);
  });

  test('a private street has the country’s highest limit', () => {
    const limit = limitOn({ ...LIT_STREET, access: 'private' }, { place: 'France' });

    expect(limit).toEqual({ kmh: 130, source: 'highest_legal' });
  });

  test.each([
    ['24/7', 'legal'],
    ['automatic', 'legal'],
    ['sunset-23:00', 'legal'],
    ['no', 'highest_legal'],
    ['disused', 'highest_legal'],
  ])('a street with lit=%s has its %s limit', (lit, source) => {
    expect(limitOn({ ...LIT_STREET, lit }, { place: 'France' }).source).toBe(source);
  });

  test('nothing is known in a country that the table lacks', () => {
    expect(limitOn(LIT_STREET, { place: 'Iran' })).toBeNull();
  });
});

describe('a truck', () => {
  const truckLimit = (tags, place) => limitOn(tags, { place, vehicle: 'truck' });

  test.each([
    ['Germany', { highway: 'motorway', maxspeed: 'none' }, 80],
    ['Netherlands', { highway: 'motorway', maxspeed: '100' }, 80],
    ['Spain', { highway: 'motorway' }, 90],
    ['Finland', { highway: 'motorway', maxspeed: '120' }, 80],
    ['Poland', { maxspeed: '90' }, 70],
    ['Kenya', { maxspeed: '100' }, 80],
    ['England', { maxspeed: '60 mph' }, mph(50)],
    ['England', { maxspeed: '70 mph', oneway: 'yes' }, mph(60)],
  ])('has its legal limit in %s with %o', (place, tags, kmh) => {
    expect(truckLimit(tags, place)).toEqual({ kmh, source: 'legal' });
  });

  test("has the road's limit where that is lower", () => {
    expect(truckLimit({ maxspeed: '80' }, 'France')).toEqual({ kmh: 80, source: 'road' });
  });

  test.each([60, 90])('has the %d that is mapped for it, in place of its legal limit', (kmh) => {
    const tags = { maxspeed: '100', 'maxspeed:hgv': String(kmh) };

    expect(truckLimit(tags, 'Germany')).toEqual({ kmh, source: 'road' });
  });

  test.each([
    ['Germany', { maxspeed: '100' }, 80],
    ['England', { highway: 'motorway', maxspeed: '70 mph' }, mph(70)],
  ])('is taken to be light where the law of %s goes by its weight', (place, tags, kmh) => {
    expect(truckLimit(tags, place).kmh).toBe(kmh);
  });

  test('has its highest limit where a sign shows a faster kind of road than the tags do', () => {
    expect(truckLimit({ maxspeed: '120' }, 'Spain').kmh).toBe(90);
  });

  test('may follow the sign where the law has no figure for it', () => {
    expect(truckLimit({ maxspeed: '75 mph' }, 'Texas').kmh).toBe(mph(75));
  });

  test("has its own highest limit where the road's is unknown", () => {
    expect(truckLimit({ highway: 'motorway', maxspeed: 'signals' }, 'Germany')).toEqual({
      kmh: 80,
      source: 'highest_legal',
    });
  });
});

describe('a van', () => {
  test.each([
    ['single carriageway', { maxspeed: '60 mph' }, 50],
    ['dual carriageway', { maxspeed: '70 mph', oneway: 'yes' }, 60],
    ['motorway', { highway: 'motorway', maxspeed: '70 mph' }, 70],
    ['motorway tagged as a dual carriageway', { highway: 'motorway', maxspeed: 'GB:nsl_dual' }, 70],
    ['road with a lower sign', { maxspeed: '40 mph' }, 40],
  ])('on a British %s', (_road, tags, miles) => {
    expect(limitOn(tags, { place: 'England', vehicle: 'van' }).kmh).toBe(mph(miles));
  });

  test('has the limit for cars in other countries', () => {
    expect(limitOn({ maxspeed: '100' }, { place: 'Germany', vehicle: 'van' }).kmh).toBe(100);
  });

  test('has the limit that is mapped for light goods vehicles', () => {
    expect(limitOn({ maxspeed: '90', 'maxspeed:goods': '70' }, { vehicle: 'van' }).kmh).toBe(70);
  });
});

test.each([
  ['TH:rural', 80],
  ['FJ:rural', 60],
])('a limit that starts below 3.5 t holds for trucks: %s is %d', (maxspeed, kmh) => {
  expect(limitOn({ maxspeed }, { vehicle: 'truck' }).kmh).toBe(kmh);
});
