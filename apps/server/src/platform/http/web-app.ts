import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webFolder } from '../paths';
import { ApiError } from './api-error';

const contentHash = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build, and its shell for any path that the app routes itself. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: webFolder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const caching = contentHash.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      void reply.header('cache-control', caching);
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = request.method === 'GET' && !/^\/api(\/|$)/.test(path) && !extname(path);
    if (!isScreen || path === '/') throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
