import { existsSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from '../../platform/SetupError.ts';

/** Each group is a schema of the environment variables that belong together. */
export function readSettings<Groups extends Record<string, z.ZodType>>(
  groups: Groups,
  environment: NodeJS.ProcessEnv = environmentWithDotEnv(),
): z.output<z.ZodObject<Groups>> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const input = Object.fromEntries(Object.keys(groups).map((group) => [group, variables]));
  const schema: z.ZodObject<Groups> = z.object(groups);
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  // No value is repeated here, since it may be a secret.
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[1])} ${message}`);
  throw new SetupError(['These settings are missing or wrong:', ...new Set(faults)].join('\n'));
}

function environmentWithDotEnv(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
