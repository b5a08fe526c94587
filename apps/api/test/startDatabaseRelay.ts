import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands between a program and its database, like a network that can lose every packet. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = [];
  const server = createServer({ noDelay: true }, (program) => {
    const database = connect({ host, port, noDelay: true });
    program.pipe(database).pipe(program);
    // A reset is passed on as an end, unless the connection has gone silent.
    program.on('error', () => program.readableFlowing && database.end());
    database.on('error', () => database.readableFlowing && program.end());
    sockets.push(program, database);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** The open connections carry nothing more, not even their end. Gives their number. */
    silence() {
      const open = sockets.filter((socket) => socket.readableFlowing && !socket.destroyed);
      for (const socket of open) socket.unpipe();
      return Math.floor(open.length / 2);
    },
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
