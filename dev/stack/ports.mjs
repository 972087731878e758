import { once } from 'node:events';
import net from 'node:net';

import { CommandError } from './errors.mjs';

export const LOOPBACK_ADDRESS = '127.0.0.1';

async function bindPort(port, address) {
  const server = net.createServer().listen(port, address);
  await once(server, 'listening');
  return server;
}

async function closeServer(server) {
  await once(server.close(), 'close');
}

/** Returns an object that maps each of `names` to a distinct free loopback port. */
export async function findFreePorts(names) {
  const servers = await Promise.all(names.map(() => bindPort(0, LOOPBACK_ADDRESS)));
  const entries = servers.map((server, index) => [names[index], server.address().port]);
  await Promise.all(servers.map(closeServer));
  return Object.fromEntries(entries);
}

export async function assertPortIsFree({ name, port, address = LOOPBACK_ADDRESS }) {
  try {
    await closeServer(await bindPort(port, address));
  } catch (error) {
    throw new CommandError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} (${name}) is in use. Stop the process that listens on it, such as another "npm run dev".`
        : `Cannot listen on ${address} (${error.code}). Set DEV_HOST to an address of this computer.`,
    );
  }
}

export async function isPortListening({ port, address = LOOPBACK_ADDRESS }) {
  const socket = net.connect(port, address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
