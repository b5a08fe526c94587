import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createI18n } from '../../strings/createI18n';
import { tripLogCsv } from './tripLogCsv';

const { t } = createI18n('en');

const TRIP = {
  vehicleId: 'van',
  startAt: '2026-10-25T00:45:00Z',
  endAt: '2026-10-25T01:15:00Z',
  timeZone: 'Europe/London',
  distanceKm: 1234.5,
  excludedReason: null,
};

function aLog({ name = 'Van', plate = null, locale = 'en-GB' } = {}) {
  return tripLogCsv([TRIP], [{ id: 'van', name, plate }], { t, locale });
}

const rowsOf = (csv, delimiter = ',') => Papa.parse(csv, { header: true, delimiter }).data;

test('the file begins with the mark that tells Excel it is UTF-8', () => {
  expect(aLog()).toMatch(/^\ufeff"Date","Start"/);
});

test('a locale with a decimal comma gets semicolons between its columns', () => {
  expect(rowsOf(aLog({ locale: 'fr-FR' }), ';')).toMatchObject([{ 'Distance (km)': '1234,50' }]);
});

test('times follow the clocks going back during a trip', () => {
  expect(rowsOf(aLog())).toMatchObject([{ Start: '01:45', End: '01:15' }]);
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', ' =A1', '007', '12E3', '12-03', 'MAR 24', '1 DEC'])(
  'the plate “%s” is marked as text',
  (plate) => {
    expect(rowsOf(aLog({ plate }))).toMatchObject([{ Plate: `'${plate}` }]);
  },
);

test.each(['AB12 CDE', '1234 BCD', 'AB-123-CD'])('the plate “%s” is left as it is', (plate) => {
  expect(rowsOf(aLog({ plate }))).toMatchObject([{ Plate: plate }]);
});

test('any name stays whole in its own cell, and never begins a formula', async () => {
  const names = fc.string({ unit: fc.constantFrom(...'=+-@",;\n aé1') });

  await fc.assert(
    fc.property(names, (name) => {
      const [row] = rowsOf(aLog({ name }));
      expect([name, `'${name}`]).toContain(row.Vehicle);
      expect(row.Vehicle).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
