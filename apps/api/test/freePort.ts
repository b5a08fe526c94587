import { createSocket } from 'node:dgram';
import { once, type EventEmitter } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system picks from by itself, so no other socket is given one by chance.
const FIRST_PORT = 20_000;
const LAST_PORT = 29_999;

/** For a server that must be told its own address before it listens. No other test gets the port. */
export async function freePort() {
  for (let port = FIRST_PORT; port <= LAST_PORT; port++) {
    if ((await claim(port)) && (await isUnused(port))) return port;
  }
  throw new Error(`No port from ${FIRST_PORT} to ${LAST_PORT} is free.`);
}

/** Holds the UDP port of that number until this process ends, as a lock between test processes. */
async function claim(port: number) {
  const lock = createSocket('udp4').bind(port, '127.0.0.1').unref();
  const isClaimed = await listens(lock);
  if (!isClaimed) lock.close();
  return isClaimed;
}

async function isUnused(port: number) {
  await using server = createServer().listen(port, '127.0.0.1');
  return await listens(server);
}

function listens(socket: EventEmitter) {
  return once(socket, 'listening').then(
    () => true,
    () => false,
  );
}
