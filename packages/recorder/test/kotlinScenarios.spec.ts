import { kotlinCore } from '../simulator/cores.ts';
import { testScenarios } from './testScenarios.ts';

testScenarios(kotlinCore);
