import type { FastifyInstance } from 'fastify';
import { SetupError } from '../SetupError.ts';

export interface ListenAddress {
  host: string;
  port: number;
}

/** `advice` is how to choose another address, should this one be of no use. */
export async function listen(
  app: FastifyInstance,
  { host, port }: ListenAddress,
  advice: string,
): Promise<void> {
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or ${advice}.`
        : `Cannot listen on ${host}:${port} (${code}): ${advice}.`,
    );
  });
}
