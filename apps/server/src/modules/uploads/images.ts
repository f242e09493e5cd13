import { limits } from '@city-market/core/limits';
import { longestSide } from '@city-market/core/photos';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../../platform/http/api-error';

// Every upload is a new picture, so libvips' cache would only hold on to memory.
sharp.cache(false);

const pictureFormats = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const cardBytes = 30_000;
/** Tried in turn until a card fits. The last fits even when the picture is pure noise. */
const cardAttempts = [
  { side: 480, quality: 72 },
  { side: 400, quality: 55 },
  { side: 300, quality: 40 },
  { side: 120, quality: 30 },
];

export interface PhotoFiles {
  full: Buffer;
  card: Buffer;
  thumbhash: Uint8Array;
}

/** Starts a pipeline on decoded pixels. Sharp's own `clone` would copy them every time. */
type Picture = () => Sharp;

function within(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes to upright pixels, leaving all metadata behind. Null when the bytes are no picture. */
async function decode(bytes: Buffer, side: number): Promise<Picture | null> {
  if (bytes.length === 0) return null;
  // Many phones write JPEGs that decode with warnings; only a cut-off file is refused.
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const header = await image.metadata().catch(() => null);
  if (!header || !pictureFormats.includes(header.format)) return null;
  if (header.width * header.height > limits.imagePixels) throw new ApiError('too_many_pixels');

  const pixels = await within(image.autoOrient(), side)
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!pixels) return null;
  const { width, height, channels } = pixels.info;
  return () => sharp(pixels.data, { raw: { width, height, channels } });
}

async function encodeCard(image: Picture): Promise<Buffer> {
  let card: Buffer = Buffer.alloc(0);
  for (const { side, quality } of cardAttempts) {
    card = await within(image(), side).webp({ quality, effort: 3 }).toBuffer();
    if (card.length < cardBytes) break;
  }
  return card;
}

async function hashOf(image: Picture): Promise<Uint8Array> {
  const { data, info } = await within(image(), 48)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return rgbaToThumbHash(info.width, info.height, data);
}

export async function encodePhoto(bytes: Buffer): Promise<PhotoFiles> {
  const image = await decode(bytes, longestSide.photo);
  if (!image) throw new ApiError('unreadable_photo');
  const [full, card, thumbhash] = await Promise.all([
    image().webp({ quality: 80, effort: 2 }).toBuffer(),
    encodeCard(image),
    hashOf(image),
  ]);
  return { full, card, thumbhash };
}

export async function encodeDocumentPicture(bytes: Buffer): Promise<Buffer> {
  const image = await decode(bytes, longestSide.document);
  if (!image) throw new ApiError('unreadable_document');
  return image().webp({ quality: 85, effort: 2 }).toBuffer();
}
