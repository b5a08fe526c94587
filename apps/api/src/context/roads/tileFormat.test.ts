import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import pieces from '../../../../../fixtures/release-2/roads/tile.json' with { type: 'json' };
import { readPieces } from './tileFormat.ts';

const piecesOf = (bytes) => Array.from(readPieces(bytes), ({ piece }) => piece);

test.each([
  { stored: '0401904ec03e000214280a13', isMapped: false },
  { stored: '0402904ec03e000214280a13', isMapped: true },
])('the version 2 tile $stored opens whole', ({ stored, isMapped }) => {
  expect(piecesOf(Buffer.from(stored, 'hex'))).toEqual([
    {
      road: {
        roadClass: expect.objectContaining({ highway: 'primary' }),
        forward: {
          isMapped,
          car: { kmh: 100, source: 'road', exceptions: [] },
          truck: { kmh: 80, source: 'road', exceptions: [] },
        },
        backward: null,
      },
      points: [
        { x: 10, y: 20 },
        { x: 15, y: 10 },
      ],
    },
  ]);
});

test('a version 3 tile opens whole', () => {
  const stored = readFileSync(
    new URL('../../../../../fixtures/release-2/roads/tile.bin', import.meta.url),
  );

  expect(piecesOf(stored)).toMatchObject(pieces);
});

test('each class of road keeps the code that version 2 gave it', () => {
  const highways = `motorway motorway_link trunk trunk_link primary primary_link
    secondary secondary_link tertiary tertiary_link unclassified road
    busway residential service track living_street raceway`.split(/\s+/);
  const emptyPieces = Uint8Array.from(highways.flatMap((_highway, code) => [code, 0, 0, 0]));

  expect(piecesOf(emptyPieces).map(({ road }) => road.roadClass.highway)).toEqual(highways);
});
