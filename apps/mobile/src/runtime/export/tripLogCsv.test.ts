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

test('a locale with a decimal comma gets semicolons between its columns', () => {
  expect(rowsOf(aLog({ locale: 'fr-FR' }), ';')).toMatchObject([{ 'Distance (km)': '1234,50' }]);
});

test('times follow the clocks going back during a trip', () => {
  expect(rowsOf(aLog())).toMatchObject([{ Start: '01:45', End: '01:15' }]);
});

test('a name and a plate that a spreadsheet would not change are left as they are', () => {
  expect(rowsOf(aLog({ name: '208', plate: 'EE-123-EE' }))).toMatchObject([
    { Vehicle: '208', Plate: 'EE-123-EE' },
  ]);
});

test('a name and a plate that it would change are marked as text', () => {
  expect(rowsOf(aLog({ name: '=1+1', plate: '007' }))).toMatchObject([
    { Vehicle: "'=1+1", Plate: "'007" },
  ]);
});
