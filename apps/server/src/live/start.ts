import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../platform/context';
import { migrate } from '../platform/database/migrate';
import { checkAddressIsFree } from '../platform/http/listen';
import { SocketChannel } from '../platform/live/socket-channel';
import { repeat } from '../platform/repeat';
import { deadlinePollMs, deadlineRunner, serve, type RunningServer } from '../server';
import { reachPostgres } from './database';
import { Metrics, metricsHost } from './metrics';
import { logRequests } from './request-log';
import { liveCardProviders, liveFiles, liveMessenger } from './services';
import type { LiveSettings } from './settings';

export async function startLive(
  settings: LiveSettings,
  log: FastifyBaseLogger,
): Promise<RunningServer> {
  const { HOST: host, PORT: port, METRICS_PORT: metricsPort } = settings;
  await checkAddressIsFree({ host, port });
  if (metricsPort) await checkAddressIsFree({ host: metricsHost, port: metricsPort });
  const connection = await reachPostgres(settings.DATABASE_URL, log);
  await migrate(connection, 'live');
  const context = {
    settings: {
      mode: 'live',
      publicUrl: settings.PUBLIC_URL,
      secret: settings.SECRET,
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      nominatimUrl: settings.NOMINATIM_URL ?? null,
      operatorEmail: null,
    },
    db: connection.db,
    transaction: connection.transaction,
    clock: { now: () => new Date() },
    files: liveFiles(settings),
    messenger: liveMessenger(settings),
    cardProviders: liveCardProviders(settings),
    live: new SocketChannel(log, connection.pool),
    log,
  } satisfies Context;

  const deadlines = deadlineRunner(context);
  const metrics = new Metrics(connection.pool, deadlines);
  if (metricsPort) await metrics.listen(metricsPort);
  const { url, drain } = await serve(context, {
    host,
    port,
    trustedProxies: settings.TRUSTED_PROXIES,
    instrument: (app) => logRequests(app, (entry) => metrics.record(entry)),
  });
  const stopDeadlines = repeat(deadlinePollMs, (stopping) => deadlines.runDue(stopping), log);
  return {
    url,
    context,
    async stop() {
      log.info('Finishing the requests under way, then stopping');
      await Promise.all([drain(), stopDeadlines(), metrics.close()]);
      await connection.close();
    },
  };
}
