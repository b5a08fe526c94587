import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Text that `read` turns into a value. If it is missing or `read` throws, `error` is reported. */
export function parsedBy<Value>(read: (text: string) => Value, error: string): z.ZodType<Value> {
  return z.string({ error }).transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(error);
      return z.NEVER;
    }
  });
}

export function listOf<Item>(read: (text: string) => Item): (text: string) => [Item, ...Item[]] {
  return (text) => {
    const [first, ...rest] = text.split(',').map((item) => read(item.trim()));
    return [first, ...rest];
  };
}

/** The text of a file, which `check` must accept. */
export function pemFile(what: string, check: (pem: string) => unknown): z.ZodType<string> {
  return parsedBy((path) => {
    const pem = readFileSync(path, 'utf8');
    check(pem);
    return pem;
  }, `must name a readable PEM file with ${what}`);
}

export function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

/** Whether traffic to `host` stays on this machine. A path is a Unix socket. */
export function isLocalHost(host: string): boolean {
  return ['localhost', '127.0.0.1', '::1', '[::1]'].includes(host) || host.startsWith('/');
}
