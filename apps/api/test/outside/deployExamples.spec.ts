import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { register } from '@prometheus-io/client';
import { expect, test } from 'vitest';
import '../../src/app/monitoring/metrics.ts';

const ROOT = join(import.meta.dirname, '../../../..');
const UNITS = [
  ['deploy/fleet-api.service', 'start'],
  ['deploy/fleet-worker.service', 'worker'],
];

const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const run = (program, ...args) => spawnSync(program, args, { cwd: ROOT, encoding: 'utf8' });

test.each(UNITS)('systemd finds no fault in %s', (unit) => {
  expect(run('systemd-analyze', 'verify', unit)).toMatchObject({ status: 0, stderr: '' });
});

test.each(UNITS)('%s runs what "npm run %s" does', (unit, script) => {
  const command = JSON.parse(read('package.json')).scripts[script].replace('exec ', '');

  expect(read(unit)).toContain(`ExecStart=/usr/bin/env ${command}\n`);
});

test('Prometheus accepts its settings', () => {
  expect(run('promtool', 'check', 'config', 'deploy/prometheus.yml').status).toBe(0);
});

test('the alerts pass their own tests', () => {
  expect(run('promtool', 'test', 'rules', 'deploy/alerts.test.yml')).toMatchObject({
    status: 0,
    stderr: '',
  });
});

test('the alerts read only metrics that the server has', () => {
  const series = read('deploy/alerts.yml').match(/\bfleet_\w+/g);
  const names = series.map((name) => name.replace(/_(bucket|count)$/, ''));

  expect(names.filter((name) => !register.getSingleMetric(name))).toEqual([]);
});
