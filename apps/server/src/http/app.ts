import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { accountRoutes } from '../features/account/routes';
import { authRoutes } from '../features/auth/routes';
import { documentRoutes } from '../features/documents/routes';
import { deviceRoutes } from '../features/push/devices';
import { importRoutes } from '../features/import/routes';
import { placeRoutes } from '../features/places/routes';
import { sampleTourRoutes } from '../features/sample-tour/routes';
import { serverRoutes } from '../features/server-info';
import { teamRoutes } from '../features/team/routes';
import { tourRoutes } from '../features/tours';
import { Refusal } from '../refusal';
import { syncRoutes } from '../sync/routes';
import { Api } from './api';
import { openApiDocument } from './openapi';
import { serveWebApp } from './web-app';

const features: ((api: Api) => void)[] = [
  serverRoutes,
  authRoutes,
  accountRoutes,
  tourRoutes,
  sampleTourRoutes,
  teamRoutes,
  placeRoutes,
  importRoutes,
  documentRoutes,
  deviceRoutes,
  syncRoutes,
];

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('tooLarge');
  if (error.statusCode === 404) return new Refusal('notFound');
  if ((error.statusCode ?? 500) < 500) return new Refusal('invalid', { message: error.message });
  return new Refusal('serverFault');
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { trustedProxies, mapStyleUrl } = context.settings;
  const app = Fastify({ trustProxy: trustedProxies.length > 0 && trustedProxies });

  app.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    const refusal = asRefusal(error);
    // A sender who hung up halfway is no fault of ours.
    if (refusal.status === 500 && !request.raw.readableAborted) {
      // Drizzle's own error lists the query's values, which are people's details.
      context.log.error({ err: error.cause ?? error, route: request.routeOptions.url });
    }
    return reply.status(refusal.status).send(refusal.reply);
  });

  await app.register(cookie);
  await app.register(helmet, {
    // These would break, or only raise warnings on, a server that a crew reaches by plain HTTP.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        // pdf.js decodes scans with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", ...(mapStyleUrl ? [new URL(mapStyleUrl).origin] : [])],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(websocket, { options: { maxPayload: 1024 } });

  const api = new Api(app, context);
  for (const addRoutes of features) addRoutes(api);
  app.get('/openapi.json', async () => openApiDocument(api.routes));
  await serveWebApp(app);
  return app;
}
