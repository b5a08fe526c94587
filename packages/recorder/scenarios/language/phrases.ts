import { drive, happen, stand } from './verbs.ts';

export const setOff = [happen('wakeUp'), drive({ kmh: 60, minutes: 4 })];
export const park = stand({ minutes: 4 });
export const nothingRecorded = { recordings: [], tripsKm: [] };
/** Three minutes, in which a probe finds where the phone is and puts the geofence there. */
export const parkedPhone = [happen('wakeUp'), stand({ minutes: 3 })];
