import { expect, test } from 'vitest';
import { lineFromTags } from './line.ts';

test.each([
  [{ railway: 'rail' }, 'railway'],
  [{ railway: 'subway', tunnel: 'no' }, 'railway'],
  [{ railway: 'subway', tunnel: 'yes' }, 'railway_tunnel'],
  [{ route: 'ferry' }, 'ferry'],
  [{ route: 'shuttle_train' }, 'car_train'],
  [{ railway: 'rail', motorcar: 'yes' }, 'car_train'],
  [{ railway: 'tram' }, null],
  [{ railway: 'disused' }, null],
  [{ railway: 'rail', disused: 'yes' }, null],
  [{ railway: 'platform' }, null],
])('a way tagged %o is the line %s', (tags, line) => {
  expect(lineFromTags(tags)).toBe(line);
});
