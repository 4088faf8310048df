import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback proxy for the test database. To its clients, an outage looks like a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return {
    url: proxyUrl.href,
    startOutage: () => {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage: () => {
      isAvailable = true;
    },
  };
}
