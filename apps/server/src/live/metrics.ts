import { fastify } from 'fastify';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { DeadlineRunner } from '../platform/deadlines/runner';
import type { AnsweredRequest } from './request-log';

/** Whatever the public address is, metrics stay on this machine. */
export const metricsHost = '127.0.0.1';

export class Metrics {
  private readonly registry = new Registry();
  private readonly app = fastify();
  private readonly requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer requests',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  constructor(pool: Pool, deadlines: DeadlineRunner) {
    collectDefaultMetrics({ register: this.registry });
    this.gauge(
      'database_waiting_queries',
      'Queries waiting for a connection',
      async () => pool.waitingCount,
    );
    this.gauge('deadline_delay_seconds', 'How overdue the oldest deadline is', async () => {
      const dueAt = await deadlines.nextDueAt();
      return dueAt ? Math.max(0, Date.now() - dueAt.getTime()) / 1000 : 0;
    });
    this.app.get('/metrics', async (_request, reply) =>
      reply.type(this.registry.contentType).send(await this.registry.metrics()),
    );
  }

  record({ ms, ...labels }: AnsweredRequest): void {
    this.requests.observe(labels, ms / 1000);
  }

  async listen(port: number): Promise<void> {
    await this.app.listen({ host: metricsHost, port });
  }

  async close(): Promise<void> {
    await this.app.close();
  }

  private gauge(name: string, help: string, read: () => Promise<number>): void {
    const gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      // The other figures matter most while the database is down.
      collect: async (): Promise<void> => gauge.set(await read().catch(() => NaN)),
    });
  }
}
