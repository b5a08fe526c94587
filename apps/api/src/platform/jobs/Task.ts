import type { JobHelpers } from 'graphile-worker';
import type { Services } from '../services.ts';

/** A task parses its own payload. If it throws, its job is tried again later. */
export type Task = (services: Services, payload: unknown, helpers: JobHelpers) => Promise<void>;
