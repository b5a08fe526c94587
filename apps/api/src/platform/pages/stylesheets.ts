import { hash } from 'node:crypto';
import { type PathLike, readFileSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';

export interface Stylesheet {
  path: string;
  css: string;
}

/** The colours, type and controls of every page. */
export const PAGE_STYLESHEET = readStylesheet(new URL('page.css', import.meta.url));

/** Its path comes from its content, so that a browser can keep it for good. */
export function readStylesheet(file: PathLike): Stylesheet {
  const css = readFileSync(file, 'utf8');
  return { path: `/assets/${hash('sha256', css).slice(0, 16)}.css`, css };
}

export function serveStylesheet(app: FastifyInstance, { path, css }: Stylesheet): void {
  app.get(path, { schema: { hide: true } }, async (_request, reply) =>
    reply
      .type('text/css; charset=utf-8')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(css),
  );
}
