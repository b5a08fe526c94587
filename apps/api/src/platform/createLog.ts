import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino, stdSerializers, stdTimeFunctions } from 'pino';

const HIDDEN = '[hidden]';
/** The name of a table or column, or else all from one double quote to the last on its line. */
const QUOTED = /(?<name>"[a-z_.-]+")|".*"/g;
/** Three decimals place a person within 100 m. The lookarounds spare IP addresses. */
const PRECISE_NUMBER = /(?<!\d|\d\.)\d+\.\d{3,}(?!\.?\d)/g;
const EMAIL_ADDRESS = /(?<![^\s<])[^\s<@/]+@[\w.-]+/g;

/** A JSON log that holds no coordinate, token, code or address of a person. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = { req: describeRequest, err: describeError, msg: hideValues };
  return pino({ level, serializers, timestamp: stdTimeFunctions.isoTime }, destination);
}

/** The route's pattern, because a sign-in's path and query are secrets. */
function describeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url };
}

/** Only these fields: PostgreSQL quotes whole rows in others, such as `detail` and `where`. */
function describeError(error: Error): object {
  const { type, code, stack } = stdSerializers.err(error);
  return { type, code, stack: hideValues(stack) };
}

/** Messages from PostgreSQL, `JSON.parse` and mail servers repeat the input that they refuse. */
function hideValues(text: unknown): string {
  return String(text)
    .replace(QUOTED, (_quoted, name?: string) => name ?? HIDDEN)
    .replace(PRECISE_NUMBER, HIDDEN)
    .replace(EMAIL_ADDRESS, HIDDEN);
}
