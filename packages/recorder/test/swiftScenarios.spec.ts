import { swiftCore } from '../simulator/cores.ts';
import { testScenarios } from './testScenarios.ts';

testScenarios(swiftCore);
