import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { run } from './run.mjs';
import { writeServiceWorker } from './service-worker.mjs';
import { keepUpToDate, root } from './up-to-date.mjs';

const output = 'apps/mobile/dist';
const mapWorker = 'maplibre-gl-worker.mjs';
const compressible = /\.(m?js|css|html|json|ttf|svg)$/;

/** Compressed once here, so that the server only has to pick a file. */
function compressFiles(folder) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!compressible.test(name)) continue;
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

async function exportWeb() {
  run('npx expo export --platform web', {
    cwd: join(root, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
  copyFileSync(
    join(root, 'node_modules/maplibre-gl/dist', mapWorker),
    join(root, output, mapWorker),
  );
  await writeServiceWorker(join(root, output));
  compressFiles(join(root, output));
}

await keepUpToDate({
  doing: 'Building the web app (a few minutes the first time)',
  inputs: [
    'package-lock.json',
    'scripts/build-web.mjs',
    'scripts/service-worker.mjs',
    'packages/core/src',
    'apps/mobile',
  ],
  output,
  make: exportWeb,
});
