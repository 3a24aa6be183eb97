import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/ports';

/**
 * Forwards a loopback port to `targetPort`. `setMode` takes 'up', 'down' (connections are reset)
 * or 'lossy' (requests arrive and responses are dropped). `port` 0 picks a free port.
 */
export async function startTcpProxy(targetPort, port = 0) {
  const sockets = new Set();
  let mode = 'up';

  function forward(source, target, isDropped) {
    sockets.add(source);
    source.on('data', (data) => isDropped() || target.write(data));
    source.on('error', () => target.destroy());
    source.on('close', () => {
      sockets.delete(source);
      target.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'down') {
      client.destroy();
      return;
    }
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forward(client, upstream, () => false);
    forward(upstream, client, () => mode === 'lossy');
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const resetConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: server.address().port,

    setMode(nextMode) {
      // A stream that has lost bytes cannot continue.
      if (nextMode === 'down' || mode === 'lossy') {
        resetConnections();
      }
      mode = nextMode;
    },

    close() {
      resetConnections();
      server.close();
    },
  };
}
