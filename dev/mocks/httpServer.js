import { once } from 'node:events';
import http from 'node:http';

import { LOOPBACK_ADDRESS } from '../stack/ports.mjs';

/** Serves an Express `app`, by default on a free loopback port. */
export async function startHttpServer(app, { port = 0, address = LOOPBACK_ADDRESS } = {}) {
  const server = http.createServer(app).listen(port, address);
  await once(server, 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
