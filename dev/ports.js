import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * Takes a port (0 is any free one) before its server exists. The server then listens on the same
 * socket, so no other process can slip in between.
 */
export async function reservePort(port, host) {
  const reservation = createServer((socket) => socket.destroy()).listen(port, host);
  await once(reservation, 'listening');
  let isHandedOver = false;

  return {
    port: reservation.address().port,
    async handTo(server) {
      isHandedOver = true;
      await once(server.listen(reservation), 'listening');
    },
    async release() {
      if (!isHandedOver) await once(reservation.close(), 'close');
    },
  };
}
