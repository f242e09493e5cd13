import { existsSync } from 'node:fs';
import type { Environment } from '../live/settings';

/** The variables that have a value. The real environment wins over `./.env`. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const entries = Object.entries(process.env).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}
