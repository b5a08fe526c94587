import { z } from 'zod';
import type { Monitoring } from '../services';
import { readBody, type HttpReply } from './http';

/** Not vehicles: a phone that left out its only one would stop recording. */
const LISTS_OF_ITEMS: PropertyKey[] = [
  'trips',
  'events',
  'challenges',
  'tips',
  'disputes',
  'helpRequests',
  'ownHelpRequests',
  'mileageClaims',
];

/** Like `readBody`, but an item that cannot be read is left out and reported. */
export function readItems<Body>(
  reply: HttpReply,
  schema: z.ZodType<Body>,
  monitoring: Monitoring,
): Body {
  const json = readBody(reply, z.looseObject({}));
  const { data, error } = schema.safeParse(json);
  if (!error) return data;

  // The path names fields, and never their values.
  const fault = new Error(`A reply could not be read at ${error.issues[0].path.join('/')}`);
  monitoring.report(fault, { area: 'sync' });

  const unreadable = new Set(error.issues.map(({ path }) => innermostItem(json, path)));
  const text = JSON.stringify(json, (key, value: unknown) =>
    LISTS_OF_ITEMS.includes(key) && Array.isArray(value)
      ? value.filter((item) => !unreadable.has(item))
      : value,
  );
  return readBody({ ...reply, text }, schema);
}

/** For `trips/0/events/3/at` that is the event. Outside any item it is the whole reply. */
function innermostItem(json: object, path: PropertyKey[]): unknown {
  const itemStep = path.findLastIndex((_key, step) => LISTS_OF_ITEMS.includes(path[step - 1]));
  return path.slice(0, itemStep + 1).reduce((value, key) => Reflect.get(value, key), json);
}
