import { limits } from '@city-market/core/limits';
import compress from '@fastify/compress';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { mountRoutes } from './mount-routes';
import { protect } from './protection';
import type { Authenticate, Route } from './route';
import { sendError } from './send-error';
import { withSystemRoutes } from './system-routes';
import { serveWebApp } from './web-app';

export interface HttpOptions {
  /** Addresses or ranges whose forwarded-address headers are believed. */
  trustedProxies?: string[];
  /** Lets a mode add its own hooks before any route is mounted. */
  instrument?: (app: FastifyInstance) => void;
}

export async function createApp(
  context: Context,
  authenticate: Authenticate,
  routes: Route[],
  options: HttpOptions,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.log,
    // Fastify's request log holds URLs, and so what people searched for and where they are.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.bodyBytes,
    requestTimeout: 120_000,
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('x-server-time', context.clock.now().getTime());
    void reply.header('cache-control', 'no-store');
    done();
  });
  // A connection that was busy at shutdown would otherwise be kept alive, and the server with it.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  options.instrument?.(app);
  await protect(app, context.settings);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    threshold: 1_500,
    globalDecompression: false,
  });
  mountRoutes(app, context, authenticate, withSystemRoutes(routes));
  await serveWebApp(app);
  return app;
}
