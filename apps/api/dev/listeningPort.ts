import type { Server } from 'node:net';

export function listeningPort(server: Server): number {
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server is not on a TCP port');
  return address.port;
}
