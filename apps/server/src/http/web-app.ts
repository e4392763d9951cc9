import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../package-files';

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(serveStatic, { root: packageFile('dist/web'), suppressWarning: true });
}
