import { contract } from '@city-market/core/api/contract';
import type { Access, RouteSpec } from '@city-market/core/api/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { ApiError, found } from './api-error';
import { bodyKindOf, bodyParsers } from './body-parsers';
import { parseInput } from './parse-input';
import type { Authenticate, Route, Viewer } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

function checkAccess(access: Access, viewer: Viewer | null): void {
  if (access === 'public') return;
  if (!viewer) throw new ApiError('unauthenticated');
  const allowed = {
    user: true,
    seller: viewer.sellerId !== null,
    operator: viewer.role === 'operator',
  };
  if (!allowed[access]) throw new ApiError('forbidden');
}

/** `?min=` means no minimum, as a form with an empty field sends it. */
function withoutBlanks(query: unknown): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

function inputOf(spec: RouteSpec, request: FastifyRequest): Record<string, unknown> {
  return {
    // A malformed id names nothing, so it is missing rather than invalid.
    params: spec.params && found(spec.params.safeParse(request.params).data),
    query: spec.query && parseInput(spec.query, withoutBlanks(request.query)),
    headers: spec.headers && parseInput(spec.headers, request.headers),
    body: spec.body && parseInput(spec.body, request.body ?? {}),
  };
}

function mountRoute(
  scope: FastifyInstance,
  context: Context,
  authenticate: Authenticate,
  { key, handle }: Route,
): void {
  const spec: RouteSpec = contract[key];
  const [method = '', path] = key.split(' ');
  scope.route({
    method,
    url: `/api${path}`,
    // Before the body is read, so that a stranger cannot make the server take an upload.
    async onRequest(request) {
      const token = /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];
      request.viewer = token ? await authenticate(context, token) : null;
      checkAccess(spec.access, request.viewer);
    },
    async handler(request, reply) {
      const call = { ...inputOf(spec, request), context, viewer: request.viewer, request, reply };
      return handle(call as never);
    },
  });
}

/** The only way a route is served, so none can skip its access rule or its schemas. */
export function mountRoutes(
  app: FastifyInstance,
  context: Context,
  authenticate: Authenticate,
  routes: Route[],
): void {
  app.decorateRequest('viewer', null);
  for (const [kind, acceptBodies] of Object.entries(bodyParsers)) {
    void app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      await acceptBodies(scope);
      for (const entry of routes.filter(({ key }) => bodyKindOf(contract[key]) === kind)) {
        mountRoute(scope, context, authenticate, entry);
      }
    });
  }
}
