import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aRoad, eastward, extractOf, positionOf, trackAlong } from '../../../test/madeUpRoads.ts';
import { headerBlock, nodeBlock, wayBlock } from '../../../test/osmExtract.ts';
import { scratchFile } from '../../../test/scratchFile.ts';
import { useRealContext } from '../../../test/useRealContext.ts';
import { DataFileError } from '../DataFileError.ts';
import { importRoads } from './importRoads.ts';

const { db, addRoads, limitsAlong } = await useRealContext();

const TRACK = trackAlong(eastward(), 45);
const EXTRACT = extractOf([aRoad('primary', '90', eastward())]);
const NODES = [-1000, -500, 0, 500, 1000].map((eastM, index) => ({
  id: 2 ** 33 + index,
  ...positionOf([eastM, 0]),
}));
const WAY = {
  id: 1,
  refs: NODES.map(({ id }) => id),
  tags: { highway: 'primary', maxspeed: '50' },
};

async function importFile(...parts: Uint8Array[]) {
  return importRoads(db, scratchFile('test.osm.pbf', Buffer.concat(parts)));
}

test('the report gives the length of road, and how much of it has a limit', async () => {
  const report = await addRoads([
    aRoad('primary', '50', eastward(0)),
    aRoad('residential', null, eastward(200)),
    aRoad('footway', null, eastward(400)),
  ]);

  expect(report).toEqual({
    region: 'test',
    regionId: expect.any(Number),
    roadKm: expect.closeTo(4),
    limitedKm: expect.closeTo(2),
    lineKm: 0,
  });
});

test('an extract with only a railway is imported', async () => {
  const report = await addRoads([{ tags: { railway: 'rail' }, spots: eastward() }]);

  expect(report).toMatchObject({ roadKm: 0, lineKm: expect.closeTo(2) });
});

test('a railway’s limit is no limit for a car', async () => {
  await addRoads([{ tags: { railway: 'rail', maxspeed: '30' }, spots: eastward() }]);

  expect(await limitsAlong(TRACK)).toEqual(['unknown']);
});

test.each([
  ['Britain', 48, { lat: 52.4, lon: -1.5 }],
  ['Puerto Rico', 48, { lat: 18.4, lon: -66.06 }],
  ['the Cayman Islands', 48, { lat: 19.29, lon: -81.37 }],
  ['Belize', 48, { lat: 17.25, lon: -88.77 }],
  ['Bermuda', 30, { lat: 32.29, lon: -64.78 }],
  ['Canada', 30, { lat: 53.55, lon: -113.49 }],
])('a bare 30 is in the unit of the signs: in %s, %d km/h', async (_place, kmh, origin) => {
  await addRoads([aRoad('primary', '30', eastward())], { origin });

  expect(await limitsAlong(trackAlong(eastward(), 45, origin))).toEqual([kmh]);
});

test('the order of the file does not matter', async () => {
  await importFile(headerBlock(), wayBlock([WAY]), nodeBlock(NODES.toReversed()));

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

test('a way is not joined across a node that was clipped off', async () => {
  await importFile(headerBlock(), nodeBlock(NODES.toSpliced(2, 1)), wayBlock([WAY]));

  expect(await limitsAlong(TRACK)).toEqual([50, 'unknown', 50]);
});

test('a way that names each node twice is still one road', async () => {
  const refs = WAY.refs.flatMap((id) => [id, id]);
  await importFile(headerBlock(), nodeBlock(NODES), wayBlock([{ ...WAY, refs }]));

  expect(await limitsAlong(TRACK)).toEqual([50]);
});

describe.each([
  ['an empty file', Buffer.alloc(0), 'not an OpenStreetMap extract'],
  ['an XML extract', Buffer.from('<?xml version="1.0"?><osm/>'), 'not an OpenStreetMap extract'],
  ['a truncated file', EXTRACT.subarray(0, -10), 'cut short'],
  ['a download padded with zeros', Buffer.concat([EXTRACT, Buffer.alloc(400)]), 'damaged'],
  ['a damaged file', Buffer.from(EXTRACT).fill(7, EXTRACT.length - 20), 'damaged'],
  ['a history file', headerBlock(['HistoricalInformation']), '"HistoricalInformation"'],
  ['a file of nodes alone', Buffer.concat([headerBlock(), nodeBlock(NODES)]), 'no roads'],
  ['a file of ways alone', Buffer.concat([headerBlock(), wayBlock([WAY])]), 'not their nodes'],
])('%s', (_name, bytes, message) => {
  test('gets a clear error', async () => {
    await expect(importFile(bytes)).rejects.toThrow(message);
  });

  test('changes nothing', async () => {
    await addRoads([aRoad('primary', '50', eastward())]);

    await importFile(bytes).catch(() => {});

    expect(await limitsAlong(TRACK)).toEqual([50]);
  });
});

test('with any one byte changed, a file is refused or gives the same roads', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(EXTRACT.length - 1), fc.nat(255), async (index, byte) => {
      await importFile(EXTRACT.with(index, byte)).then(
        async () => expect(await limitsAlong(TRACK)).toEqual([90]),
        (error) => expect(error).toBeInstanceOf(DataFileError),
      );
    }),
  );
});
