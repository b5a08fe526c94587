import { once } from 'node:events';
import { createServer } from 'node:net';

/** Fails at once, and not after the demo has been seeded. */
export async function requireFreePort(host: string, port: number, option: string): Promise<void> {
  await using server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or run npm run dev -- ${option} ${port + 1}.`
        : `Cannot listen on ${host}:${port} (${code}): choose another --host or ${option}.`,
    );
  });
}
