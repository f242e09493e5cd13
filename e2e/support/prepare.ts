import { execFileSync } from 'node:child_process';
import { makeEmptyData } from './servers';

/** Runs once before the tests. What it returns runs after them. */
export default function prepare() {
  execFileSync(process.execPath, ['scripts/build.mjs'], { stdio: 'inherit' });
  return makeEmptyData();
}
