import {once} from 'node:events';
import {createServer} from 'node:http';

/** Serves `handleRequest` on a free loopback port. */
export async function startLocalServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  return {port, url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close')};
}
