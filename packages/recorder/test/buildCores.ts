import { kotlinCore, swiftCore } from '../simulator/cores.ts';
import { runTool } from '../simulator/runTool.ts';

export function setup() {
  try {
    runTool('java', ['-version']);
    runTool('ktlint', ['--version']);
    swiftCore.build();
    kotlinCore.build();
  } catch (error) {
    // Vitest would bury the message under a stack trace.
    console.error(error.message);
    process.exit(1);
  }
}
