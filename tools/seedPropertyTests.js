import * as fc from 'fast-check';

// The same cases run every time. Set PROPERTY_SEED to try others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
