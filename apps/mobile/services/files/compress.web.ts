import type { UploadFile } from '../api';
import type { PickedFile } from './pick';

/** Shrinks a picture to `side` pixels. What the browser cannot draw goes to the server as it is. */
export async function compress({ uri, blob }: PickedFile, side: number): Promise<UploadFile> {
  const original = blob ?? (await (await fetch(uri)).blob());
  const picture = await createImageBitmap(original).catch(() => null);
  if (!picture) return original;

  const scale = Math.min(1, side / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  const pen = canvas.getContext('2d');
  if (!pen) return original;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();

  const type = original.type === 'image/jpeg' ? 'image/jpeg' : 'image/webp';
  const compressed = await canvas.convertToBlob({ type, quality: 0.85 });
  return compressed.size < original.size ? compressed : original;
}
