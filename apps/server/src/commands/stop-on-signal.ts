import type { RunningServer } from '../server';

const drainLimitMs = 25_000;

/** Lets requests under way finish when the process is asked to end. */
export function stopOnSignal(server: RunningServer): void {
  let stopping = false;
  const stop = (): void => {
    // npm passes on the Ctrl-C that the terminal has already sent.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), drainLimitMs).unref();
    void server.stop().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
