import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { keepUpToDate, root } from './up-to-date.mjs';

const output = 'apps/server/dist/bundle';

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  rmSync(join(root, output), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/main.ts'],
    outdir: output,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
  });
}

await keepUpToDate({
  doing: 'Building the server',
  inputs: ['package-lock.json', 'scripts/build-server.mjs', 'packages/core/src', 'apps/server/src'],
  output,
  make: bundleServer,
});
