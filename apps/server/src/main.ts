#!/usr/bin/env node
import { stopOnSignal } from './commands/stop-on-signal';
import { explain, usage } from './commands/usage';
import { SetupError } from './platform/setup-error';

// Each command loads only its own code, so live mode never loads the sandbox.
const sandbox = () => import('./sandbox/command');

async function run(args: string[]): Promise<void> {
  const [command, ...rest] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(usage);
  if (command === undefined || command.startsWith('-')) {
    return stopOnSignal(await (await sandbox()).runSandbox(args));
  }
  switch (command) {
    case 'serve': {
      const { runServe } = await import('./commands/serve');
      return stopOnSignal(await runServe(rest));
    }
    case 'make-operator': {
      const { runMakeOperator } = await import('./commands/make-operator');
      return runMakeOperator(rest);
    }
    case 'audit-ledgers': {
      const { runAudit } = await import('./commands/audit-ledgers');
      return runAudit(rest, async (folder) => (await sandbox()).openExistingData(folder));
    }
    default:
      throw new SetupError(`There is no command "${command}". See --help.`);
  }
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(explain(error) ?? error);
  process.exit(1);
}
