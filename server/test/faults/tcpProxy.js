import { once } from 'node:events';
import net from 'node:net';

/**
 * Forwards a loopback port to `proxy.target` (`{ host, port }`). While `isRefusing`, connections are
 * reset. When `shouldDropResponse()` returns true, the connection is reset in place of the response.
 */
export async function startTcpProxy(target) {
  const clientSockets = new Set();

  const server = net.createServer((client) => {
    if (proxy.isRefusing) {
      client.destroy();
      return;
    }
    const upstream = net.connect(proxy.target);
    function closeSockets() {
      clientSockets.delete(client);
      client.destroy();
      upstream.destroy();
    }
    clientSockets.add(client);
    for (const socket of [client, upstream]) {
      socket.setNoDelay().on('error', closeSockets).on('close', closeSockets);
    }
    client.pipe(upstream);
    upstream.on('data', (chunk) =>
      proxy.shouldDropResponse() ? closeSockets() : client.write(chunk),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    port: server.address().port,
    target,
    isRefusing: false,
    shouldDropResponse: () => false,
    resetConnections: () => clientSockets.forEach((socket) => socket.destroy()),
    async stop() {
      proxy.resetConnections();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}
