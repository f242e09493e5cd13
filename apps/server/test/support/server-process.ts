import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const serverBundle = fileURLToPath(new URL('../../dist/bundle/main.js', import.meta.url));

/** Starts the built server as its own process, and waits until it prints its address. */
export async function spawnServer(args: string[], env: Record<string, string> = {}, cwd?: string) {
  const child = spawn(process.execPath, [serverBundle, ...args], {
    env: { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, ...env },
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /ready at (http:\/\/[\d.:]+)/.exec(chunk.toString())?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void ended.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Ends the process and gives its exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await ended;
      return code as number | null;
    },
  };
}
