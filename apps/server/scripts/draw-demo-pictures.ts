// Redraws the demo's photos and the app's category pictures from Fluent Emoji.
// Run it after changing either list: npx tsx apps/server/scripts/draw-demo-pictures.ts
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { countryCodes } from '@city-market/core/countries';
import sharp from 'sharp';
import { goodsOf } from '../src/sandbox/demo/goods';
import { extraPictures, pictureNames, type PictureName } from '../src/sandbox/demo/picture-names';
import { storePlans } from '../src/sandbox/demo/store-plans';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const emojiFolder = join(root, 'node_modules/@lobehub/fluent-emoji-3d/assets');
const demoFolder = join(root, 'apps/server/assets/demo');
const shelfFolder = join(root, 'apps/mobile/assets/shelves');
const shelfList = join(root, 'apps/mobile/components/categories/shelf-pictures.ts');

const canvas = 480;
const subject = 288;

function sourceOf(code: string | undefined): string {
  const plain = join(emojiFolder, `${code}.webp`);
  return existsSync(plain) ? plain : join(emojiFolder, `${code}-fe0f.webp`);
}

/** The picture's average colour, mixed with white. `strength` is how much of it is left. */
function wash([red = 0, green = 0, blue = 0]: Buffer, strength: number): string {
  const channels = [red, green, blue].map((value) => Math.round(255 - (255 - value) * strength));
  return `rgb(${channels.join(',')})`;
}

function studioBackdrop(average: Buffer): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${canvas}" height="${canvas}">
    <radialGradient id="light" cy="0.42" r="0.75">
      <stop offset="0" stop-color="${wash(average, 0.07)}"/>
      <stop offset="1" stop-color="${wash(average, 0.27)}"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop offset="0" stop-opacity="0.2"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <ellipse cx="50%" cy="81%" rx="28%" ry="4.5%" fill="url(#shadow)"/>
  </svg>`);
}

async function drawPhoto({ emoji, hue, file }: PictureName): Promise<void> {
  const source = sourceOf(emoji.codePointAt(0)?.toString(16));
  const drawing = await sharp(source).modulate({ hue }).resize(subject).png().toBuffer();
  const average = await sharp(drawing).resize(1).raw().toBuffer();
  await sharp(studioBackdrop(average))
    .composite([{ input: drawing }])
    .removeAlpha()
    .webp({ quality: 88 })
    .toFile(join(demoFolder, file));
}

async function clearPictures(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const pictures = (await readdir(folder)).filter((file) => file.endsWith('.webp'));
  for (const file of pictures) await rm(join(folder, file));
}

const used = [
  ...countryCodes.flatMap(goodsOf).map(([, pictures]) => pictures),
  ...Object.values(storePlans).map((plan) => plan.logo),
  ...extraPictures,
].flatMap(pictureNames);
await clearPictures(demoFolder);
for (const name of new Map(used.map((name) => [name.file, name])).values()) await drawPhoto(name);

await clearPictures(shelfFolder);
for (const [, code] of (await readFile(shelfList, 'utf8')).matchAll(/shelves\/(\w+)\.webp/g)) {
  const file = join(shelfFolder, `${code}.webp`);
  await sharp(sourceOf(code)).resize(144).webp({ quality: 80 }).toFile(file);
}
