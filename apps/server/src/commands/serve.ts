import { parseArgs } from 'node:util';
import { readSettings } from '../live/settings';
import { startLive } from '../live/start';
import { createLogger } from '../platform/logger';
import type { RunningServer } from '../server';
import { readEnvironment } from './environment';

const flags = { port: { type: 'string' }, host: { type: 'string' } } as const;

export async function runServe(args: string[]): Promise<RunningServer> {
  const { port, host } = parseArgs({ args, options: flags }).values;
  const env = readEnvironment();
  const settings = readSettings({ ...env, PORT: port ?? env.PORT, HOST: host ?? env.HOST });
  const log = createLogger('info');
  const server = await startLive(settings, log);
  log.info(`City Market (live) is ready at ${server.url}`);
  return server;
}
