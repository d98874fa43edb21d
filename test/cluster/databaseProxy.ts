import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy to the server in `databaseUrl`, so that an outage affects no other test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    const backend = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname).setNoDelay();
    sockets.add(socket);
    pipeline(socket, backend, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function startOutage(): void {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    async stop() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
