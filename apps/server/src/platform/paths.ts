import { fileURLToPath } from 'node:url';

// The bundle sits as deep under apps/server as this file does, so one set of paths serves both.
const fromServer = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const migrationsFolder = fromServer('migrations');
export const assetsFolder = fromServer('assets');
export const webFolder = fromServer('../mobile/dist');
