import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import ece from 'http_ece';
import { serveOnLoopback } from './loopback';

/**
 * Expo's push service and a Web Push service, by their documented behaviour. A token that holds
 * "dead" is refused in its ticket, and one that holds "later" in its receipt.
 */
export async function startPushServices() {
  const pushes = [];
  const tickets = new Map();
  const browsers = new Map();
  const state = { outages: 0 };
  const notRegistered = {
    status: 'error',
    message: 'Not a registered recipient',
    details: { error: 'DeviceNotRegistered' },
  };

  function expo(path, body) {
    if (path.endsWith('getReceipts')) {
      return [
        200,
        Object.fromEntries(
          body.ids.map((id) => [
            id,
            tickets.get(id).includes('later') ? notRegistered : { status: 'ok' },
          ]),
        ),
      ];
    }
    if (body.length > 100 || body.some((message) => JSON.stringify(message).length > 4096))
      return [400];
    const ticketFor = (message) => {
      if (message.to.includes('dead')) return notRegistered;
      const id = randomUUID();
      tickets.set(id, message.to);
      pushes.push(message);
      return { status: 'ok', id };
    };
    return [200, body.map(ticketFor)];
  }

  function webPush(endpoint, { authorization = '', ttl }, body) {
    if (!authorization.startsWith('vapid t=') || !ttl) return 401;
    if (!browsers.has(endpoint)) return 410;
    pushes.push({
      to: endpoint,
      ...JSON.parse(ece.decrypt(body, { version: 'aes128gcm', ...browsers.get(endpoint) })),
    });
    return 201;
  }

  const server = await serveOnLoopback(async (request, response) => {
    const body = await buffer(request);
    if (state.outages-- > 0) return response.writeHead(503).end();
    if (!request.url.startsWith('/--/api/v2/push/')) {
      return response.writeHead(webPush(server.url + request.url, request.headers, body)).end();
    }
    const [status, data] = expo(
      request.url,
      JSON.parse(request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body),
    );
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify({ data }));
  });

  return Object.assign(state, server, {
    pushesTo: (address) => pushes.filter(({ to }) => to === address),
    expire: (endpoint) => browsers.delete(endpoint),

    /** What a browser gets from subscribing. Only this service can then read what is sent to it. */
    subscription() {
      const [privateKey, authSecret] = [
        createECDH('prime256v1'),
        randomBytes(16).toString('base64url'),
      ];
      const endpoint = `${server.url}/web/${randomUUID()}`;
      browsers.set(endpoint, { privateKey, authSecret });
      return { endpoint, keys: { p256dh: privateKey.generateKeys('base64url'), auth: authSecret } };
    },
  });
}
