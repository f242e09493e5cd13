import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const source = new URL('../apps/mobile/service-worker.js', import.meta.url);

/** The screens on the way from a cold start to a ticket. Expo names a chunk after its route file. */
const offlineRoutes = ['_layout', 'index', 'account', 'orders', 'tickets', '[orderId]'];

/** Writes `sw.js` into an exported web build, with the list of files that it keeps from the start. */
export async function writeServiceWorker(webDir) {
  const page = await readFile(path.join(webDir, 'index.html'), 'utf8');
  const exported = (await readdir(webDir, { recursive: true }))
    .map((file) => `/${file.replaceAll(path.sep, '/')}`)
    .sort();

  const shell = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map((match) => match[1]);
  const fonts = exported.filter((file) => /\.(ttf|woff2)$/.test(file));
  const routes = exported.filter((file) =>
    offlineRoutes.some((route) => file.endsWith('.js') && file.includes(`/${route}-`)),
  );

  const id = createHash('sha256').update(page).update(exported.join()).digest('hex').slice(0, 16);
  const build = { id, files: [...new Set([...shell, ...fonts, ...routes])] };
  const worker = `const build = ${JSON.stringify(build)};\n${await readFile(source, 'utf8')}`;
  await writeFile(path.join(webDir, 'sw.js'), worker);
}
