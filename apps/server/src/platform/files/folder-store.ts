import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

export function folderStore(folder: string): FileStore {
  // Joining from the root first resolves any `..`, so no key can leave the folder.
  const pathOf = (key: string): string => join(folder, join('/', key));
  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), bytes, { flush: true });
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}
