import { Image } from 'react-native-compressor';
import type { UploadFile } from '../api';
import { pdfType, type PickedFile } from './pick';

/** Shrinks a picture to `side` pixels, which also turns an iPhone's HEIC into JPEG. */
export async function compress({ uri, mimeType }: PickedFile, side: number): Promise<UploadFile> {
  if (mimeType === pdfType) return { uri, name: 'document.pdf', type: pdfType };
  // JPEG would lose a logo's transparency.
  const output = mimeType === 'image/png' ? 'png' : 'jpg';
  const compressed = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: side,
    maxHeight: side,
    quality: 0.85,
    output,
  });
  return {
    uri: compressed,
    name: `photo.${output}`,
    type: output === 'png' ? mimeType : 'image/jpeg',
  };
}
