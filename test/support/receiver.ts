import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback that keeps the body of each request. */
export async function startReceiver(status = 200) {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.writeHead(status, { 'access-control-allow-origin': '*', connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return {
    bodies,
    address: `http://${host}`,
    sentryDsn: `http://key@${host}/1`,
    close: () => void server.close(),
  };
}
