import serveStatic from '@fastify/static';
import { API_PATHS } from '@tto/model/api/route';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../package-files';
import { refuse } from '../refusal';

/** The bundler puts a hash of the content in these names. */
const HASHED = /[.-][\da-f]{32}\.\w+(\.br|\.gz)?$/;

/** Serves the built app's files, and its one page for every address that is the app's own. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(serveStatic, {
    root: packageFile('dist/web'),
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !API_PATHS.test(path) && !path.includes('.');
    return isPage && path !== '/' ? reply.sendFile('index.html') : refuse('notFound');
  });
}
