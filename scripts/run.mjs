import { spawnSync } from 'node:child_process';

/** Runs a shell command, showing its progress on stderr, and ends this process if it fails. */
export function run(command, { cwd, env }) {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status === 0) return;
  console.error(`"${command}" failed.`);
  process.exit(status ?? 1);
}
