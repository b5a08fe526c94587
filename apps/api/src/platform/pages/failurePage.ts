import type { FastifyInstance } from 'fastify';
import type { PageWords } from './words/en.ts';

export function failurePage(
  app: FastifyInstance,
  { language, failure }: PageWords,
  message: string,
): Promise<string> {
  return app.view('src/platform/pages/messagePage', { language, title: failure.title, message });
}
