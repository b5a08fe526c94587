import { acceptance3, acceptance4 } from './acceptance.ts';
import { closedApp } from './closedApp.ts';
import { ending } from './ending.ts';
import type { Scenario } from './language/scenario.ts';
import { lateWakeUps } from './lateWakeUps.ts';
import { onFoot } from './onFoot.ts';
import { permissions } from './permissions.ts';
import { selfHelp } from './selfHelp.ts';
import { sensorFaults } from './sensorFaults.ts';
import { starting } from './starting.ts';
import { systemFaults } from './systemFaults.ts';
import { workingHours } from './workingHours.ts';

export const scenarios: Scenario[] = [
  acceptance3,
  acceptance4,
  ...starting,
  ...ending,
  ...onFoot,
  ...lateWakeUps,
  ...selfHelp,
  ...sensorFaults,
  ...systemFaults,
  ...closedApp,
  ...permissions,
  ...workingHours,
];
