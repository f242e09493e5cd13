import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const notSource =
  /^(\..*|node_modules|dist|android|ios|tests|expo-env\.d\.ts|.*\.(test\.ts|tsbuildinfo))$/;

function addToHash(hash, path) {
  const full = join(root, path);
  if (!statSync(full).isDirectory()) {
    hash.update(path).update(readFileSync(full));
    return;
  }
  for (const name of readdirSync(full).sort()) {
    if (!notSource.test(name)) addToHash(hash, join(path, name));
  }
}

/** Runs `make` unless `output` was last made from exactly these inputs. */
export async function keepUpToDate({ doing, inputs, output, make }) {
  const hash = createHash('sha1');
  for (const input of inputs) addToHash(hash, input);
  const fingerprint = hash.digest('hex');
  const stamp = join(root, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.error(`${doing}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}
