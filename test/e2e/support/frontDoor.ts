import { once } from 'node:events';
import { createServer, request } from 'node:http';

/** A proxy before the server, which can shut off the API and put out a new version of the app. */
export async function frontDoor(serverUrl) {
  const proxy = createServer(async (asked, answer) => {
    const { url, method, headers } = asked;
    if (door.isApiDown && !url.startsWith('/app/')) return answer.writeHead(502).end();
    if (door.newBuildId && url.endsWith('/service-worker.js')) {
      const script = await (await fetch(serverUrl + url)).text();
      answer.writeHead(200, { 'Content-Type': 'text/javascript' });
      return answer.end(script.replace(/id:"[0-9a-f]{16}"/, `id:"${door.newBuildId}"`));
    }
    const passedOn = request(serverUrl + url, { method, headers }, (reply) =>
      reply.pipe(answer.writeHead(reply.statusCode, reply.headers)),
    );
    asked.pipe(passedOn.on('error', () => answer.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const door = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    isApiDown: false,
    newBuildId: null,
    close: () => proxy.close().closeAllConnections(),
  };
  return door;
}
