import type { FastifyInstance } from 'fastify';

export interface AnsweredRequest {
  method: string;
  /** The pattern, such as `/api/orders/:id`. A URL would show searches, places and signed links. */
  route: string;
  status: number;
  ms: number;
}

export function logRequests(app: FastifyInstance, record: (entry: AnsweredRequest) => void): void {
  app.addHook('onResponse', (request, reply, done) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime * 10) / 10,
    };
    request.log.info(entry, 'request');
    record(entry);
    done();
  });
}
