// Redraws every icon from mark.svg: node apps/mobile/assets/draw-icons.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inAssets = (name) => fileURLToPath(new URL(name, import.meta.url));

const icons = [
  { name: 'icon.png', size: 1024, scale: 0.68, corner: 0 },
  { name: 'favicon.png', size: 96, scale: 0.8, corner: 22 },
  // Android crops an adaptive icon to the middle two thirds.
  { name: 'icon-foreground.png', size: 1024, scale: 0.48 },
  { name: 'splash.png', size: 480, scale: 0.8 },
  { name: 'notification.png', size: 96, scale: 1 },
];

function ground(size, corner) {
  const tile = `<rect width="100%" height="100%" rx="${corner}" fill="url(#emerald)"/>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="emerald" x2="1" y2="1">
      <stop stop-color="#065F46"/><stop offset="1" stop-color="#10B981"/>
    </linearGradient>${corner === undefined ? '' : tile}</svg>`);
}

for (const { name, size, scale, corner } of icons) {
  const mark = sharp(inAssets('mark.svg'), { density: 600 }).resize(Math.round(size * scale));
  await sharp(ground(size, corner))
    .composite([{ input: await mark.toBuffer() }])
    .toFile(inAssets(name));
}
