#!/usr/bin/env node
import { stopOnSignal } from './commands/stop-on-signal';
import { SetupError } from './platform/setup-error';

try {
  const { runSandbox } = await import('./sandbox/command');
  stopOnSignal(await runSandbox(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
