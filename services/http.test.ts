import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttp } from './http';

test('a body that trickles in is given up on, and asked for again', async () => {
  let requests = 0;
  const server = createServer((_request, response) => {
    if (++requests > 1) return void response.end('{"ok":true}');
    const trickle = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(trickle));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const baseUrl = `http://127.0.0.1:${server.address().port}`;
    const { data } = await createHttp({ baseUrl, timeoutMs: 300, backoffMs: 1 }).get('/');
    expect(data).toEqual({ ok: true });
  } finally {
    server.close().closeAllConnections();
  }
});
