import { once } from 'node:events';
import { createServer } from 'node:net';
import { listeningPort } from '../dev/listeningPort.ts';

/** For a server that must be told its own address before it listens. */
export async function freePort() {
  await using server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return listeningPort(server);
}
