import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { metarCsv } from '../../../test/madeUpWeather.ts';
import { DataFileError } from '../DataFileError.ts';
import { parseMetarCsv } from './parseMetarCsv.ts';

const CSV = metarCsv([{ latitude: '47.5' }]);
const OBSERVATION = {
  stationId: 'TEST',
  lat: 47.5,
  lon: 2,
  t: Date.UTC(2027, 0, 5, 11),
  weather: 'rain',
};

const parse = (text: string) => parseMetarCsv('metars.csv', text).observations;

test.each([
  ['as NOAA writes it', CSV],
  ['with remarks above the header', `No errors\n5 ms\ndata source=metars\n1 results\n${CSV}`],
  ['with repeated column names', CSV.replace('\n', ',sky,sky\n').replace(/\n$/, ',FEW,OVC\n')],
  ['with Windows line ends', CSV.replaceAll('\n', '\r\n')],
  ['with tabs', CSV.replaceAll(',', '\t')],
  ['with semicolons and decimal commas', CSV.replaceAll(',', ';').replace('47.5', '47,5')],
  ['with spaces after the commas', CSV.replaceAll(',', ', ')],
  ['with empty rows', CSV.replaceAll('\n', '\n\n,,,,,,\n')],
  ['with an exponent', CSV.replace('47.5', '4.75E+01')],
  ['with no colon in the zone', CSV.replace('.000Z', '+0000')],
  ['in upper case', CSV.toUpperCase()],
  ['in lower case', CSV.toLowerCase()],
  ['with a time that has no zone', CSV.replace('T11:00:00.000Z', ' 11:00')],
  ['with a time in another zone', CSV.replace('T11:00:00.000Z', 'T12:00:00+01:00')],
])('a file is read %s', (_name, text) => {
  expect(parse(text)).toEqual([OBSERVATION]);
});

test.each(['-99.9900', '-99.999'])('a station with no known place, at %s, is no fault', (mark) => {
  const csv = metarCsv([{ latitude: mark, longitude: mark }, { latitude: '47.5' }]);

  expect(parse(csv)).toEqual([OBSERVATION]);
});

test('a station that really lies at 99.999° west is kept', () => {
  const csv = metarCsv([{ latitude: '47.5', longitude: '-99.999' }]);

  expect(parse(csv)).toEqual([{ ...OBSERVATION, lon: -99.999 }]);
});

test.each([
  ['a web page', '<html><body>Not found</body></html>', 'not a METAR CSV'],
  ['a file without weather', CSV.replace('wx_string', 'other'), 'no wx_string column'],
  ['a line without end', CSV + ','.repeat(100_000), 'far too long'],
  ['a header alone', metarCsv([]), 'no usable observation'],
  ['a truncated file', CSV.slice(0, -12), 'cut short or damaged at line 2'],
  ['a latitude off the earth', metarCsv([{ latitude: '475' }]), 'Line 2: latitude is "475"'],
  [
    'a date that could be read two ways',
    metarCsv([{}, { observation_time: '01/05/2027 11:00' }]),
    'Line 3: observation_time is "01/05/2027 11:00"',
  ],
])('%s is refused with its cause', (_name, text, message) => {
  expect(() => parse(text)).toThrow(message);
});

test('a damaged file gives sound observations or a clear error', async () => {
  const damage = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', ',', '\n', '\0', '9'),
  );
  await fc.assert(
    fc.property(fc.nat(CSV.length), fc.nat(5), damage, (at, removed, added) => {
      let observations;
      try {
        observations = parse(CSV.slice(0, at) + added + CSV.slice(at + removed));
      } catch (error) {
        expect(error).toBeInstanceOf(DataFileError);
        return;
      }
      expect(observations.flatMap(({ t, lat, lon }) => [t, lat, lon])).not.toContain(NaN);
    }),
  );
});
