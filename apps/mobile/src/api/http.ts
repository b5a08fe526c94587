import { APP_VERSION, APP_VERSION_HEADER } from '@fleet/domain';
import type { z } from 'zod';
import type { Services } from '../services';
import { ForeignReplyError, UnreachableError } from './errors';

export const TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface HttpReply {
  status: number;
  etag: string | null;
  text: string;
}

export interface Http {
  /** Rejects with `UnreachableError` unless the whole reply arrives in time. */
  send(request: HttpRequest): Promise<HttpReply>;
  /** Fails the requests in flight, and all later ones. */
  close(): void;
}

export function createHttp({
  apiUrl,
  network,
  clock,
}: Pick<Services, 'apiUrl' | 'network' | 'clock'>): Http {
  const inFlight = new Set<AbortController>();
  let isClosed = false;

  return {
    async send({ path, ...init }) {
      if (isClosed) throw new UnreachableError('The connection was closed');
      const controller = new AbortController();
      const cancelTimeout = clock.after(TIMEOUT_MS, () => controller.abort());
      inFlight.add(controller);
      try {
        const response = await network.fetch(apiUrl + path, {
          ...init,
          headers: { ...init.headers, [APP_VERSION_HEADER]: String(APP_VERSION) },
          signal: controller.signal,
        });
        return {
          status: response.status,
          etag: response.headers.get('etag'),
          text: await response.text(),
        };
      } catch (cause) {
        throw new UnreachableError('The Fleet API did not answer', { cause });
      } finally {
        cancelTimeout();
        inFlight.delete(controller);
      }
    },

    close() {
      isClosed = true;
      inFlight.forEach((controller) => controller.abort());
    },
  };
}

/** A body of any other shape did not come from the Fleet API, whatever its status. */
export function readBody<Body>(reply: HttpReply, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(reply.text));
  } catch {
    throw new ForeignReplyError(`A reply with status ${reply.status} was not the Fleet API's`);
  }
}

export function formPost(path: string, fields: Record<string, string>): HttpRequest {
  return {
    method: 'POST',
    path,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  };
}
