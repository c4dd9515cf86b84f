import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds and releases `port`, and returns its number. Port 0 selects a free one. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
