import { expect, test } from 'vitest';
import { readPieces } from './tileFormat.ts';

test.each([
  { stored: '0401904ec03e000214280a13', isMapped: false },
  { stored: '0402904ec03e000214280a13', isMapped: true },
])('the version 2 tile $stored opens whole', ({ stored, isMapped }) => {
  expect(readPieces(Buffer.from(stored, 'hex'))).toEqual([
    {
      road: {
        roadClass: expect.objectContaining({ highway: 'primary' }),
        forward: { isMapped, car: 100, truck: 80 },
        backward: null,
      },
      points: [
        { x: 10, y: 20 },
        { x: 15, y: 10 },
      ],
    },
  ]);
});
