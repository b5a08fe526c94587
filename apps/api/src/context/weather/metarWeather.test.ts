import { expect, test } from 'vitest';
import { metarWeather } from './metarWeather.ts';

test.each([
  ['', 'clear'],
  ['BR', 'clear'],
  ['TS', 'clear'],
  ['DRSA', 'clear'],
  ['VCFG', 'clear'],
  ['-RA', 'rain'],
  ['+TSRAGR', 'rain'],
  ['-FZDZ BR', 'rain'],
  ['BCFG -RA', 'rain'],
  ['-SHSN', 'snow'],
  ['RASN', 'snow'],
  ['+SN FZFG', 'snow'],
  ['FG', 'fog'],
  ['FZFG', 'fog'],
])('"%s" is %s', (groups, weather) => {
  expect(metarWeather(groups, '')).toBe(weather);
});

test.each(['AUTO 9999 // OVC010', 'AUTO OVC010 RMK AO2 PWINO', 'AUTO OVC010 RMK AO1 SLP144'])(
  'silence under cloud says nothing when the report is "%s"',
  (report) => {
    expect(metarWeather('', report)).toBeNull();
  },
);

test('a cloudless sky is clear even with no weather sensor', () => {
  expect(metarWeather('', 'AUTO 10SM CLR RMK AO1')).toBe('clear');
});
