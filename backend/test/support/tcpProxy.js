import { once } from 'node:events';
import net from 'node:net';

/** Starts a loopback proxy to `target` (`net.connect` options), whose connections can be cut and restored. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isAvailable = true;

  function pipeSocket(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect({ ...target, noDelay: true });
    pipeSocket(clientSocket, targetSocket);
    pipeSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  return {
    port: server.address().port,
    setAvailable,
    async stop() {
      setAvailable(false);
      await once(server.close(), 'close');
    },
  };
}
