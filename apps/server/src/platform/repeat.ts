import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

/** Runs a task again and again with a pause between. The result stops it, once it is idle. */
export function repeat(
  pauseMs: number,
  task: (stopping: AbortSignal) => Promise<unknown>,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stop = new AbortController();
  const loop = async (): Promise<void> => {
    while (await sleep(pauseMs, true, { signal: stop.signal }).catch(() => false)) {
      await task(stop.signal).catch((err: unknown) => log.error({ err }, 'background task failed'));
    }
  };
  const running = loop();
  return async () => {
    stop.abort();
    await running;
  };
}
