import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Passes connections on to a server of the test's. `mode` makes it "hold" or "refuse" new ones. */
export async function startRelay(target) {
  const sockets = new Set();
  const server = createServer((socket) => {
    if (relay.mode === 'refuse') return socket.destroy();
    sockets.add(
      socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket)),
    );
    if (relay.mode === 'pass') pipeline(socket, connect(target), socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    mode: 'pass',
    port: server.address().port,
    nextConnection: () => once(server, 'connection'),
    cut: () => sockets.forEach((socket) => socket.destroy()),
    close() {
      relay.cut();
      server.close();
    },
  };
  return relay;
}
