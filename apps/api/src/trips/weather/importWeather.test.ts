import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { A_REPORT, importMetarFile, metarCsv } from '../../../test/madeUpWeather.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { db, source } = await useRealContext();

const AT_THE_STATION = { t: Date.parse(A_REPORT.observation_time), lat: 47, lon: 2 };
const OVERSIZED = Buffer.alloc(33 * 1024 * 1024);

test('a gzipped file is read', async () => {
  await importMetarFile(db, gzipSync(metarCsv([{}])));

  expect(await source.weather(AT_THE_STATION)).toBe('rain');
});

test('a corrected report replaces the first', async () => {
  await importMetarFile(db, metarCsv([{}]));
  await importMetarFile(db, metarCsv([{ wx_string: 'SN' }]));

  expect(await source.weather(AT_THE_STATION)).toBe('snow');
});

test('a report may come twice in one file', async () => {
  await importMetarFile(db, metarCsv([{}, {}]));

  expect(await source.weather(AT_THE_STATION)).toBe('rain');
});

test('one faulty row among hundreds is skipped and reported', async () => {
  const report = await importMetarFile(
    db,
    metarCsv([{ latitude: 'north' }, ...Array(200).fill({})]),
  );

  expect(report).toMatchObject({
    observationCount: 200,
    faults: [expect.stringContaining('Line 2')],
  });
});

test('a file in which half the rows are faulty changes nothing', async () => {
  await importMetarFile(db, metarCsv([{}, { latitude: 'north' }])).catch(() => {});

  expect(await source.weather(AT_THE_STATION)).toBe('unknown');
});

test('a truncated gzip is refused', async () => {
  const bytes = gzipSync(metarCsv([{}])).subarray(0, -10);

  await expect(importMetarFile(db, bytes)).rejects.toThrow('cut short');
});

test('an oversized file is refused', async () => {
  await expect(importMetarFile(db, OVERSIZED)).rejects.toThrow('more than 32 MB');
});

test('a gzip bomb is refused', async () => {
  await expect(importMetarFile(db, gzipSync(OVERSIZED))).rejects.toThrow('more than 32 MB');
});
